import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { call } from '@/services/api/client';
import { serverUrlOf } from '@/store/sessionStore';
import { degreesAt, liveApi, type LiveSession } from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import { unlessFailed, type PlaybackStatus } from './playback';
import { StageMessage } from './StageMessage';
import { StreamVideo } from './StreamVideo';
import { Upright } from './Upright';

const RETRY_MS = 2 * SECOND;

interface LivePlayerProps {
  session: LiveSession;
  /** Playback broke, which may mean that the stream has ended or access has gone. */
  onTrouble: () => void;
  /** Shown once the stream is over. */
  ended: ReactNode;
}

export const LivePlayer = ({ session, onTrouble, ended }: LivePlayerProps) => {
  const { id, hostName, hostState, turns } = session;
  const [status, setStatus] = useState<PlaybackStatus>('waiting');
  const [hasPlayed, setHasPlayed] = useState(false);
  const [blocked, setBlocked] = useState(false);
  const [positionMs, setPositionMs] = useState(Infinity);
  const [attempt, setAttempt] = useState(0);
  const reportTrouble = useEffectEvent(onTrouble);

  // A goodbye is still on its way to the screen when the host stops. A teacher's stop cuts it off.
  const playsOut = session.endReason === 'stopped' && status === 'playing' && !blocked;
  const isOver = session.status !== 'live' && !playsOut;

  useEffect(() => () => void call(liveApi.leave, { params: { id } }).catch(() => undefined), [id]);

  useEffect(() => {
    if (status !== 'failed' || isOver) return;
    reportTrouble();
    const timer = setTimeout(() => {
      setStatus('waiting');
      setAttempt(count => count + 1);
    }, RETRY_MS);
    return () => clearTimeout(timer);
  }, [status, isOver]);

  const follow = (next: PlaybackStatus): void => {
    if (next === 'blocked') return setBlocked(true);
    if (next === 'playing') setHasPlayed(true);
    setStatus(unlessFailed(next));
  };

  const coverOf = (): ReactNode => {
    if (blocked) {
      return (
        <StageMessage icon="radio" title={`${hostName} is live`}>
          <Button title="Watch with sound" icon="play" onPress={() => setBlocked(false)} />
        </StageMessage>
      );
    }
    if (hostState === 'paused') {
      const message = `${hostName} has left the camera for a moment.`;
      return <StageMessage icon="pause-circle" title="Paused" message={message} />;
    }
    if (status !== 'playing') {
      return <StageMessage title={hasPlayed ? 'Reconnecting…' : 'Connecting…'} />;
    }
    if (hostState !== 'sound_only') return null;
    const message = 'The signal there is weak. The picture returns when it improves.';
    return <StageMessage icon="volume-high" title="Sound only" message={message} />;
  };

  if (isOver) return ended;
  return (
    <View className="flex-1">
      <Upright degrees={degreesAt(turns, positionMs)}>
        <StreamVideo
          key={attempt}
          url={serverUrlOf(session.playbackUrl)}
          live={{ startedAt: Date.parse(session.startedAt), holdBackMs: session.holdBackMs }}
          paused={blocked}
          onStatus={follow}
          onPosition={setPositionMs}
        />
      </Upright>
      {coverOf()}
    </View>
  );
};
