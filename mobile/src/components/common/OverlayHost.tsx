import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Toast } from '@/components/ui/Toast';
import { useOverlayStore } from '@/store/overlayStore';

import { ErrorBoundary } from './ErrorBoundary';

const Sheets = ({ covered }: { covered: boolean }) => {
  const sheets = useOverlayStore(state => state.sheets);
  return [...sheets].map(([id, content], index) => (
    <View key={id} aria-hidden={covered || index < sheets.size - 1} className="absolute inset-0">
      <ErrorBoundary>{content}</ErrorBoundary>
    </View>
  ));
};

/** Draws sheets, questions and toasts above the screens. */
export const OverlayHost = ({ children }: { children: ReactNode }) => {
  const hasSheet = useOverlayStore(state => state.sheets.size > 0);
  const asking = useOverlayStore(state => state.question !== null);

  useEffect(() => {
    if (asking) Keyboard.dismiss();
  }, [asking]);

  return (
    <View className="flex-1">
      <View aria-hidden={hasSheet || asking} collapsable={false} className="flex-1">
        {children}
      </View>
      <Sheets covered={asking} />
      <ConfirmDialog />
      <Toast />
    </View>
  );
};
