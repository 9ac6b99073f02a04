import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { pickDocument } from '@/services/documents/pick';
import { queueCourseFile } from '@/services/feed/files';
import { PDF_MIME } from '@outdoor/contract/files';

export const AddFile = ({ courseId }: { courseId: string }) => {
  const add = useAction(async () => {
    const file = await pickDocument([PDF_MIME, 'image/*']);
    if (file) await queueCourseFile(courseId, file);
  });

  return <Button title="Add a file" icon="add" onPress={add.run} />;
};
