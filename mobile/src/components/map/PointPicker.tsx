import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Field, IconTile, Text, TextField } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useDevicePosition } from '@/hooks/useDeviceAccess';
import { useMapTiles } from '@/hooks/useMapTiles';
import {
  currentPosition,
  improveLocationAccess,
  refreshLocationAccess,
} from '@/services/location/position';
import { useColors } from '@/theme/useColors';
import { roundCoordinate, type Point } from '@outdoor/contract/geo';

import { parseCoordinates } from './coordinates';
import { MapView } from './MapView';
import { PlacePin } from './PlacePin';
import { circleShape, ringAround } from './shapes';

/** From further out, a tap is kilometres wide: the map closes in on it for another. */
const PRECISE_ZOOM = 12;
const CLOSING_IN_LEVELS = 4;

interface PointPickerProps {
  label: string;
  value: Point | null;
  onChange: (point: Point | null) => void;
  radiusM?: number | null;
  /** Where the map opens while there is no value. */
  near?: Point | null;
}

const textOf = (point: Point | null): string => (point ? `${point.lat}, ${point.lng}` : '');

/** Picks a place by a tap, from the device's position, or from typed coordinates. */
export const PointPicker = ({ label, value, onChange, radiusM, near }: PointPickerProps) => {
  const colors = useColors();
  const here = useDevicePosition();
  const hasTiles = useMapTiles().expected;
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [jump, setJump] = useState<{ closestZoom?: number }>({});

  const pick = ({ lat, lng }: Point): void => {
    setTyped(null);
    setError(undefined);
    onChange({ lat: roundCoordinate(lat), lng: roundCoordinate(lng) });
  };

  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
    const point = parseCoordinates(text);
    if (point || !text.trim()) onChange(point);
    if (point) setJump({});
  };

  const finishTyping = (): void => {
    if (!typed?.trim() || parseCoordinates(typed)) return setTyped(null);
    setError('Enter latitude and longitude, like 51.5074, -0.1278. A short link holds neither.');
  };

  const locate = useAction(async () => {
    if ((await refreshLocationAccess()).state === 'off') await improveLocationAccess();
    const position = await currentPosition();
    if (!position) {
      return setError('Your position is not available. Allow location, or enter coordinates.');
    }
    pick(position);
    setJump({});
  });

  const { lat, lng } = value ?? {};
  const shapes = useMemo(
    () =>
      lat !== undefined && lng !== undefined && radiusM
        ? [circleShape('boundary', { lat, lng }, radiusM, colors.brand)]
        : [],
    [lat, lng, radiusM, colors]
  );
  const middle = value ?? near ?? here;
  const points = value && radiusM ? ringAround(value, radiusM, 4) : middle ? [middle] : [];

  return (
    <View className="gap-3">
      <Field label={label} hint={middle || hasTiles ? 'Tap the map to place the pin.' : undefined}>
        {middle || hasTiles ? (
          <Card flush className="h-64">
            <MapView
              embedded
              frame={{ key: jump, points, closestZoom: jump.closestZoom }}
              shapes={shapes}
              renderPins={() => value && <PlacePin at={value} title={label} icon="location" />}
              onPress={(point, { zoom }) => {
                pick(point);
                if (zoom < PRECISE_ZOOM) setJump({ closestZoom: zoom + CLOSING_IN_LEVELS });
              }}
            />
          </Card>
        ) : (
          <Card className="flex-row items-center gap-3">
            <IconTile icon="map-outline" />
            <Text variant="small" color="muted" className="flex-1">
              No place chosen. Use your position, or copy the place from any maps app.
            </Text>
          </Card>
        )}
      </Field>
      <TextField
        label="Coordinates or map link"
        kind="verbatim"
        icon="location-outline"
        placeholder="51.5074, -0.1278"
        value={typed ?? textOf(value)}
        onChangeText={type}
        onBlur={finishTyping}
        error={error}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          title="Use my position"
          icon="locate"
          variant="outline"
          size="small"
          busy={locate.busy}
          onPress={locate.run}
        />
        {value && (
          <Button title="Remove pin" variant="plain" size="small" onPress={() => type('')} />
        )}
      </View>
    </View>
  );
};
