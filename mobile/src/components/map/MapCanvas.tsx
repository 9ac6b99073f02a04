import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, IconButton } from '@/components/ui';
import { useMapTiles, type MapTiles } from '@/hooks/useMapTiles';
import { onSocketConnected } from '@/services/socket/events';
import { TAPS } from '@/theme/taps';
import { useColors } from '@/theme/useColors';
import type { Point } from '@outdoor/contract/geo';

import { MapLegend } from './MapLegend';
import { baseStyle, shapeLayers } from './mapStyle';
import { MapSurface } from './MapSurface';
import { gridLines, type Shape, type Shapes } from './shapes';
import { useCamera, type Frame } from './useCamera';
import type { Size, Viewpoint } from './viewport';

/** What a marker needs around its point, with the legend below it. A small map has only pins. */
const MARKER_ROOM = { top: 40, right: 64, bottom: 80, left: 40 };
const PIN_ROOM = { top: 52, right: 40, bottom: 10, left: 40 };
/** A help sign is wide, and on a small map would lie under the zoom buttons. */
const SIGN_ROOM = { right: 96, left: 50 };
const CONTROL = 'border border-line bg-card';

export interface MapCanvasProps {
  frame: Frame;
  shapes: Shape[];
  /** The pins, for the view that the map has come to rest in. */
  renderPins: (view: Viewpoint, size: Size) => ReactNode;
  onPress: (point: Point, view: Viewpoint) => void;
  /** How much of the map is covered by cards at its top and its bottom. */
  covered?: { top: number; bottom: number };
  embedded?: boolean;
  hasSigns?: boolean;
}

export const MapCanvas = ({ size, map }: { size: Size; map: MapCanvasProps }) => {
  const { frame, shapes, covered = { top: 0, bottom: 0 }, embedded = false } = map;
  const colors = useColors();
  const room = embedded ? PIN_ROOM : MARKER_ROOM;
  const control = useCamera(frame, size, {
    ...room,
    ...(embedded && map.hasSigns && SIGN_ROOM),
    top: room.top + covered.top,
    bottom: room.bottom + covered.bottom,
  });
  const { view } = control;
  const [failed, setFailed] = useState(false);
  useEffect(() => onSocketConnected(() => setFailed(false)), []);

  const offered = useMapTiles().tiles;
  const [rejected, setRejected] = useState<MapTiles | null>(null);
  const tiles = offered === rejected ? null : offered;
  const style = useMemo(() => baseStyle(tiles?.style ?? null, colors), [tiles, colors]);
  const layers = useMemo(() => shapeLayers(colors), [colors]);
  const drawn = useMemo(
    (): Shapes => ({ type: 'FeatureCollection', features: [...gridLines(view, size), ...shapes] }),
    [view, size, shapes]
  );

  if (failed) {
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          title="The map cannot be drawn"
          message="It needs a connection the first time, and a browser with WebGL switched on."
        >
          <Button title="Try again" variant="outline" onPress={() => setFailed(false)} />
        </EmptyState>
      </View>
    );
  }

  return (
    <>
      <MapSurface
        style={style}
        layers={layers}
        shapes={drawn}
        camera={control.camera}
        embedded={embedded}
        onRest={control.rest}
        onSteer={control.steer}
        onPress={point => map.onPress(point, view)}
        onStyleError={() => setRejected(offered)}
        onFail={() => setFailed(true)}
      >
        {map.renderPins(view, size)}
      </MapSurface>
      <MapLegend view={view} tiles={tiles} bottom={covered.bottom} />
      <View className="absolute right-3 gap-2" style={[TAPS.onChildren, { top: covered.top + 10 }]}>
        <View className={`rounded-full ${CONTROL}`}>
          <IconButton icon="add" label="Zoom in" onPress={() => control.zoomBy(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => control.zoomBy(-1)} />
        </View>
        {control.steered && frame.points.length > 0 && (
          <IconButton
            icon="scan"
            label="Fit the map"
            color="brand"
            className={CONTROL}
            onPress={control.follow}
          />
        )}
      </View>
    </>
  );
};
