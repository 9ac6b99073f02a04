import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

interface LayerProps {
  covered: boolean;
  className: string;
  children: ReactNode;
}

/** While covered, it is out of reach of screen readers and of a browser's Tab key. */
export const Layer = ({ covered, className, children }: LayerProps) => {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') (view.current as unknown as HTMLElement).inert = covered;
  }, [covered]);
  return (
    <View ref={view} aria-hidden={covered} collapsable={false} className={className}>
      {children}
    </View>
  );
};
