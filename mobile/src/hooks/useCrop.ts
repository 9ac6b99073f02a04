import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { WHOLE_PHOTO, type Crop } from '@/services/avatar/crop';

export interface CropControl {
  /** Gestures change this on the UI thread, frame by frame. */
  live: SharedValue<Crop>;
  /** The crop when it last came to rest, for the controls. */
  settled: Crop;
  settle: (crop: Crop) => void;
  change: (step: (crop: Crop) => Crop) => void;
}

export const useCrop = (): CropControl => {
  const live = useSharedValue(WHOLE_PHOTO);
  const [settled, settle] = useState(WHOLE_PHOTO);
  const change: CropControl['change'] = step => {
    const next = step(live.get());
    live.set(next);
    settle(next);
  };
  return { live, settled, settle, change };
};
