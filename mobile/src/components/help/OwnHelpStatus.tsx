import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { TINTS } from '@/components/ui/tones';
import { useAction } from '@/hooks/useAction';
import { useServerNow } from '@/hooks/useServerNow';
import { helpSender } from '@/services/help/actions';
import { dial } from '@/services/help/phoneApps';
import { describeOwnHelp, type OwnHelp } from '@/services/help/status';
import { useOutingStore } from '@/services/tracking/outingStore';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

const LOOKS = {
  waiting: { tint: TINTS.warning, icon: 'time' },
  answered: { tint: TINTS.success, icon: 'walk' },
  alone: { tint: TINTS.danger, icon: 'alert-circle' },
} as const;

interface OwnHelpStatusProps {
  courseId: string;
  help: OwnHelp;
  /** With calls in several courses, each names its own. */
  named: boolean;
}

export const OwnHelpStatus = ({ courseId, help, named }: OwnHelpStatusProps) => {
  const status = describeOwnHelp(help, useServerNow());
  const course = useOutingStore(({ outings }) =>
    outings.find(one => one.course.id === courseId)
  )?.course;
  const cancel = useAction(() => helpSender.cancel(courseId, help.request?.id));
  const spoken = status && `${status.title}. ${status.detail}`;

  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  if (!status) return null;
  const { tint, icon } = LOOKS[status.tone];
  const phone = course?.contactPhone || undefined;
  const offerCall = status.tone === 'alone' && (phone || course?.myRole === 'teacher');
  return (
    <View role="alert" className={tint.ground}>
      <View className="w-full max-w-content gap-3 self-center px-4 py-3">
        <View className="flex-row gap-3">
          <Icon name={icon} size={28} color={tint.color} />
          <View className="flex-1 gap-0.5">
            {named && <Text variant="overline">{course?.title}</Text>}
            <Text color={tint.color} bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
              {status.title}
            </Text>
            <Text
              variant="small"
              bold={status.tone === 'alone'}
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            >
              {status.detail}
            </Text>
          </View>
        </View>
        <View
          className={clsx(
            'flex-row justify-end gap-2',
            !status.canCancel && !offerCall && 'hidden'
          )}
        >
          {!!offerCall && (
            <Button
              title={phone ? `Call ${phone}` : 'Open the phone'}
              icon="call"
              variant="danger"
              size="bar"
              className="flex-1"
              onPress={() => dial(phone)}
            />
          )}
          {status.canCancel && (
            <Button
              title="Cancel"
              label="Cancel the call for help"
              variant="outline"
              size="bar"
              busy={cancel.busy}
              onPress={cancel.run}
            />
          )}
        </View>
      </View>
    </View>
  );
};
