import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { DraftForm } from '@/components/feed/DraftForm';
import { Button, EmptyState, ProgressBar, Screen } from '@/components/ui';
import { useCourse } from '@/hooks/useCourses';
import { useOutbox } from '@/hooks/useOutbox';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/types';
import { captureMessageOf, submitDraft, usePreparingStore } from '@/services/feed/capture';
import { locateDraft } from '@/services/feed/draftPlace';
import { draftKey, draftOf, openDraft, useDraftStore } from '@/services/feed/drafts';
import { useConnectionStore } from '@/store/connectionStore';
import { toast } from '@/store/overlayStore';

export const CaptureScreen = ({ route }: ScreenProps<'Capture'>) => {
  const { courseId, taskId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const user = useUser();
  const course = useCourse(courseId);
  const slot = useMemo(() => ({ userId: user.id, courseId, taskId }), [user.id, courseId, taskId]);
  const key = draftKey(slot);
  const draft = useDraftStore(drafts => drafts[key]);
  const preparing = usePreparingStore(progress => progress[key]);
  const offline = useConnectionStore(state => state.offline);
  const [problem, setProblem] = useState<string | null>(null);
  const [queuedId, setQueuedId] = useState<string>();
  const queued = useOutbox(courseId).find(item => item.id === queuedId);
  const mayPost = user.role !== 'parent';

  useEffect(() => {
    if (!mayPost) return;
    void openDraft(key).then(async () => {
      // A draft that has its photo keeps the place where that was taken.
      if (!draftOf(key).media) await locateDraft(slot);
    });
  }, [key, slot, mayPost]);

  const post = (): void => {
    const postId = draft?.media?.postId;
    setProblem(null);
    submitDraft(slot).then(
      () => setQueuedId(postId),
      (error: unknown) => {
        const message = captureMessageOf(error);
        if (navigation.isFocused()) setProblem(message);
        else toast(message, 'danger');
      }
    );
  };

  const leave = (): void => {
    if (taskId && navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('CourseDetail', { courseId, screen: 'Feed' }));
  };

  // Sent, or held up: either way the Feed shows it from here on.
  const isSettled = !!queuedId && (!queued || !!queued.message || offline);
  const leaveOnce = useEffectEvent(leave);
  useEffect(() => {
    if (isSettled && isFocused) leaveOnce();
  }, [isSettled, isFocused]);

  if (!mayPost) {
    return <EmptyState icon="eye-outline" title="Only pupils and teachers post" />;
  }
  if (preparing !== undefined || queuedId) {
    const step = queuedId ? 'Uploading' : 'Preparing';
    const progress = queuedId ? (queued?.progress ?? 1) : (preparing ?? 0);
    return (
      <Screen>
        <EmptyState
          icon="cloud-upload-outline"
          title={`${step}, ${Math.round(progress * 100)}%`}
          message="You need not wait here. Keep the app open, and it is sent by itself."
        />
        <View className="gap-4 px-4">
          <ProgressBar value={progress} label={step} />
          <Button title="Go back" variant="outline" onPress={leave} />
        </View>
      </Screen>
    );
  }
  return (
    <QueryState query={course}>
      {() => draft && <DraftForm slot={slot} draft={draft} problem={problem} onPost={post} />}
    </QueryState>
  );
};
