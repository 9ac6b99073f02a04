import { Linking, Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { MapTiles } from '@/hooks/useMapTiles';
import { TAPS } from '@/theme/taps';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatDistance } from '@/utils/format';

import { gridSquare } from './shapes';
import type { Viewpoint } from './viewport';

interface MapLegendProps {
  view: Viewpoint;
  tiles: MapTiles | null;
  /** How much of the map's lower edge is covered. */
  bottom: number;
}

/** North, the scale bar, which is one square of the grid, and the credit for the tiles. */
export const MapLegend = ({ view, tiles, bottom }: MapLegendProps) => {
  const { metres, pixels } = gridSquare(view);
  const distance = formatDistance(metres).replace('.0', '');
  const creditUrl = tiles?.creditUrl;
  return (
    <View
      className="absolute left-3 right-[88px] items-start gap-1"
      style={[TAPS.onChildren, { bottom: bottom + 10 }]}
    >
      <View
        accessible
        role="img"
        aria-label={`Scale: one square is ${distance}. North is up.`}
        className="flex-row items-end gap-2 rounded-lg bg-card/80 px-2 py-1.5"
        style={TAPS.passThrough}
      >
        <View className="flex-row items-center">
          <Icon name="arrow-up" size={13} />
          <Text variant="caption" bold maxFontSizeMultiplier={1}>
            N
          </Text>
        </View>
        <View>
          <Text variant="caption" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            {distance}
          </Text>
          <View
            testID="scale-bar"
            className="h-1.5 border-x-2 border-b-2 border-ink"
            style={{ width: pixels }}
          />
        </View>
      </View>
      {!!tiles?.credit && (
        <Pressable
          role="link"
          hitSlop={14}
          disabled={!creditUrl}
          onPress={() => creditUrl && void Linking.openURL(creditUrl)}
          className="rounded bg-card/80 px-1 active:opacity-60"
        >
          <Text variant="caption" color="muted" style={{ fontSize: 10 }}>
            {tiles.credit}
          </Text>
        </Pressable>
      )}
    </View>
  );
};
