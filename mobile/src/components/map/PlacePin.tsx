import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { PIN_TEXT_GROWTH } from '@/theme/tokens';
import type { Point } from '@outdoor/contract/geo';

import { MapPin } from './MapPin';

interface PlacePinProps {
  at: Point;
  title: string;
  /** What a screen reader says, where the title alone is not enough. */
  label?: string;
  icon?: IconName;
}

/** A sign on a pole, tall enough to show above someone who stands on the spot. */
export const PlacePin = ({ at, title, label = title, icon = 'flag' }: PlacePinProps) => (
  <MapPin at={at} label={label} anchor="bottom" drop={5} level={0}>
    <View className="items-center">
      <View className="max-w-[160px] flex-row items-center gap-1 rounded-lg border border-brand bg-brand-soft px-2 py-1">
        <Icon name={icon} size={13} color="brand" />
        <Text
          variant="caption"
          color="brand"
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={PIN_TEXT_GROWTH}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      <View className="h-6 w-0.5 bg-brand" />
      <View className="h-2.5 w-2.5 rounded-full bg-brand" />
    </View>
  </MapPin>
);
