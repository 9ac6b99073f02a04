import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '@/store/overlayStore';
import { TAPS } from '@/theme/taps';
import { HELP_CLEARANCE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = { success: 3500, danger: 7000 };

export const Toast = () => {
  const toast = useOverlayStore(state => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.tone === 'danger';
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[TAPS.passThrough, { bottom: bottom + HELP_CLEARANCE }]}
    >
      <View
        role={failed ? 'alert' : 'status'}
        className={clsx(
          'max-w-full flex-row items-center gap-2 rounded-xl px-4 py-3',
          failed ? 'bg-danger-fill' : 'bg-success-fill'
        )}
      >
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color="white" />
        <Text variant="small" color="white" bold className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
};
