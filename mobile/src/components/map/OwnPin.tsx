import { clsx } from 'clsx';
import { View } from 'react-native';

import { isSharing, type PlacedPerson } from '@/services/safety/people';

import { MapPin } from './MapPin';

const HALF_HEIGHT = 16;

/** A teacher's own dot. It joins no huddle, since distances and directions start from it. */
export const OwnPin = ({ person: { position, state } }: { person: PlacedPerson }) => {
  const fresh = isSharing(state);
  return (
    <MapPin
      at={position}
      label={fresh ? 'You are here' : 'You were here'}
      anchor="top"
      drop={-HALF_HEIGHT}
      level={2}
    >
      <View
        className={clsx('h-8 w-8 items-center justify-center rounded-full', fresh && 'bg-brand/25')}
      >
        <View
          className={clsx(
            'h-[18px] w-[18px] rounded-full border-[3px] border-white',
            fresh ? 'bg-brand' : 'bg-stale-fill'
          )}
        />
      </View>
    </MapPin>
  );
};
