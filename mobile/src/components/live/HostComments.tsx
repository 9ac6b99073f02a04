import { useEffect } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useComments } from '@/hooks/useComments';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import type { LiveSession } from '@outdoor/contract/live';

const SHOWN = 4;

/** The newest comments, over the host's preview. */
export const HostComments = ({ session }: { session: LiveSession }) => {
  const { data, hasNextPage, fetchNextPage } = useComments(session.courseId, session.id);

  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [data, hasNextPage, fetchNextPage]);

  return (
    <View aria-live="polite" className="shrink items-start justify-end gap-1.5 overflow-hidden">
      {data
        ?.filter(comment => !comment.hidden)
        .slice(-SHOWN)
        .map(({ id, authorName, text }) => (
          <View key={id} className="max-w-full rounded-xl bg-black/60 px-3 py-1.5">
            <Text
              variant="small"
              color="white"
              numberOfLines={3}
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            >
              <Text variant="small" color="white" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
                {authorName}
              </Text>{' '}
              {text}
            </Text>
          </View>
        ))}
    </View>
  );
};
