import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, RefreshControl, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HELP_CLEARANCE } from '@/theme/tokens';

import { KEYBOARD_STOP } from './keyboardStop';

/** Room under the focused field for its error message. */
const KEYBOARD_GAP = 48;

interface ScreenProps {
  children: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** No gutter or gaps, for a screen that starts with a full-width banner. */
  flush?: boolean;
  /** Room for `Columns`. */
  wide?: boolean;
  className?: string;
}

/** A scrolling page. The app's root makes room for the keyboard; this keeps the field in view. */
export const Screen = ({ children, onRefresh, flush, wide, className }: ScreenProps) => {
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const field = TextInput.State.currentlyFocusedInput();
      field?.measureInWindow((_x, top, _width, height) => {
        const hidden = top + height + KEYBOARD_GAP - endCoordinates.screenY;
        if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden });
      });
    });
    return () => shown.remove();
  }, []);

  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  return (
    <ScrollView
      ref={scroller}
      className="flex-1 bg-page"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + HELP_CLEARANCE }}
      tabIndex={KEYBOARD_STOP}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      refreshControl={
        onRefresh && Platform.OS !== 'web' ? (
          <RefreshControl refreshing={refreshing} onRefresh={refresh} />
        ) : undefined
      }
    >
      <View
        className={clsx(
          'w-full grow self-center',
          wide ? 'max-w-content md:max-w-wide' : 'max-w-content',
          !flush && 'gap-4 p-4 md:p-6',
          className
        )}
      >
        {children}
      </View>
    </ScrollView>
  );
};
