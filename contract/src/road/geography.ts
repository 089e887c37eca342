export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_A_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** How many degrees of latitude and of longitude a distance covers near a point. */
export function degreesAcross(metres: number, near: Point): Point {
  const lat = metres / METRES_A_DEGREE;
  return { lat, lng: Math.min(360, lat / Math.cos((near.lat * Math.PI) / 180)) };
}
