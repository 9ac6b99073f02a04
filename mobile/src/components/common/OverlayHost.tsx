import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Toast } from '@/components/ui/Toast';
import { useOverlayStore } from '@/store/overlayStore';

import { ErrorBoundary } from './ErrorBoundary';

/** While covered, it is out of reach of screen readers and of a browser's Tab key. */
const Layer = ({ covered, children }: { covered: boolean; children: ReactNode }) => {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') (view.current as unknown as HTMLElement).inert = covered;
  }, [covered]);
  return (
    <View ref={view} aria-hidden={covered} collapsable={false} className="absolute inset-0">
      {children}
    </View>
  );
};

/** Draws sheets, questions and toasts above the screens. */
export const OverlayHost = ({ children }: { children: ReactNode }) => {
  const sheets = useOverlayStore(state => state.sheets);
  const asking = useOverlayStore(state => state.question !== null);

  useEffect(() => {
    if (asking) Keyboard.dismiss();
  }, [asking]);

  return (
    <View className="flex-1">
      <Layer covered={asking || sheets.size > 0}>{children}</Layer>
      {[...sheets].map(([id, content], index) => (
        <Layer key={id} covered={asking || index < sheets.size - 1}>
          <ErrorBoundary>{content}</ErrorBoundary>
        </Layer>
      ))}
      <ConfirmDialog />
      <Toast />
    </View>
  );
};
