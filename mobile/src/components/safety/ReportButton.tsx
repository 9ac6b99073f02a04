import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { saveCsvFile } from '@/services/documents/files';
import { safetyApi } from '@outdoor/contract/safety';

export const ReportButton = ({ courseId }: { courseId: string }) => {
  const save = useAction(async () => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const request = { params: { id: courseId }, query: { timeZone } };
    const { fileName, csv } = await call(safetyApi.report, request);
    await saveCsvFile(fileName, csv);
  });
  return (
    <Button
      title="Save report"
      icon="download-outline"
      variant="outline"
      size="small"
      busy={save.busy}
      onPress={save.run}
    />
  );
};
