export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Brings a longitude, or a difference of two, into -180 to 180. */
export const wrapLongitude = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export const distanceM = (from: Point, to: Point): number => {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Degrees clockwise from true north. */
export const bearing = (from: Point, to: Point): number => {
  const lngDelta = radians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(radians(to.lat));
  const north =
    Math.cos(radians(from.lat)) * Math.sin(radians(to.lat)) -
    Math.sin(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
};

export const compassPoint = (degrees: number): CompassPoint =>
  COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length] ?? 'north';

/** A flat-earth step, good for the few kilometres of an outing. */
export const offsetBy = (from: Point, eastM: number, northM: number): Point => ({
  lat: from.lat + northM / METRES_PER_DEGREE,
  lng: wrapLongitude(from.lng + eastM / (METRES_PER_DEGREE * Math.cos(radians(from.lat)))),
});

export const between = (from: Point, to: Point, fraction: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
});

export const roundCoordinate = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** A receiver with no fix reports 0,0, which is open sea. */
export const isNullIsland = ({ lat, lng }: Point): boolean =>
  roundCoordinate(lat) === 0 && roundCoordinate(lng) === 0;
