import { useState } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/useColors';

import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { groundOf } from './mapStyle';
import type { Size } from './viewport';

/** A north-up map that fills its parent. It opens once its size is known, already on its frame. */
export const MapView = (props: MapCanvasProps) => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: groundOf(useColors()) }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another measures zero.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && <MapCanvas size={size} map={props} />}
    </View>
  );
};
