import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';

import type { Point } from '@outdoor/contract/geo';

import type { ShapeLayer } from './mapStyle';
import type { Shapes } from './shapes';
import type { Viewpoint } from './viewport';

export const CAMERA_MOVE_MS = 400;

/** All that differs between MapLibre on phones and in browsers is behind these two sets of props. */
export interface MapSurfaceProps {
  style: StyleSpecification;
  layers: ShapeLayer[];
  shapes: Shapes;
  /** The map glides to each new object given here. North stays up, so directions stay true. */
  camera: Viewpoint;
  /** Inside a scrolling page, the mouse wheel belongs to the page. */
  embedded: boolean;
  /** The map came to rest. */
  onRest: (view: Viewpoint) => void;
  /** The user began to pan or zoom. */
  onSteer: () => void;
  onPress: (point: Point) => void;
  onStyleError: () => void;
  /** The map cannot be drawn at all. */
  onFail: () => void;
  children: ReactNode;
}

export interface MapPinProps {
  at: Point;
  /** What a screen reader says. */
  label: string;
  anchor: 'top' | 'bottom';
  /** How far below its point the anchor lies, in points. */
  drop?: number;
  /** Higher ones are drawn on top. */
  level: number;
  onPress?: () => void;
  children: ReactNode;
}
