import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { Card } from './Card';

/** A pulsing block. Give it a size and a radius with classes. */
export const Skeleton = ({ className }: { className: string }) => {
  const [opacity] = useState(() => new Animated.Value(0.3));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 1000, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.7), fade(0.3)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View style={{ opacity }}>
      <View className={clsx('bg-edge/40', className)} />
    </Animated.View>
  );
};

export const SkeletonCards = () => (
  <View
    role="progressbar"
    aria-label="Loading"
    aria-busy
    className="w-full max-w-content gap-3 self-center"
  >
    {[0, 1, 2].map(index => (
      <Card key={index} className="flex-row gap-3">
        <Skeleton className="h-11 w-11 rounded-xl" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-2/3 rounded" />
          <Skeleton className="h-3 w-full rounded" />
          <Skeleton className="h-3 w-1/3 rounded" />
        </View>
      </Card>
    ))}
  </View>
);
