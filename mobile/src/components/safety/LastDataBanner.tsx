import { Banner } from '@/components/ui';
import type { Outing } from '@/hooks/usePeople';
import { messageOf } from '@/services/api/errors';
import { useConnectionStore } from '@/store/connectionStore';
import { formatTime } from '@/utils/format';

/** Says so when it is this device that is out of touch, since that greys every marker. */
export const LastDataBanner = ({ outing, className }: { outing: Outing; className?: string }) => {
  const offline = useConnectionStore(state => state.offline);
  const { data, dataUpdatedAt, error, refetch, isFetching } = outing.positions;
  if (outing.status === 'ended') return null;
  if (!data && error) {
    return (
      <Banner
        tone="warning"
        title="Positions could not be loaded"
        message={messageOf(error)}
        action={{ title: 'Retry', onPress: refetch, busy: isFetching }}
        className={className}
      />
    );
  }
  if (!data || !offline) return null;
  return (
    <Banner
      tone="neutral"
      icon="time"
      message={`As of ${formatTime(dataUpdatedAt)}. Others may have signal while you have none.`}
      className={className}
    />
  );
};
