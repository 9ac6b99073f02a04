import { CommonActions, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { QueryState } from '@/components/common/QueryState';
import { RequestDetails } from '@/components/help/RequestDetails';
import { STATUS_LOOKS } from '@/components/help/statusLooks';
import {
  Button,
  Column,
  Columns,
  EmptyState,
  Pill,
  Screen,
  SettingsGroup,
  SettingsRow,
} from '@/components/ui';
import { courseKey } from '@/hooks/useCourses';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { helpRequestsQuery, mergeRequests, refetchRequests } from '@/services/help/requests';
import { useConnectionStore } from '@/store/connectionStore';
import { formatDateTime } from '@/utils/format';
import { byUrgency, helpApi, isUnresolved, type HelpRequest } from '@outdoor/contract/help';

const RequestList = ({ title, requests }: { title: string; requests: HelpRequest[] }) => {
  const navigation = useNavigation();
  if (requests.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {requests.map(({ id, displayName, avatarUrl, pressedAt, status }) => (
        <SettingsRow
          key={id}
          leading={<Avatar name={displayName} avatarUrl={avatarUrl} />}
          label={displayName}
          description={formatDateTime(pressedAt)}
          trailing={<Pill label={STATUS_LOOKS[status].label} tone={STATUS_LOOKS[status].tone} />}
          onPress={() => navigation.dispatch(CommonActions.setParams({ requestId: id }))}
        />
      ))}
    </SettingsGroup>
  );
};

const historyKey = (courseId = '') => [...courseKey(courseId), 'help-history'];

const reload = (courseId?: string): void => {
  refetchRequests();
  void queryClient.invalidateQueries({ queryKey: historyKey(courseId) });
};

/** An alert can arrive before its request, and must open neither an all-clear nor another child. */
const NOT_LOADED = {
  title: 'This call has not loaded',
  message: 'Check your connection. The call may also have been closed.',
};

const NOT_CHECKED = {
  title: 'Cannot check for calls',
  message: 'Find a signal. A call for help may be waiting.',
};

interface UnknownProps {
  words: { title: string; message: string };
  courseId?: string;
  busy: boolean;
}

const Unknown = ({ words, courseId, busy }: UnknownProps) => {
  useEffect(() => reload(courseId), [courseId]);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={words.title}
      message={words.message}
    >
      <Button title="Retry" variant="outline" busy={busy} onPress={() => reload(courseId)} />
    </EmptyState>
  );
};

export const HelpPanelScreen = ({ route }: ScreenProps<'HelpPanel'>) => {
  const { requestId, courseId } = route.params ?? {};
  const navigation = useNavigation();
  const current = useQuery(helpRequestsQuery);
  const offline = useConnectionStore(state => state.offline);
  const history = useQuery({
    queryKey: historyKey(courseId),
    queryFn: courseId ? () => call(helpApi.ofCourse, { params: { id: courseId } }) : skipToken,
    staleTime: 0,
  });

  const closed = history.data?.items.filter(request => !isUnresolved(request)) ?? [];
  const all = mergeRequests(closed, current.data ?? []).sort(byUrgency);
  const shown = all.find(requestId ? ({ id }) => id === requestId : isUnresolved);
  const others = all.filter(request => request !== shown);

  // Acknowledging reorders the list, and must not swap the request under the teacher's thumb.
  const pinId = requestId ? undefined : shown?.id;
  useEffect(() => {
    if (pinId) navigation.dispatch(CommonActions.setParams({ requestId: pinId }));
  }, [navigation, pinId]);

  return (
    <QueryState query={current}>
      {() => (
        <Screen key={shown?.id} wide={others.length > 0} onRefresh={current.refetch}>
          <Columns>
            <Column>
              {shown ? (
                <RequestDetails request={shown} />
              ) : requestId || offline || current.error ? (
                <Unknown
                  words={requestId ? NOT_LOADED : NOT_CHECKED}
                  courseId={courseId}
                  busy={current.isFetching}
                />
              ) : (
                <EmptyState
                  icon="shield-checkmark-outline"
                  tone="success"
                  title="Nobody needs help"
                  message="A call for help shows here as soon as it arrives."
                />
              )}
            </Column>
            {others.length > 0 && (
              <Column side>
                <RequestList title="Also unresolved" requests={others.filter(isUnresolved)} />
                <RequestList title="Earlier" requests={others.filter(one => !isUnresolved(one))} />
              </Column>
            )}
          </Columns>
        </Screen>
      )}
    </QueryState>
  );
};
