import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { OffAir } from '@/components/live/OffAir';
import { OnAir } from '@/components/live/OnAir';
import { useBroadcast } from '@/hooks/useBroadcast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/types';
import { isRunning } from '@outdoor/contract/live';

const STOP_STREAMING = {
  title: 'Stop your stream?',
  message: 'Leaving this screen ends it for everyone.',
  action: 'Stop and leave',
  cancel: 'Stay live',
  destructive: true,
};

export const GoLiveScreen = ({ route }: ScreenProps<'GoLive'>) => {
  const { courseId } = route.params;
  const navigation = useNavigation();
  const [state, broadcast] = useBroadcast(courseId);
  const { stage } = state;
  const onAir = stage.name === 'started' && isRunning(stage.session);

  useLeaveGuard(onAir && !state.away, STOP_STREAMING);
  useLayoutEffect(() => navigation.setOptions({ headerShown: !onAir }), [navigation, onAir]);

  return onAir ? (
    <OnAir stage={stage} state={state} broadcast={broadcast} />
  ) : (
    <OffAir courseId={courseId} stage={stage} onStart={broadcast.start} />
  );
};
