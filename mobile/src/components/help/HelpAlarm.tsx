import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/common/Avatar';
import { Banner, Button, Text } from '@/components/ui';
import { KEYBOARD_STOP } from '@/components/ui/keyboardStop';
import { silenceAlerts } from '@/hooks/useAlarm';
import { useCourse } from '@/hooks/useCourses';
import { useServerNow } from '@/hooks/useServerNow';
import { useWayTo } from '@/hooks/useWayTo';
import { messageOf } from '@/services/api/errors';
import { acknowledgeRequest } from '@/services/help/actions';
import { useMicrophoneStore } from '@/services/notifications/microphone';
import { openDestination } from '@/services/notifications/open';
import { ringAlarm } from '@/services/notifications/sounds';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatAge, formatTime } from '@/utils/format';
import type { HelpRequest } from '@outdoor/contract/help';
import { ageMs, STALE_AFTER_MS } from '@outdoor/contract/signal';

interface HelpAlarmProps {
  request: HelpRequest;
  /** The others that are ringing, oldest first. */
  waiting: HelpRequest[];
}

/** Covers whatever is open, and unmounts none of it. */
export const HelpAlarm = ({ request, waiting }: HelpAlarmProps) => {
  const { id, courseId, displayName, avatarUrl, pressedAt, fixAt } = request;
  const { top, bottom } = useSafeAreaInsets();
  const now = useServerNow();
  const course = useCourse(courseId).data;
  const way = useWayTo(request);
  const headline = `${displayName} needs help`;

  const openPanel = (): void =>
    openDestination({ name: 'HelpPanel', params: { courseId, requestId: id } });
  const acknowledge = useMutation({
    mutationFn: () => acknowledgeRequest(id),
    // Leaving the screen would end a live stream.
    onSuccess: () => useMicrophoneStore.getState().holds === 0 && openPanel(),
  });

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(headline);
    return ringAlarm();
  }, [headline]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={headline}
      className="absolute inset-0 bg-danger-fill"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView tabIndex={KEYBOARD_STOP} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="w-full max-w-content grow items-center justify-center gap-3 self-center px-6 py-4">
          <Text
            variant="overline"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            color="white"
            className="w-full text-center"
          >
            {request.late ? 'After the end of ' : ''}
            {course?.title ?? 'Call for help'}
          </Text>
          <View className="my-2 rounded-full bg-white/20 p-4">
            <View className="rounded-full bg-white p-1">
              <Avatar name={displayName} avatarUrl={avatarUrl} size={120} />
            </View>
          </View>
          <Text variant="display" color="white" role="heading" className="w-full text-center">
            {headline}
          </Text>
          <Text
            variant="title"
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            color="white"
            bold={false}
            className="w-full text-center"
          >
            {way}
          </Text>
          {fixAt && ageMs(fixAt, now) >= STALE_AFTER_MS && (
            <Text color="white" bold className="w-full text-center">
              Position from {formatAge(fixAt, now)}
            </Text>
          )}
          <Text color="white" className="w-full text-center">
            Pressed at {formatTime(pressedAt)}, {formatAge(pressedAt, now)}
          </Text>
          {waiting.length > 0 && (
            <Text color="white" bold className="w-full text-center">
              Also calling: {waiting.map(other => other.displayName).join(', ')}
            </Text>
          )}
        </View>
      </ScrollView>
      <View className="w-full max-w-[480px] gap-3 self-center px-6 pb-6 pt-2 md:pb-16">
        {acknowledge.error && (
          <Banner tone="danger" title="Not acknowledged" message={messageOf(acknowledge.error)} />
        )}
        <Button
          title="Acknowledge"
          hint="Tells the caller and the other teachers that you are on your way"
          icon="walk"
          variant="dangerOutline"
          size="large"
          busy={acknowledge.isPending}
          onPress={acknowledge.mutate}
        />
        <Pressable
          role="button"
          onPress={() => {
            silenceAlerts([request, ...waiting]);
            openPanel();
          }}
          className="min-h-[52px] items-center justify-center rounded-xl border-[1.5px] border-white px-4 active:opacity-70"
        >
          <Text color="white" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            See on the map first
          </Text>
        </Pressable>
      </View>
    </View>
  );
};
