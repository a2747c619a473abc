export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera extends GeoPoint {
  /** The Web Mercator zoom level: the world is `256 × 2^zoom` points wide. */
  zoom: number;
}

export interface MapViewport {
  bounds: Bounds;
  zoom: number;
}

export const TILE_SIZE = 256;
const METERS_PER_DEGREE = 111_200;

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the degrees of longitude that `width` points cover at `zoom`. */
export function convertZoomToSpan(zoom: number, width: number): number {
  return (360 * width) / TILE_SIZE / 2 ** zoom;
}

export function convertSpanToZoom(lngSpan: number, width: number): number {
  return Math.log2((360 * width) / TILE_SIZE / lngSpan);
}

/** Returns the bounds of `points`, with margins in degrees. */
export function createBounds(points: GeoPoint[], latMargin = 0, lngMargin = latMargin): Bounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return {
    west: Math.min(...lngs) - lngMargin,
    south: Math.min(...lats) - latMargin,
    east: Math.max(...lngs) + lngMargin,
    north: Math.max(...lats) + latMargin,
  };
}

export function createBoundsAround(center: GeoPoint, radiusMeters: number): Bounds {
  const latMargin = radiusMeters / METERS_PER_DEGREE;
  return createBounds([center], latMargin, latMargin / getLongitudeScale(center.lat));
}

export function containsPoint(
  { west, south, east, north }: Bounds,
  { lat, lng }: GeoPoint,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function estimateViewport(
  camera: MapCamera,
  size: { width: number; height: number },
): MapViewport {
  const lngSpan = convertZoomToSpan(camera.zoom, size.width);
  const latSpan = convertZoomToSpan(camera.zoom, size.height) * getLongitudeScale(camera.lat);
  return { bounds: createBounds([camera], latSpan / 2, lngSpan / 2), zoom: camera.zoom };
}

/** Expands the viewport to a grid of half tiles, so that a short pan yields the same bounds. */
export function snapViewportBounds({ bounds, zoom }: MapViewport): Bounds {
  const step = convertZoomToSpan(Math.round(zoom), TILE_SIZE / 2);
  return {
    west: Math.round(bounds.west / step - 1) * step,
    south: Math.round(bounds.south / step - 1) * step,
    east: Math.round(bounds.east / step + 1) * step,
    north: Math.round(bounds.north / step + 1) * step,
  };
}

function clampDegrees(degrees: number, limit: number): number {
  return Math.min(Math.max(degrees, -limit), limit);
}

/** Returns the API's `bbox` parameter. */
export function formatBounds({ west, south, east, north }: Bounds): string {
  return [
    clampDegrees(west, 180),
    clampDegrees(south, 90),
    clampDegrees(east, 180),
    clampDegrees(north, 90),
  ].join(',');
}
