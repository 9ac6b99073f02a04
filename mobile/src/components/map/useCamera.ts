import { useState } from 'react';

import type { Point } from '@outdoor/contract/geo';

import {
  clamp,
  fitPoints,
  isInView,
  MAX_ZOOM,
  MIN_ZOOM,
  type Insets,
  type Size,
  type Viewpoint,
} from './viewport';

/** Close enough to tell paths apart, and far enough to keep the surroundings in view. */
const STREET_ZOOM = 17;
const WHOLE_WORLD: Viewpoint = { centre: { lat: 25, lng: 0 }, zoom: MIN_ZOOM };
/** A fit leaves more room than a marker needs, so that each step does not move the map. */
const SLACK = 24;

/** What the map should keep in view. */
export interface Frame {
  /** A new key moves the map even after the user has moved it. */
  key: unknown;
  points: Point[];
  closestZoom?: number;
}

interface CameraControl {
  /** Where the map has been told to go. */
  camera: Viewpoint;
  /** Where it is, or is about to be. */
  view: Viewpoint;
  /** The user has moved the map, so it no longer follows the frame. */
  steered: boolean;
  steer: () => void;
  rest: (view: Viewpoint) => void;
  zoomBy: (levels: number) => void;
  follow: () => void;
}

const withSlack = ({ top, right, bottom, left }: Insets): Insets => ({
  top: top + SLACK,
  right: right + SLACK,
  bottom: bottom + SLACK,
  left: left + SLACK,
});

const isSame = (a: Viewpoint, b: Viewpoint): boolean =>
  a.zoom === b.zoom && a.centre.lat === b.centre.lat && a.centre.lng === b.centre.lng;

const UNFRAMED = Symbol('unframed');

/** Follows a frame as its points move, until the user takes over. */
export const useCamera = (frame: Frame, size: Size, insets: Insets): CameraControl => {
  const { key, points, closestZoom = STREET_ZOOM } = frame;
  const fit = fitPoints(points, size, withSlack(insets), closestZoom);
  const [state, setState] = useState({
    key: fit ? key : (UNFRAMED as unknown),
    camera: fit ?? WHOLE_WORLD,
    view: fit ?? WHOLE_WORLD,
    steered: false,
  });

  const hasDrifted = (to: Viewpoint): boolean =>
    !isSame(to, state.camera) &&
    (to.zoom > state.camera.zoom + 1 ||
      !points.every(point => isInView(point, state.camera, size, insets)));
  if (fit && (state.key !== key || (!state.steered && hasDrifted(fit)))) {
    setState({ key, camera: fit, view: fit, steered: false });
  }

  return {
    camera: state.camera,
    view: state.view,
    steered: state.steered,
    steer: () => setState(now => (now.steered ? now : { ...now, steered: true })),
    rest: view => setState(now => ({ ...now, view })),
    follow: () => setState(now => ({ ...now, key: UNFRAMED })),
    zoomBy: levels =>
      setState(now => {
        const view = { ...now.view, zoom: clamp(now.view.zoom + levels, MIN_ZOOM, MAX_ZOOM) };
        return { ...now, camera: view, view, steered: true };
      }),
  };
};
