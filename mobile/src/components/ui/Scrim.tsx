import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, View } from 'react-native';

interface ScrimProps {
  onDismiss: () => void;
  /** Something lies above it, and takes the keys. */
  covered?: boolean;
  className: string;
  children: ReactNode;
}

/** Dims the screen. A tap on it, Android's back button or Escape dismisses what it holds. */
export const Scrim = ({ onDismiss, covered, className, children }: ScrimProps) => {
  useEffect(() => {
    if (covered) return;
    if (Platform.OS === 'web') {
      const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && onDismiss();
      document.addEventListener('keyup', onKey);
      return () => document.removeEventListener('keyup', onKey);
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss, covered]);

  return (
    <View
      className={clsx('absolute inset-0 items-center', className)}
      onAccessibilityEscape={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        className="absolute inset-0 bg-black/50"
      />
      {children}
    </View>
  );
};
