import { QueryState } from '@/components/common/QueryState';
import { Watch } from '@/components/live/Watch';
import { useLiveSession } from '@/hooks/useLive';
import type { ScreenProps } from '@/navigation/types';

export const WatchLiveScreen = ({ route }: ScreenProps<'WatchLive'>) => {
  const { courseId, sessionId, fromMs } = route.params;
  const query = useLiveSession(courseId, sessionId);
  return (
    <QueryState query={query}>
      {session => (
        <Watch
          key={session.id}
          session={session}
          // In a browser's address it is text.
          fromMs={fromMs === undefined ? undefined : Number(fromMs) || 0}
          onTrouble={query.refetch}
        />
      )}
    </QueryState>
  );
};
