import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, ProgressBar, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { isRefusal, messageOf } from '@/services/api/errors';
import { pickDocument } from '@/services/documents/pick';
import { uploadCourseFile, type FileUpload } from '@/services/feed/files';
import { newId } from '@/utils/newId';
import { PDF_MIME } from '@outdoor/contract/files';

export const AddFile = ({ courseId }: { courseId: string }) => {
  const [progress, setProgress] = useState(0);
  const { mutate, error, variables, isPending } = useMutation({
    mutationFn: (sending: FileUpload) => uploadCourseFile(sending, setProgress),
  });
  const choose = useAction(async () => {
    const file = await pickDocument([PDF_MIME, 'image/*']);
    if (file) mutate({ id: newId(), courseId, file });
  });

  return (
    <View className="gap-3">
      <Button title="Add a file" icon="add" busy={isPending} onPress={choose.run} />
      {isPending && (
        <View className="gap-2">
          <Text variant="small" color="muted" numberOfLines={1}>
            Uploading {variables.file.name}
          </Text>
          <ProgressBar value={progress} label="Upload" />
        </View>
      )}
      {error && (
        <Banner
          tone="danger"
          title={`${variables.file.name} was not added`}
          message={messageOf(error)}
          action={
            isRefusal(error) ? undefined : { title: 'Retry', onPress: () => mutate(variables) }
          }
        />
      )}
    </View>
  );
};
