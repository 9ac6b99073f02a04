import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Pill, Text } from '@/components/ui';
import type { Comment } from '@outdoor/contract/feed';

import { Age } from './Age';

interface CommentRowProps {
  /** With no time, it is one that waits to be sent. */
  comment: Pick<Comment, 'authorName' | 'authorAvatarUrl' | 'text'> &
    Partial<Pick<Comment, 'createdAt' | 'hidden'>>;
  action?: ReactNode;
}

export const CommentRow = ({ comment, action }: CommentRowProps) => (
  <View testID="comment" className="flex-row gap-3">
    <Avatar name={comment.authorName} avatarUrl={comment.authorAvatarUrl} size={32} />
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" bold className="shrink">
          {comment.authorName}
        </Text>
        {comment.createdAt ? (
          <Text variant="caption" color="muted">
            <Age at={comment.createdAt} />
          </Text>
        ) : (
          <Pill label="Waiting" tone="warning" icon="time-outline" />
        )}
        {comment.hidden && <Pill label="Hidden" tone="warning" icon="eye-off" />}
      </View>
      <Text selectable color={comment.hidden ? 'muted' : 'ink'}>
        {comment.text}
      </Text>
    </View>
    {action}
  </View>
);
