import { QueryState } from '@/components/common/QueryState';
import { AddFile } from '@/components/files/AddFile';
import { FileOutbox } from '@/components/files/FileOutbox';
import { FileRow } from '@/components/files/FileRow';
import { EmptyState, Screen, SettingsGroup } from '@/components/ui';
import { useFiles } from '@/hooks/useFiles';
import type { CourseTabProps } from '@/navigation/types';

export const FilesTab = ({ course }: CourseTabProps) => {
  const files = useFiles(course.id);
  const isTeacher = course.myRole === 'teacher';
  return (
    <Screen onRefresh={files.refetch}>
      {isTeacher && <AddFile courseId={course.id} />}
      <FileOutbox courseId={course.id} />
      <QueryState query={files} inline>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="folder-open-outline"
              title="No files yet"
              message={
                isTeacher
                  ? 'Add a worksheet or a map for everyone: a PDF or a picture of up to 20 MB.'
                  : 'Worksheets and maps from the teacher appear here.'
              }
            />
          ) : (
            <SettingsGroup>
              {items.map(file => (
                <FileRow key={file.id} file={file} removable={isTeacher} />
              ))}
            </SettingsGroup>
          )
        }
      </QueryState>
    </Screen>
  );
};
