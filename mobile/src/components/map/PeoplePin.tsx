import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, Text } from '@/components/ui';
import { PIN_TEXT_GROWTH } from '@/theme/tokens';

import { MapPin } from './MapPin';
import type { PeopleMarker } from './peopleMarker';
import { SIGNAL_LOOKS } from './signalLook';

const FACE = { alone: 40, huddled: 28, chosen: 52 };
const FACE_BORDER = 2;
const OVERLAP = 6;

interface PeoplePinProps {
  marker: PeopleMarker;
  onPress: (personIds: string[]) => void;
}

const Pin = ({ marker, onPress }: PeoplePinProps) => {
  const { ids, faces, chosen, state } = marker;
  const size = chosen ? FACE.chosen : ids.length > 1 ? FACE.huddled : FACE.alone;
  const { icon, tone, brief } = SIGNAL_LOOKS[state];

  const portrait = (
    <View className="flex-row px-1.5">
      {faces.map(({ name, avatarUrl, color }, index) => (
        <View
          key={index}
          testID="marker-face"
          className="rounded-full border-2 border-white"
          style={{
            backgroundColor: color,
            marginLeft: index > 0 ? -OVERLAP : 0,
            zIndex: faces.length - index,
          }}
        >
          <Avatar name={name} avatarUrl={avatarUrl} size={size} ringColor={color} />
        </View>
      ))}
      {ids.length > 1 && (
        <View className="absolute -top-1.5 right-0 z-10 h-5 min-w-5 items-center justify-center rounded-full border border-edge bg-card px-1">
          <Text variant="caption" bold maxFontSizeMultiplier={1}>
            {ids.length}
          </Text>
        </View>
      )}
      {state !== 'live' && (
        <View
          className={clsx(
            'absolute -top-1.5 left-0 z-10 h-5 w-5 items-center justify-center rounded-full border border-white',
            tone === 'warning' ? 'bg-warning-fill' : 'bg-stale-fill'
          )}
        >
          <Icon name={icon} size={12} color="white" />
        </View>
      )}
    </View>
  );

  const caption = (
    <View
      className={clsx(
        'items-center rounded-lg border bg-card/95 px-1.5 py-0.5',
        chosen ? 'mb-0.5 max-w-[180px] border-brand' : '-mt-1 max-w-[92px] border-line'
      )}
    >
      <Text variant="caption" bold numberOfLines={1} maxFontSizeMultiplier={PIN_TEXT_GROWTH}>
        {marker.title}
      </Text>
      {state !== 'live' && (
        <Text
          variant="caption"
          color={tone === 'warning' ? 'warning' : 'muted'}
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {ids.length > 1 ? `${marker.stateCount} ${brief}` : brief}
        </Text>
      )}
      {!!marker.detail && (
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
          {marker.detail}
        </Text>
      )}
    </View>
  );

  return (
    <MapPin
      at={marker.at}
      label={marker.label}
      anchor={chosen ? 'bottom' : 'top'}
      drop={chosen ? 5 : -(size / 2 + FACE_BORDER)}
      level={chosen ? 2 : 1}
      onPress={() => onPress(ids)}
    >
      {chosen ? (
        <View className="items-center">
          {caption}
          {portrait}
          <View className="h-2 w-0.5 bg-brand" />
          <View className="h-2.5 w-2.5 rounded-full border border-white bg-brand" />
        </View>
      ) : (
        <View className="items-center">
          {portrait}
          {caption}
        </View>
      )}
    </MapPin>
  );
};

/** One person, or a huddle. It is redrawn only when what it shows has changed. */
export const PeoplePin = memo(
  Pin,
  (before, after) =>
    before.onPress === after.onPress &&
    JSON.stringify(before.marker) === JSON.stringify(after.marker)
);
