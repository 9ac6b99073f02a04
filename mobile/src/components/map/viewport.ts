import { METRES_PER_DEGREE, wrapLongitude, type Point } from '@outdoor/contract/geo';

/** MapLibre draws the whole world this wide at zoom 0, on phones and in browsers. */
const WORLD_PIXELS = 512;
const MERCATOR_LIMIT_DEGREES = 85;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 20;

export interface Viewpoint {
  centre: Point;
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const toLngLat = ({ lat, lng }: Point): [number, number] => [lng, lat];

/** Web Mercator's northing, in the same unit as longitude. */
export const northing = (lat: number): number => {
  const radians = (clamp(lat, -MERCATOR_LIMIT_DEGREES, MERCATOR_LIMIT_DEGREES) * Math.PI) / 180;
  return (Math.asinh(Math.tan(radians)) * 180) / Math.PI;
};

export const latitudeAt = (north: number): number =>
  (Math.atan(Math.sinh((north * Math.PI) / 180)) * 180) / Math.PI;

export const pixelsPerDegree = (zoom: number): number => (WORLD_PIXELS * 2 ** zoom) / 360;

export const metresPerPixel = (lat: number, zoom: number): number =>
  (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / pixelsPerDegree(zoom);

/** Where a point is drawn, measured from the middle of the map. */
export const project = (point: Point, { centre, zoom }: Viewpoint): Pixel => ({
  x: wrapLongitude(point.lng - centre.lng) * pixelsPerDegree(zoom),
  y: (northing(centre.lat) - northing(point.lat)) * pixelsPerDegree(zoom),
});

const unproject = ({ x, y }: Pixel, { centre, zoom }: Viewpoint): Point => ({
  lat: latitudeAt(northing(centre.lat) - y / pixelsPerDegree(zoom)),
  lng: wrapLongitude(centre.lng + x / pixelsPerDegree(zoom)),
});

export const isInView = (point: Point, view: Viewpoint, size: Size, insets: Insets): boolean => {
  const { x, y } = project(point, view);
  return (
    x >= insets.left - size.width / 2 &&
    x <= size.width / 2 - insets.right &&
    y >= insets.top - size.height / 2 &&
    y <= size.height / 2 - insets.bottom
  );
};

/** The closest view that holds every point clear of the insets, also across the date line. */
export const fitPoints = (
  points: Point[],
  size: Size,
  insets: Insets,
  closestZoom: number
): Viewpoint | null => {
  const [origin] = points;
  if (!origin) return null;
  const world = { centre: origin, zoom: 0 };
  const pixels = points.map(point => project(point, world));
  const extent = (axis: keyof Pixel) => {
    const values = pixels.map(pixel => pixel[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  };
  const [across, down] = [extent('x'), extent('y')];

  const width = Math.max(size.width - insets.left - insets.right, size.width / 4);
  const height = Math.max(size.height - insets.top - insets.bottom, size.height / 4);
  const scale = Math.min(width / across.span, height / down.span);
  const zoom = clamp(Math.log2(scale), MIN_ZOOM, closestZoom);

  const middle = unproject({ x: across.middle, y: down.middle }, world);
  const shift = { x: (insets.right - insets.left) / 2, y: (insets.bottom - insets.top) / 2 };
  return { centre: unproject(shift, { centre: middle, zoom }), zoom };
};
