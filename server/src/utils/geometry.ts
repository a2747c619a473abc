export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Mercator keeps the scale equal in every direction, so planar distance orders nearby points. */
export function projectToMercator({ lat, lng }: GeoPoint): { x: number; y: number } {
  return { x: lng, y: Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

/** Returns the great-circle distance, rounded to a meter. */
export function calculateDistanceMeters(start: GeoPoint, end: GeoPoint): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}
