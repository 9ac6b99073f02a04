import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { PIN_TEXT_GROWTH } from '@/theme/tokens';
import { formatSpan } from '@/utils/format';
import type { Point } from '@outdoor/contract/geo';
import type { HelpRequest } from '@outdoor/contract/help';
import { ageMs, STALE_AFTER_MS } from '@outdoor/contract/signal';

import { huddle } from './huddles';
import { MapPin } from './MapPin';

const WIDTH = 190;
const STACK_STEP = 48;
const POLE = 24;

export type PlacedRequest = HelpRequest & Point;

export const hasPlace = (request: HelpRequest): request is PlacedRequest =>
  request.lat !== null && request.lng !== null;

interface HelpPinsProps {
  requests: PlacedRequest[];
  zoom: number;
  now: number;
  onPress: (request: HelpRequest) => void;
}

/** Red signs above all else. Each stays over its own spot; those that would overlap are stacked. */
export const HelpPins = ({ requests, zoom, now, onPress }: HelpPinsProps) =>
  huddle(requests, request => request, zoom, WIDTH).flatMap(({ items }) =>
    [...items]
      .sort((a, b) => a.lat - b.lat)
      .map((request, floor) => {
        const status = request.status === 'open' ? 'Needs help' : 'Help is coming';
        const age = request.fixAt ? ageMs(request.fixAt, now) : 0;
        const old = age >= STALE_AFTER_MS ? formatSpan(age) : null;
        const caption = old ? `Help · here ${old} ago` : status;
        return (
          <MapPin
            key={request.id}
            at={request}
            label={`${request.displayName}: ${caption}`}
            anchor="bottom"
            drop={7}
            level={3 + items.length - floor}
            onPress={() => onPress(request)}
          >
            <View className="items-center">
              <View
                testID="help-flag"
                className="min-h-11 flex-row items-center gap-1.5 rounded-full border-2 border-white bg-danger-fill pl-2 pr-3.5"
                style={{ maxWidth: WIDTH }}
              >
                <Icon
                  name={request.status === 'open' ? 'alert-circle' : 'walk'}
                  size={24}
                  color="white"
                />
                <View className="shrink">
                  <Text
                    variant="caption"
                    color="white"
                    bold
                    numberOfLines={1}
                    maxFontSizeMultiplier={PIN_TEXT_GROWTH}
                  >
                    {request.displayName}
                  </Text>
                  <Text
                    variant="caption"
                    color="white"
                    numberOfLines={1}
                    maxFontSizeMultiplier={PIN_TEXT_GROWTH}
                  >
                    {caption}
                  </Text>
                </View>
              </View>
              <View className="w-0.5 bg-danger" style={{ height: POLE + floor * STACK_STEP }} />
              <View className="h-3.5 w-3.5 rounded-full border-2 border-white bg-danger-fill" />
            </View>
          </MapPin>
        );
      })
  );
