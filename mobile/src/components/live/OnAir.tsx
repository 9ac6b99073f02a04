import { clsx } from 'clsx';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui';
import { useAlarmRinging } from '@/hooks/useAlarm';
import type { Broadcast, BroadcastState, Stage } from '@/services/live/broadcast';
import { holdAlertSounds } from '@/services/notifications/microphone';
import { useOverlayStore } from '@/store/overlayStore';

import { HostComments } from './HostComments';
import { HostStatus } from './HostStatus';
import { Microphone } from './Microphone';
import { StageMessage } from './StageMessage';
import { Viewfinder } from './Viewfinder';

const ROUND = 'min-h-[52px] min-w-[52px] border border-white/40';

interface OnAirProps {
  stage: Extract<Stage, { name: 'started' }>;
  state: BroadcastState;
  broadcast: Broadcast;
}

/** The host's preview and controls. The camera and microphone are open only while it is shown. */
export const OnAir = ({ stage, state: { facing, muted, away }, broadcast }: OnAirProps) => {
  const { session, sink, link, quality, clipMs } = stage;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const helpButtonShown = useOverlayStore(overlays => overlays.helpButtonShown);
  const alarmRinging = useAlarmRinging();

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => (away ? undefined : holdAlertSounds()), [away]);

  return (
    <View className="flex-1 bg-black">
      {away ? (
        <StageMessage icon="pause-circle" title="Paused" />
      ) : (
        <>
          <StatusBar style="light" />
          <Viewfinder settings={{ facing, quality, clipMs }} sink={sink} />
          {/* An iPhone does not vibrate while it records sound. */}
          {!alarmRinging && <Microphone sink={sink} />}
        </>
      )}
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-1 justify-between gap-3 p-4 md:p-6">
          <HostStatus session={session} link={link} muted={muted} />
          <View
            className={clsx(
              'shrink gap-3 md:w-[400px] md:self-center md:pr-0',
              helpButtonShown && 'pr-[88px]'
            )}
          >
            {session.status === 'live' && <HostComments session={session} />}
            <View className="flex-row items-center gap-3">
              <IconButton
                icon="camera-reverse"
                label="Flip camera"
                color="white"
                className={clsx(ROUND, 'bg-black/60')}
                onPress={broadcast.flip}
              />
              <IconButton
                icon={muted ? 'mic-off' : 'mic'}
                label={muted ? 'Unmute' : 'Mute'}
                color={muted ? 'black' : 'white'}
                className={clsx(ROUND, muted ? 'bg-white' : 'bg-black/60')}
                onPress={broadcast.toggleMuted}
              />
              {/* Red is kept for the help button beside it. */}
              <Button
                title="Stop"
                icon="stop"
                size="bar"
                className="flex-1 self-stretch"
                onPress={broadcast.stop}
              />
            </View>
          </View>
        </View>
      </View>
    </View>
  );
};
