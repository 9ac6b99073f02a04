import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { useScreenInFront } from '@/hooks/useScreenInFront';
import { dismissBanner, useBannerStore } from '@/services/notifications/banners';
import { openDestination } from '@/services/notifications/open';
import type { LocalNotification } from '@/services/notifications/types';
import { useOverlayStore } from '@/store/overlayStore';
import { TAPS } from '@/theme/taps';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { SECOND } from '@outdoor/contract/time';

const QUIET_SHOWN_MS = 4 * SECOND;
/** A tap this soon after a notice appears was meant for what lies beneath, and goes there. */
const SETTLING_MS = 0.8 * SECOND;

const NoticeBanner = ({ banner }: { banner: LocalNotification }) => {
  const { id, title, body, priority, opens } = banner;
  const urgent = priority !== 'normal';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  const open = (): void => {
    dismissBanner(id);
    if (opens) openDestination(opens);
  };
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      testID="notice-banner"
      className={clsx(
        'w-full flex-row items-center',
        urgent
          ? 'max-w-content self-center'
          : 'max-w-[400px] self-end rounded-xl border border-brand bg-card shadow-lg'
      )}
    >
      <Pressable
        role="button"
        onPress={open}
        className={clsx(
          'min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70',
          urgent ? 'py-1.5 pl-4' : 'py-1.5 pl-3'
        )}
      >
        {urgent && <Icon name="megaphone" size={18} color="warning" />}
        <View className="flex-1">
          <Text variant="small" bold numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            {title}
          </Text>
          <Text
            variant="small"
            numberOfLines={urgent ? 3 : 2}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >
            {body}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="close" label="Dismiss notice" onPress={() => dismissBanner(id)} />
    </View>
  );
};

/** It stays until it is read, so it takes room above the screen and covers nothing. */
export const UrgentNotice = ({ banner }: { banner: LocalNotification }) => (
  <View className="border-b-2 border-warning bg-warning-soft">
    <NoticeBanner key={banner.id} banner={banner} />
  </View>
);

/** It floats for a moment and takes no room, so that nothing moves under a thumb. */
export const PassingNotice = () => {
  const next = useBannerStore(state => state.banners.find(one => one.priority === 'normal'));
  // A sheet's buttons and a roll call's rows are where this would float, so it waits for them.
  const sheetOpen = useOverlayStore(state => state.sheets.size > 0);
  const counting = useScreenInFront() === 'RollCall';
  const banner = sheetOpen || counting ? undefined : next;
  const [settled, setSettled] = useState<LocalNotification>();

  useEffect(() => {
    if (!banner) return;
    const timers = [
      setTimeout(() => setSettled(banner), SETTLING_MS),
      setTimeout(() => dismissBanner(banner.id), QUIET_SHOWN_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [banner]);

  if (!banner) return null;
  return (
    <View style={settled === banner ? TAPS.onChildren : TAPS.passThrough}>
      <NoticeBanner key={banner.id} banner={banner} />
    </View>
  );
};
