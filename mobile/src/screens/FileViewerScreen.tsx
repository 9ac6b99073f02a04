import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { QueryState } from '@/components/common/QueryState';
import { ViewerFrame } from '@/components/files/ViewerFrame';
import { EmptyState } from '@/components/ui';
import { filesQuery } from '@/hooks/useFiles';
import type { ScreenProps } from '@/navigation/types';
import { serverUrlOf } from '@/store/sessionStore';
import { FILE_VIEWER_PATH, type CourseFile } from '@outdoor/contract/files';

const OpenFile = ({ file }: { file: CourseFile }) => {
  const navigation = useNavigation();
  // The address is signed anew from time to time, which must not lose the reader's page.
  const [uri] = useState(() => serverUrlOf(`${FILE_VIEWER_PATH}#${file.url}`));
  useEffect(() => navigation.setOptions({ title: file.name }), [navigation, file.name]);
  return <ViewerFrame uri={uri} title={file.name} />;
};

export const FileViewerScreen = ({ route }: ScreenProps<'FileViewer'>) => {
  const { courseId, fileId } = route.params;
  const files = useQuery({ ...filesQuery(courseId), refetchOnMount: 'always' });
  // A stored list may hold addresses that have expired.
  const data = files.isFetchedAfterMount ? files.data : undefined;
  const { error, isFetching, refetch } = files;
  return (
    <QueryState query={{ data, error, isFetching, refetch }}>
      {items => {
        const file = items.find(({ id }) => id === fileId);
        if (file) return <OpenFile key={file.id} file={file} />;
        return <EmptyState icon="document-outline" tone="neutral" title="This file was removed" />;
      }}
    </QueryState>
  );
};
