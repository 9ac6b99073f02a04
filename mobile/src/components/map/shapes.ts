import type { Feature, FeatureCollection, LineString, Point as Dot, Polygon } from 'geojson';

import { offsetBy, wrapLongitude, type Point } from '@outdoor/contract/geo';

import {
  latitudeAt,
  metresPerPixel,
  northing,
  pixelsPerDegree,
  type Size,
  type Viewpoint,
} from './viewport';

const WIDEST_SQUARE_PIXELS = 120;
const CIRCLE_CORNERS = 64;

export type ShapeKind = 'grid' | 'boundary' | 'accuracy' | 'trail' | 'fix';
export type Shape = Feature<Dot | LineString | Polygon, { kind: ShapeKind; color?: string }>;
export type Shapes = FeatureCollection<Shape['geometry'], Shape['properties']>;

const shape = (kind: ShapeKind, geometry: Shape['geometry'], color?: string): Shape => ({
  type: 'Feature',
  properties: { kind, color },
  geometry,
});

/** Keeps longitudes beside the origin's, so that a shape on the date line stays in one piece. */
const beside = (origin: Point, { lat, lng }: Point): number[] => [
  origin.lng + wrapLongitude(lng - origin.lng),
  lat,
];

/** One square of the grid, which is also the scale bar: 1, 2 or 5 times a power of ten. */
export const gridSquare = ({ centre, zoom }: Viewpoint): { metres: number; pixels: number } => {
  // Rounding holds the lines still while the map is panned north or south.
  const resolution = metresPerPixel(Math.round(centre.lat * 2) / 2, zoom);
  const widest = resolution * WIDEST_SQUARE_PIXELS;
  const power = 10 ** Math.floor(Math.log10(widest));
  const metres = power * ([5, 2].find(step => step * power <= widest) ?? 1);
  return { metres, pixels: metres / resolution };
};

/** Reaches a screen past each edge, since it is drawn anew only when the map comes to rest. */
export const gridLines = (view: Viewpoint, size: Size): Shape[] => {
  const { pixels } = gridSquare(view);
  const step = pixels / pixelsPerDegree(view.zoom);
  const ticks = (middle: number, length: number): number[] => {
    const reach = Math.ceil((1.5 * length) / pixels);
    const first = Math.round(middle / step) - reach;
    return Array.from({ length: 2 * reach + 1 }, (_, index) => (first + index) * step);
  };
  const lngs = ticks(view.centre.lng, size.width);
  const lats = ticks(northing(view.centre.lat), size.height).map(latitudeAt);
  const ends = (values: number[]): number[] => [Math.min(...values), Math.max(...values)];
  return [
    ...lngs.map(lng => ends(lats).map(lat => [lng, lat])),
    ...lats.map(lat => ends(lngs).map(lng => [lng, lat])),
  ].map(coordinates => shape('grid', { type: 'LineString', coordinates }));
};

export const ringAround = (centre: Point, radiusM: number, corners: number): Point[] =>
  Array.from({ length: corners + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % corners)) / corners;
    return offsetBy(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });

export const circleShape = (
  kind: 'boundary' | 'accuracy',
  centre: Point,
  radiusM: number,
  color: string
): Shape => {
  const ring = ringAround(centre, radiusM, CIRCLE_CORNERS).map(point => beside(centre, point));
  return shape(kind, { type: 'Polygon', coordinates: [ring] }, color);
};

export const trailShapes = (points: Point[], color: string): Shape[] => {
  const [origin] = points;
  if (!origin || points.length < 2) return [];
  const path = points.map(point => beside(origin, point));
  return [
    shape('trail', { type: 'LineString', coordinates: path }, color),
    ...path.map(coordinates => shape('fix', { type: 'Point', coordinates }, color)),
  ];
};
