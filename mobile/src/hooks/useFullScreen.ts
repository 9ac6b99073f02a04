import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { enterFullScreen } from '@/services/live/fullScreen';

/** While it is on, the screen has no header and the system's bars are hidden. */
export const useFullScreen = (initially: boolean): [boolean, (on: boolean) => void] => {
  const navigation = useNavigation();
  const [on, setOn] = useState(initially);

  useFocusEffect(
    useCallback(() => {
      if (!on) return;
      navigation.setOptions({ headerShown: false });
      const leave = enterFullScreen(() => setOn(false));
      return () => {
        leave();
        navigation.setOptions({ headerShown: true });
      };
    }, [navigation, on])
  );

  return [on, setOn];
};
