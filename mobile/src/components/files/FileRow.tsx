import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { confirm, IconButton, SettingsRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { removeFile } from '@/services/feed/cache';
import { formatDate } from '@/utils/format';
import { filesApi, PDF_MIME, type CourseFile } from '@outdoor/contract/files';
import { MEGABYTE } from '@outdoor/contract/media';

const formatSize = (bytes: number): string =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;

interface FileRowProps {
  file: CourseFile;
  removable: boolean;
}

export const FileRow = ({ file, removable }: FileRowProps) => {
  const navigation = useNavigation();
  const { id, courseId, name } = file;
  const isPdf = file.mime === PDF_MIME;
  const remove = useAction(async () => {
    const question = { title: 'Remove this file?', message: name, action: 'Remove' };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await call(filesApi.remove, { params: { id } });
    removeFile(courseId, id);
  });

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <SettingsRow
          label={name}
          description={`${isPdf ? 'PDF' : 'Picture'} · ${formatSize(file.sizeBytes)} · ${formatDate(file.createdAt)}`}
          icon={isPdf ? 'document-text' : 'image'}
          trailing={removable ? false : undefined}
          onPress={() => navigation.navigate('FileViewer', { courseId, fileId: id })}
        />
      </View>
      {removable && (
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          color="danger"
          disabled={remove.busy}
          onPress={remove.run}
        />
      )}
    </View>
  );
};
