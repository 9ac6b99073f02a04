import { useIsFocused, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useUser } from '@/hooks/useUser';
import { useOverlayStore } from '@/store/overlayStore';
import { HELP_CLEARANCE } from '@/theme/tokens';
import type { LiveSession } from '@outdoor/contract/live';

import { LiveBadge, StageBadge, ViewerBadge } from './Badges';
import { LivePlayer } from './LivePlayer';
import { Replay } from './Replay';
import { StageMessage } from './StageMessage';
import { WatchDetails } from './WatchDetails';

interface WatchProps {
  session: LiveSession;
  /** Set when a post's replay was opened to fill the screen. */
  fromMs?: number;
  onTrouble: () => void;
}

export const Watch = ({ session, fromMs, onTrouble }: WatchProps) => {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isTeacher = useUser().role === 'teacher';
  const helpButtonShown = useOverlayStore(overlays => overlays.helpButtonShown);
  const [replayFromMs, setReplayFromMs] = useState(fromMs);
  const [fullScreen, setFullScreen] = useFullScreen(fromMs !== undefined);
  const hasReplay =
    session.status === 'ended' && session.durationMs > 0 && (isTeacher || !session.hidden);
  const replaying = hasReplay && replayFromMs !== undefined;

  const toggleFullScreen = (): void =>
    fromMs !== undefined && navigation.canGoBack()
      ? navigation.goBack()
      : setFullScreen(!fullScreen);

  const ended = (
    <StageMessage icon="flag" title="This stream has ended">
      {hasReplay && (
        <Button title="Watch the replay" icon="play" onPress={() => setReplayFromMs(0)} />
      )}
    </StageMessage>
  );
  const clearance = replaying && helpButtonShown ? HELP_CLEARANCE : 0;

  return (
    <View className="flex-1 bg-page lg:flex-row">
      <View
        className={clsx('bg-black', fullScreen ? 'flex-1' : 'h-[48%] lg:h-auto lg:flex-1')}
        style={fullScreen && { paddingTop: insets.top, paddingBottom: insets.bottom + clearance }}
      >
        {focused && replaying && (
          <Replay
            session={session}
            fromMs={replayFromMs}
            fullScreen={fullScreen}
            onToggleFullScreen={toggleFullScreen}
          />
        )}
        {focused && !replaying && (
          <View className="flex-1">
            <LivePlayer session={session} onTrouble={onTrouble} ended={ended} />
            <View className="absolute inset-x-3 top-2 flex-row flex-wrap items-center gap-2">
              {session.status === 'live' && (
                <>
                  <LiveBadge />
                  <ViewerBadge count={session.viewerCount} />
                  {session.muted && (
                    <StageBadge icon="mic-off" text="Muted" label="Muted by the host" />
                  )}
                </>
              )}
              <IconButton
                icon={fullScreen ? 'contract' : 'expand'}
                label={fullScreen ? 'Leave full screen' : 'Full screen'}
                color="white"
                className="ml-auto bg-black/60"
                onPress={toggleFullScreen}
              />
            </View>
          </View>
        )}
      </View>
      {/* Hidden and not removed, so that a half-written comment is kept. */}
      <View className={fullScreen ? 'hidden' : 'shrink grow basis-0 lg:grow-0 lg:basis-[400px]'}>
        <WatchDetails session={session} />
      </View>
    </View>
  );
};
