import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirm, type Question } from '@/store/overlayStore';

const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before a screen with unsaved work is left.
 * Returns a function to call just before navigating away after a save.
 */
export const useLeaveGuard = (unsaved: boolean, question = DISCARD_CHANGES): (() => void) => {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
};
