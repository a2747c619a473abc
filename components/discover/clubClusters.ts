import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import type { ClubMap } from '@/api/generated/api.schemas';
import { getClubIcon } from '@/constants/activities';
import type { IconName } from '@/constants/icons';
import {
  type Bounds,
  createBounds,
  formatBounds,
  type GeoPoint,
  TILE_SIZE,
} from '@/utils/geometry';

const CLUSTER_RADIUS = 50;
/** Clubs that still overlap at this zoom, about 40 m apart, count as one address. */
const MAX_CLUSTER_ZOOM = 17;
const CELL_ZOOM_STEP = 2;

/** A club, with `name` and `icon`, or a grid cell. */
interface MapPoint extends GeoPoint {
  clubCount: number;
  name?: string;
  icon?: IconName;
}

/** Every field is a primitive, so that equal clusters compare equal as props. */
export interface ClubCluster extends MapPoint {
  /** Equal across responses for the same clubs. */
  id: string;
  /** The zoom that splits the cluster. Undefined when no zoom does. */
  expansionZoom: number | undefined;
  /** The box that contains the cluster's clubs. */
  bbox: string;
}

interface ClusterIndex {
  supercluster: Supercluster<MapPoint>;
  /** Zero when the points are clubs. */
  cellSizeDegrees: number;
}

export function createClusterIndex({ pins, cells, cellSizeDegrees }: ClubMap): ClusterIndex {
  const clubPoints = pins.map((pin) => ({
    lat: pin.lat,
    lng: pin.lng,
    clubCount: 1,
    name: pin.name,
    icon: getClubIcon(pin),
  }));
  const features = [...clubPoints, ...cells].map((point): PointFeature<MapPoint> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: point,
  }));
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_CLUSTER_ZOOM };
  return {
    supercluster: new Supercluster<MapPoint>(options).load(features),
    cellSizeDegrees: cells.length > 0 ? cellSizeDegrees : 0,
  };
}

function mergePoints(points: MapPoint[]): MapPoint {
  const clubCount = points.reduce((total, point) => total + point.clubCount, 0);
  return {
    clubCount,
    lat: points.reduce((total, point) => total + point.lat * point.clubCount, 0) / clubCount,
    lng: points.reduce((total, point) => total + point.lng * point.clubCount, 0) / clubCount,
  };
}

function convertToCluster(
  { supercluster, cellSizeDegrees }: ClusterIndex,
  { properties }: ClusterFeature<object> | PointFeature<MapPoint>,
  zoom: number,
): ClubCluster {
  const isCluster = 'cluster_id' in properties;
  const points = isCluster
    ? supercluster.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
    : [properties];
  const point = isCluster ? mergePoints(points) : properties;

  let expansionZoom = isCluster
    ? supercluster.getClusterExpansionZoom(properties.cluster_id)
    : Infinity;
  // The server splits cells as the box shrinks.
  if (cellSizeDegrees > 0) expansionZoom = zoom + CELL_ZOOM_STEP;

  return {
    ...point,
    id: [point.lat.toFixed(6), point.lng.toFixed(6), point.clubCount].join(),
    expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? undefined : expansionZoom,
    bbox: formatBounds(createBounds(points, cellSizeDegrees)),
  };
}

export function listClusters(
  index: ClusterIndex,
  { west, south, east, north }: Bounds,
  zoom: number,
): ClubCluster[] {
  const clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
  return index.supercluster
    .getClusters([west, south, east, north], clusterZoom)
    .map((feature) => convertToCluster(index, feature, clusterZoom));
}
