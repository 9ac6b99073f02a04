import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useConnectionStore } from '@/store/connectionStore';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

/** A strip above the app. While it shows, it takes the status bar's inset from what lies below. */
export const OfflineBar = ({ children }: { children: ReactNode }) => {
  const offline = useConnectionStore(state => state.offline);
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (offline ? { ...insets, top: 0 } : insets), [offline, insets]);
  return (
    <>
      {offline && (
        <View
          role="status"
          aria-live="polite"
          className="bg-offline-fill"
          style={{ paddingTop: insets.top }}
        >
          <StatusBar style="light" />
          <View className="flex-row items-center justify-center gap-2 px-4 py-1.5">
            <Icon name="cloud-offline-outline" size={16} color="white" />
            <Text
              variant="small"
              color="white"
              bold
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              className="shrink"
            >
              You are offline. Reconnecting…
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
};
