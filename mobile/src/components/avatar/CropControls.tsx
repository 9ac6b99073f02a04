import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { CropControl } from '@/hooks/useCrop';
import { MAX_ZOOM, moved, zoomed, type Size } from '@/services/avatar/crop';
import { useColors } from '@/theme/useColors';

const ZOOM_STEP = 1.25;
/** In mask widths. */
const NUDGE = 0.1;

const DIRECTIONS = [
  { label: 'Move left', icon: 'arrow-back', by: { x: -NUDGE, y: 0 } },
  { label: 'Move up', icon: 'arrow-up', by: { x: 0, y: -NUDGE } },
  { label: 'Move down', icon: 'arrow-down', by: { x: 0, y: NUDGE } },
  { label: 'Move right', icon: 'arrow-forward', by: { x: NUDGE, y: 0 } },
] as const;

interface CropControlsProps {
  photo: Size;
  crop: CropControl;
}

/** All that the gestures do, for a mouse, a keyboard, a switch or a screen reader. */
export const CropControls = ({ photo, crop: { live, settled, change } }: CropControlsProps) => {
  const { brand, edge } = useColors();
  const zoomBy = (factor: number): void => change(now => zoomed(now, photo, now.zoom * factor));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <Slider
          accessibilityLabel="Zoom"
          aria-valuemin={100}
          aria-valuemax={MAX_ZOOM * 100}
          aria-valuenow={Math.round(settled.zoom * 100)}
          minimumValue={1}
          maximumValue={MAX_ZOOM}
          step={0.01}
          tapToSeek
          value={settled.zoom}
          onValueChange={zoom => live.set(zoomed(live.get(), photo, zoom))}
          onSlidingComplete={zoom => change(now => zoomed(now, photo, zoom))}
          minimumTrackTintColor={brand}
          maximumTrackTintColor={edge}
          thumbTintColor={brand}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
      <View className="flex-row justify-center gap-3">
        <View className="flex-row rounded-full bg-sunken px-1">
          {DIRECTIONS.map(({ label, icon, by }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => change(now => moved(now, photo, by))}
            />
          ))}
        </View>
        <IconButton
          icon="refresh"
          label="Rotate"
          className="bg-sunken"
          onPress={() => change(now => ({ ...now, turns: now.turns + 1 }))}
        />
      </View>
    </View>
  );
};
