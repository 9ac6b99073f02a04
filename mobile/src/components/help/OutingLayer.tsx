import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layer } from '@/components/common/Layer';
import { useRingingRequests } from '@/hooks/useAlarm';
import { onNotificationTap } from '@/services/notifications/device';
import { openDestination } from '@/services/notifications/open';
import { useOutingStore } from '@/services/tracking/outingStore';
import { useOverlayStore } from '@/store/overlayStore';
import { TAPS } from '@/theme/taps';

import { HelpAlarm } from './HelpAlarm';
import { HelpButton } from './HelpButton';
import { PassingNotice } from './NoticeBanner';
import { OutingStrips } from './OutingStrips';

/** Above the tab bar. It keeps this place on screens with none, so that a thumb learns it. */
const BUTTON_LIFT = 72;
const BESIDE_BUTTON = 96;

/** Wraps the signed-in screens with what must show on all of them during an outing. */
export const OutingLayer = ({ children }: { children: ReactNode }) => {
  const { bottom, left, right } = useSafeAreaInsets();
  const active = useOutingStore(({ outings }) => outings.some(outing => outing.active));
  const [ringing, ...waiting] = useRingingRequests();

  useEffect(() => onNotificationTap(openDestination), []);
  useEffect(() => {
    useOverlayStore.setState({ helpButtonShown: active });
    return () => useOverlayStore.setState({ helpButtonShown: false });
  }, [active]);

  return (
    <View className="flex-1">
      <Layer covered={!!ringing} className="flex-1">
        <OutingStrips>
          <View className="flex-1">{children}</View>
        </OutingStrips>
        <View
          className="absolute"
          style={[
            TAPS.onChildren,
            {
              bottom: bottom + BUTTON_LIFT,
              left: left + 12,
              right: right + (active ? BESIDE_BUTTON : 12),
            },
          ]}
        >
          <PassingNotice />
        </View>
        {active && (
          <View
            className="absolute"
            style={[TAPS.onChildren, { bottom: bottom + BUTTON_LIFT, right: right + 16 }]}
          >
            <HelpButton />
          </View>
        )}
      </Layer>
      {ringing && <HelpAlarm key={ringing.id} request={ringing} waiting={waiting} />}
    </View>
  );
};
