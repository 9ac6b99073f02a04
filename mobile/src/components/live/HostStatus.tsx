import { View } from 'react-native';

import { Banner } from '@/components/ui';
import { useServerNow } from '@/hooks/useServerNow';
import type { LinkQuality } from '@/services/live/transmission';
import { formatDuration } from '@/utils/format';
import { LIVE_LIMITS, type LiveSession } from '@outdoor/contract/live';
import { MINUTE } from '@outdoor/contract/time';

import { LiveBadge, StageBadge, ViewerBadge } from './Badges';

const WARNING_MS = 5 * MINUTE;

const LINKS = {
  good: { text: 'Good signal', icon: 'cellular', ground: 'bg-success-fill', notice: null },
  weak: { text: 'Weak signal', icon: 'cellular-outline', ground: 'bg-warning-fill', notice: null },
  sound_only: {
    text: 'Sound only',
    icon: 'volume-high',
    ground: 'bg-warning-fill',
    notice: 'The signal is too weak for a picture. It returns by itself when the signal improves.',
  },
  lost: {
    text: 'Reconnecting',
    icon: 'cloud-offline',
    ground: 'bg-offline-fill',
    notice: 'No connection. The stream ends unless it returns within 30 seconds.',
  },
} as const;

interface HostStatusProps {
  session: LiveSession;
  link: LinkQuality;
  muted: boolean;
}

export const HostStatus = ({ session, link, muted }: HostStatusProps) => {
  const elapsedMs = useServerNow() - Date.parse(session.startedAt);
  const leftMs = LIVE_LIMITS.streamMs - elapsedMs;
  const { text, icon, ground, notice } = LINKS[link];
  const elapsed = formatDuration(elapsedMs);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {session.status === 'live' ? <LiveBadge /> : <StageBadge text="Starting…" />}
        <StageBadge text={elapsed} label={`Running for ${elapsed}`} />
        <ViewerBadge count={session.viewerCount} />
        {muted && <StageBadge icon="mic-off" text="Muted" />}

        <StageBadge text={text} icon={icon} ground={ground} label={`Connection: ${text}`} />
      </View>
      {notice && <Banner tone="warning" message={notice} />}
      {leftMs <= WARNING_MS && (
        <Banner
          tone="warning"
          icon="time"
          message={`A stream lasts up to 60 minutes. This one ends in ${formatDuration(leftMs)}.`}
        />
      )}
    </View>
  );
};
