import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { serverUrlOf } from '@/store/sessionStore';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { formatDuration } from '@/utils/format';
import { degreesAt, type LiveSession } from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import { unlessFailed, type PlaybackStatus } from './playback';
import { StageMessage } from './StageMessage';
import { StreamVideo } from './StreamVideo';
import { Upright } from './Upright';

interface ReplayProps {
  session: LiveSession;
  /** Where to play from at once. With none, it waits for a tap. */
  fromMs?: number;
  fullScreen: boolean;
  onToggleFullScreen: (positionMs: number) => void;
}

/** The controls are our own, because a player's would turn with its picture. */
export const Replay = ({ session, fromMs, fullScreen, onToggleFullScreen }: ReplayProps) => {
  const { white, edge } = useColors();
  const [status, setStatus] = useState<PlaybackStatus>('waiting');
  const [paused, setPaused] = useState(fromMs === undefined);
  const [positionMs, setPositionMs] = useState(fromMs ?? 0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const [seek, setSeek] = useState(fromMs ? { toMs: fromMs } : undefined);

  const moveTo = (toMs: number): void => {
    setSeek({ toMs });
    setPositionMs(toMs);
    setDraggedMs(null);
    if (status === 'finished' || status === 'failed') setStatus('waiting');
  };
  const follow = (next: PlaybackStatus): void => {
    if (next === 'finished' || next === 'blocked') setPaused(true);
    setStatus(unlessFailed(next));
  };
  const toggle = (): void => {
    if (status === 'finished') moveTo(0);
    setPaused(!paused);
  };

  if (status === 'failed') {
    return (
      <StageMessage icon="cloud-offline-outline" title="The replay could not be loaded">
        <Button title="Retry" size="small" onPress={() => moveTo(positionMs)} />
      </StageMessage>
    );
  }
  return (
    <View className="flex-1 bg-black">
      <View className="flex-1">
        <Upright degrees={degreesAt(session.turns, positionMs)}>
          <StreamVideo
            url={serverUrlOf(session.playbackUrl)}
            live={null}
            paused={paused}
            seek={seek}
            onStatus={follow}
            onPosition={setPositionMs}
          />
        </Upright>
        {status === 'waiting' && !paused && <StageMessage title="Loading…" />}
      </View>
      <View className="flex-row items-center gap-1 px-1">
        <IconButton
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Play' : 'Pause'}
          color="white"
          onPress={toggle}
        />
        <Slider
          aria-label="Position in the replay"
          aria-valuemin={0}
          aria-valuemax={Math.round(session.durationMs / SECOND)}
          aria-valuenow={Math.round(positionMs / SECOND)}
          style={{ flex: 1, height: 44 }}
          maximumValue={session.durationMs}
          value={draggedMs ?? positionMs}
          tapToSeek
          onSlidingStart={setDraggedMs}
          onSlidingComplete={moveTo}
          thumbTintColor={white}
          minimumTrackTintColor={white}
          maximumTrackTintColor={edge}
        />
        <Text
          variant="caption"
          color="white"
          className="pl-2"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(positionMs)} / {formatDuration(session.durationMs)}
        </Text>
        <IconButton
          icon={fullScreen ? 'contract' : 'expand'}
          label={fullScreen ? 'Leave full screen' : 'Full screen'}
          color="white"
          onPress={() => onToggleFullScreen(positionMs)}
        />
      </View>
    </View>
  );
};
