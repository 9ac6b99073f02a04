import { StackActions, useNavigation } from '@react-navigation/native';

import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Banner, Button, EmptyState, Screen, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import type { Stage } from '@/services/live/broadcast';
import { formatDuration } from '@/utils/format';
import { LIVE_UNAVAILABLE, type EndReason } from '@outdoor/contract/live';

const ENDINGS: Record<EndReason, string> = {
  stopped: 'Your camera and microphone are off.',
  stopped_by_teacher: 'A teacher stopped it. Your camera and microphone are off.',
  time_limit: 'It reached the limit of 60 minutes.',
  lost_contact: 'You were offline or away from the camera for 30 seconds.',
  capture_failed: 'The camera stopped working.',
};

interface OffAirProps {
  courseId: string;
  stage: Stage;
  onStart: () => void;
}

/** What the host sees before a stream, after it, and when it could not start. */
export const OffAir = ({ courseId, stage, onStart }: OffAirProps) => {
  const navigation = useNavigation();
  const isTeacher = useUser().role === 'teacher';
  const session = stage.name === 'started' ? stage.session : null;
  const reason = session?.endReason ?? 'stopped';

  if (stage.name === 'failed' || session?.status === 'failed') {
    const cause = stage.name === 'failed' ? stage.cause : undefined;
    return (
      <Screen className="justify-center">
        <EmptyState icon="videocam-off" tone="warning" title={LIVE_UNAVAILABLE} message={cause}>
          <Button
            title="Record a video"
            icon="videocam"
            onPress={() => navigation.dispatch(StackActions.replace('Capture', { courseId }))}
          />
          <Button title="Try again" variant="plain" onPress={onStart} />
        </EmptyState>
      </Screen>
    );
  }

  if (session) {
    const toFeed = StackActions.popTo('CourseDetail', { courseId, screen: 'Feed' });
    const hasReplay = session.endedAt !== null && session.durationMs > 0;
    const replay = session.hidden
      ? 'Only teachers can see the replay, until one of them shows it.'
      : `The replay (${formatDuration(session.durationMs)}) is on the Feed.`;
    return (
      <Screen className="justify-center">
        <EmptyState icon="radio" title="Your stream has ended" message={ENDINGS[reason]}>
          {hasReplay && reason !== 'stopped_by_teacher' && <Banner message={replay} />}
          <Button title="Back to the Feed" onPress={() => navigation.dispatch(toFeed)} />
          <Button title="Go Live again" variant="plain" onPress={onStart} />
        </EmptyState>
        {isTeacher && session.clipGapMs !== null && (
          <Text variant="caption" color="muted" className="text-center">
            This camera paused for {session.clipGapMs} ms between clips.
          </Text>
        )}
      </Screen>
    );
  }

  return (
    <Screen className="justify-center">
      {stage.name === 'denied' && <PermissionNotice permission={stage.device} noAlbum />}
      <EmptyState
        icon="radio"
        title="Share this moment live"
        message="Teachers, pupils and parents of this course will see and hear you."
      >
        <Button
          title="Go Live"
          icon="radio"
          size="large"
          busy={stage.name === 'preparing'}
          onPress={onStart}
        />
      </EmptyState>
    </Screen>
  );
};
