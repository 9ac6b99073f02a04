import { NavigationContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setSheet, useOverlayStore } from '@/store/overlayStore';
import { BAR_TEXT_GROWTH, HELP_CLEARANCE, TABLET_WIDTH } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { KEYBOARD_STOP } from './keyboardStop';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** True also outside any screen, where `useIsFocused` would throw. */
const useIsInFront = (): boolean => {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    changed => {
      const stops = [
        navigation?.addListener('focus', changed),
        navigation?.addListener('blur', changed),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    () => navigation?.isFocused() ?? true
  );
};

/**
 * A bottom sheet, or a centred dialog on a tablet, drawn by `OverlayHost`. It is no native modal,
 * because that would cover the help button and the teacher's alarm. Its children see the app's
 * contexts, not their screen's.
 */
export const Sheet = ({ visible, title, onClose, children }: SheetProps) => {
  const id = useId();
  const shown = useIsInFront() && visible;
  const { bottom } = useSafeAreaInsets();
  const asking = useOverlayStore(state => state.question !== null);
  const centred = useWindowDimensions().width >= TABLET_WIDTH;
  const underHelp = useOverlayStore(state => state.helpButtonShown) && !centred;

  useLayoutEffect(() => {
    if (!shown) return;
    setSheet(
      id,
      <Scrim onDismiss={onClose} covered={asking} className="justify-end md:justify-center">
        <View
          role="dialog"
          aria-label={title}
          className="max-h-[90%] w-full max-w-content rounded-t-3xl bg-card md:max-w-[520px] md:rounded-3xl md:px-2 md:py-1"
        >
          <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
            <Text
              variant="heading"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </View>
          <ScrollView tabIndex={KEYBOARD_STOP} keyboardShouldPersistTaps="handled">
            <View
              className="gap-4 px-4 pt-1"
              style={{ paddingBottom: bottom + (underHelp ? HELP_CLEARANCE : 16) }}
            >
              {children}
            </View>
          </ScrollView>
        </View>
      </Scrim>
    );
  });
  useLayoutEffect(() => {
    if (!shown) return;
    Keyboard.dismiss();
    return () => setSheet(id, null);
  }, [id, shown]);

  return null;
};
