import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet, Text } from '@/components/ui';
import { useUnresolvedHelp } from '@/hooks/useHelpRequests';
import { useOutingNotice } from '@/hooks/useOutingNotice';
import { useOwnHelp } from '@/hooks/useOwnHelp';
import { useScreenInFront } from '@/hooks/useScreenInFront';
import { useUser } from '@/hooks/useUser';
import { navigationRef } from '@/navigation/navigationRef';
import { useBannerStore } from '@/services/notifications/banners';
import { openDestination } from '@/services/notifications/open';
import type { HelpRequest } from '@outdoor/contract/help';

import { UrgentNotice } from './NoticeBanner';
import { OwnHelpStatus } from './OwnHelpStatus';
import { PhoneReadiness } from './PhoneReadiness';
import { Strip } from './Strip';

const summaryOf = (request: HelpRequest, others: number, userId: string): string => {
  const { displayName, status, ackBy, ackByName } = request;
  const helper = ackBy === userId ? 'You are' : `${ackByName ?? 'A teacher'} is`;
  const first =
    status === 'open' ? `${displayName} needs help` : `${helper} going to ${displayName}`;
  return others > 0 ? `${first} · ${others} more` : first;
};

/** What stays above every screen. While any of it shows, it takes the status bar's inset. */
export const OutingStrips = ({ children }: { children: ReactNode }) => {
  const user = useUser();
  const calls = useUnresolvedHelp().filter(({ userId }) => userId !== user.id);
  const [first, ...rest] = useScreenInFront() === 'HelpPanel' ? [] : calls;
  const ownHelp = useOwnHelp();
  const notice = useOutingNotice();
  const urgent = useBannerStore(state => state.banners.find(one => one.priority !== 'normal'));
  const [explaining, setExplaining] = useState(false);
  // This sheet belongs to no screen, and would stay over the panel that the alarm opens.
  useEffect(() => navigationRef.addListener('state', () => setExplaining(false)), []);

  const insets = useSafeAreaInsets();
  const shown = !!first || !!notice || !!urgent || ownHelp.length > 0;
  const remaining = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);

  return (
    <>
      {shown && (
        <View className="bg-card" style={{ paddingTop: insets.top }}>
          {notice && (
            <Strip
              tone={notice.tone}
              icon={notice.icon}
              text={notice.text}
              onPress={() => setExplaining(true)}
            />
          )}
          {first && (
            <Strip
              tone={first.status === 'open' ? 'danger' : 'warning'}
              icon={first.status === 'open' ? 'hand-left' : 'walk'}
              text={summaryOf(first, rest.length, user.id)}
              onPress={() =>
                openDestination({
                  name: 'HelpPanel',
                  params: { courseId: first.courseId, requestId: first.id },
                })
              }
            />
          )}
          {ownHelp.map(({ courseId, help }) => (
            <OwnHelpStatus
              key={courseId}
              courseId={courseId}
              help={help}
              named={ownHelp.length > 1}
            />
          ))}
          {urgent && <UrgentNotice banner={urgent} />}
        </View>
      )}
      <Sheet
        visible={explaining}
        title="Your phone on the outing"
        onClose={() => setExplaining(false)}
      >
        {notice && <Text>{notice.detail}</Text>}
        <PhoneReadiness />
      </Sheet>
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
};
