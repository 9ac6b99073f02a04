import { BackHandler, StatusBar } from 'react-native';

/** Hides the system's own bars until the returned function is called. `onLeave` asks for that. */
export const enterFullScreen = (onLeave: () => void): (() => void) => {
  const bar = StatusBar.pushStackEntry({ hidden: true });
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeave();
    return true;
  });
  return () => {
    back.remove();
    StatusBar.popStackEntry(bar);
  };
};
