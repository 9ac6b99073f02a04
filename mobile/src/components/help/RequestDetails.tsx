import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { OutingMap } from '@/components/map/OutingMap';
import { Card, Icon, Pill, Text, type IconName } from '@/components/ui';
import { useCourse } from '@/hooks/useCourses';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useUser';
import { useWayTo } from '@/hooks/useWayTo';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatAge, formatDistance, formatTime } from '@/utils/format';
import { isUnresolved, type HelpRequest } from '@outdoor/contract/help';

import { RequestActions } from './RequestActions';
import { STATUS_LOOKS } from './statusLooks';

const Fact = ({ icon, text }: { icon: IconName; text: string }) => (
  <View className="flex-row gap-2.5">
    <Icon name={icon} color="muted" />
    <Text variant="small" selectable className="flex-1">
      {text}
    </Text>
  </View>
);

const Way = ({ request }: { request: HelpRequest }) => (
  <Text variant="heading" className="shrink">
    {useWayTo(request)}
  </Text>
);

const positionOf = ({ lat, lng, accuracyM, fixAt }: HelpRequest, now: number): string | null =>
  lat === null || lng === null
    ? null
    : [
        `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
        accuracyM !== null && `within ${formatDistance(accuracyM)}`,
        fixAt && `taken ${formatAge(fixAt, now)}`,
      ]
        .filter(Boolean)
        .join(' · ');

/** Parents and the caller read it; only teachers can act on it. */
export const RequestDetails = ({ request }: { request: HelpRequest }) => {
  const { displayName, status, pressedAt, createdAt, ackAt, resolvedAt, note } = request;
  const user = useUser();
  const now = useServerNow();
  const course = useCourse(request.courseId).data;
  const look = STATUS_LOOKS[status];
  const position = positionOf(request, now);
  const answering = user.role === 'teacher' && isUnresolved(request);
  const answeredBy = request.ackBy === user.id ? 'You' : (request.ackByName ?? 'A teacher');

  return (
    <Card flush>
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={displayName} avatarUrl={request.avatarUrl} size={48} />
          <View className="flex-1">
            <Text variant="title" role="heading" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
              {displayName}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {course?.title}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Pill label={look.label} tone={look.tone} />
          {answering && <Way request={request} />}
        </View>
        {answering && <RequestActions request={request} />}
      </View>
      {course && position && isUnresolved(request) && (
        <View className="h-60 md:h-96">
          <OutingMap course={course} helpRequest={request} />
        </View>
      )}
      <View className="gap-2 border-t border-line p-3.5">
        {position && <Fact icon="location-outline" text={position} />}
        <Fact
          icon="hand-left-outline"
          text={`Pressed at ${formatTime(pressedAt)}, ${formatAge(pressedAt, now)}. Arrived at ${formatTime(createdAt)}${request.late ? ', after the outing’s end' : ''}.`}
        />
        {status === 'open' && <Fact icon="time-outline" text="No teacher has answered yet." />}
        {status !== 'open' && ackAt && (
          <Fact icon="walk-outline" text={`${answeredBy} answered at ${formatTime(ackAt)}.`} />
        )}
        {resolvedAt && (
          <Fact
            icon="checkmark-circle-outline"
            text={`${look.label} at ${formatTime(resolvedAt)}.`}
          />
        )}
        {!!note && <Fact icon="document-text-outline" text={note} />}
      </View>
    </Card>
  );
};
