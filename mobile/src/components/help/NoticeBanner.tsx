import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { IconButton, IconTile, Text } from '@/components/ui';
import { dismissBanner, useBannerStore } from '@/services/notifications/banners';
import { openDestination } from '@/services/notifications/open';
import { SECOND } from '@outdoor/contract/time';

const QUIET_SHOWN_MS = 4 * SECOND;

/** A notice in the open app. An urgent one stays until it is read. */
export const NoticeBanner = () => {
  const banner = useBannerStore(state => state.banners[0]);

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(`${banner.title}. ${banner.body}`);
    if (banner.priority !== 'normal') return;
    const timer = setTimeout(() => dismissBanner(banner.id), QUIET_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  const { id, title, body, priority, opens } = banner;
  const urgent = priority !== 'normal';
  const open = (): void => {
    dismissBanner(id);
    if (opens) openDestination(opens);
  };
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      testID="notice-banner"
      className={clsx(
        'w-full max-w-content flex-row items-center self-center rounded-2xl bg-card pr-1 shadow-lg',
        urgent ? 'border-2 border-warning' : 'border border-line'
      )}
    >
      <Pressable
        role="button"
        onPress={open}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
      >
        <IconTile
          icon={urgent ? 'megaphone' : 'notifications'}
          tone={urgent ? 'warning' : 'brand'}
        />
        <View className="flex-1">
          <Text variant="small" bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={3}>
            {body}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        label="Dismiss notice"
        color="muted"
        onPress={() => dismissBanner(id)}
      />
    </View>
  );
};
