import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Toast } from '@/components/ui/Toast';
import { useOverlayStore } from '@/store/overlayStore';

import { ErrorBoundary } from './ErrorBoundary';
import { Layer } from './Layer';

/** Draws sheets, questions and toasts above the screens. */
export const OverlayHost = ({ children }: { children: ReactNode }) => {
  const sheets = useOverlayStore(state => state.sheets);
  const asking = useOverlayStore(state => state.question !== null);

  useEffect(() => {
    if (asking) Keyboard.dismiss();
  }, [asking]);

  return (
    <View className="flex-1">
      <Layer className="absolute inset-0" covered={asking || sheets.size > 0}>
        {children}
      </Layer>
      {[...sheets].map(([id, content], index) => (
        <Layer className="absolute inset-0" key={id} covered={asking || index < sheets.size - 1}>
          <ErrorBoundary>{content}</ErrorBoundary>
        </Layer>
      ))}
      <ConfirmDialog />
      <Toast />
    </View>
  );
};
