import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Turn } from '@outdoor/contract/live';

interface UprightProps {
  degrees: Turn['degrees'];
  children: ReactNode;
}

/** Turns a player. Players honour only the first rotation in a stream, or none. */
export const Upright = ({ degrees, children }: UprightProps) => {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const sideways = degrees % 180 !== 0;
  return (
    <View
      className="absolute inset-0 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View
        testID="stream-picture"
        style={{
          width: sideways ? height : '100%',
          height: sideways ? width : '100%',
          transform: [{ rotate: `${degrees}deg` }],
        }}
      >
        {children}
      </View>
    </View>
  );
};
