import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';

import { PALETTES, type Palette } from '@/theme/tokens';

import type { ShapeKind } from './shapes';

export const SHAPE_SOURCE = 'outing-shapes';
const NIGHT_VEIL_OPACITY = 0.6;

export type ShapeLayer = FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification;

export const groundOf = (colors: Palette): string =>
  colors === PALETTES.dark ? colors.page : colors.sunken;

/**
 * The provider's layers on our own ground, so that wherever a tile is missing or late, what shows
 * is the plain grid. In dark mode a veil of that ground dims the tiles.
 */
export const baseStyle = (
  tiles: StyleSpecification | null,
  colors: Palette
): StyleSpecification => {
  const sheet = (id: string, opacity: number) => ({
    id,
    type: 'background' as const,
    paint: { 'background-color': groundOf(colors), 'background-opacity': opacity },
  });
  return {
    ...(tiles ?? { version: 8, sources: {} }),
    layers: [
      sheet('outing-ground', 1),
      ...(tiles?.layers.filter(layer => layer.type !== 'background') ?? []),
      ...(tiles && colors === PALETTES.dark ? [sheet('outing-veil', NIGHT_VEIL_OPACITY)] : []),
    ],
  };
};

const layerFor = (name: string, kind: ShapeKind) => ({
  id: `outing-${name}`,
  source: SHAPE_SOURCE,
  filter: ['==', ['get', 'kind'], kind] as FilterSpecification,
});

export const shapeLayers = (colors: Palette): ShapeLayer[] => [
  {
    ...layerFor('grid', 'grid'),
    type: 'line',
    paint: { 'line-color': colors.edge, 'line-opacity': 0.25, 'line-width': 1 },
  },
  {
    ...layerFor('area', 'boundary'),
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.05 },
  },
  {
    ...layerFor('boundary', 'boundary'),
    type: 'line',
    paint: { 'line-color': ['get', 'color'], 'line-width': 2, 'line-dasharray': [3, 2] },
  },
  {
    ...layerFor('accuracy', 'accuracy'),
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.16 },
  },
  {
    ...layerFor('trail', 'trail'),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 3.5 },
  },
  {
    ...layerFor('fixes', 'fix'),
    type: 'circle',
    paint: {
      'circle-radius': 2.5,
      'circle-color': colors.card,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-width': 1.5,
    },
  },
];
