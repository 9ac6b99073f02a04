import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormError } from '@/components/common/FormError';
import { Button, FormField } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { queuedComments } from '@/services/feed/reactions';
import { newCommentSchema, type Post } from '@outdoor/contract/feed';

export const CommentComposer = ({ post }: { post: Post }) => {
  const form = useForm({ resolver: zodResolver(newCommentSchema), defaultValues: { text: '' } });
  const { submit, busy } = useSubmit(form, async ({ text }) => {
    await queuedComments.add({ courseId: post.courseId, postId: post.id, text });
    form.reset();
  });
  useLeaveGuard(form.formState.isDirty);

  return (
    <View className="gap-3">
      <FormField control={form.control} name="text" label="Add a comment" onSubmit={submit} />
      <FormError control={form.control} />
      <Button
        title="Send"
        label="Send comment"
        icon="send"
        size="small"
        variant="solid"
        busy={busy}
        onPress={submit}
        className="self-start"
      />
    </View>
  );
};
