import { SettingsGroup, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useStreams } from '@/hooks/useLive';
import { call } from '@/services/api/client';
import { storePupilsMayStream } from '@/services/live/cache';
import { liveApi } from '@outdoor/contract/live';

/** For teachers. It takes effect at once. */
export const PupilStreamingSwitch = ({ courseId }: { courseId: string }) => {
  const { data } = useStreams(courseId);
  const change = useAction(async (pupilsMayStream: boolean) => {
    await call(liveApi.configure, { params: { id: courseId }, body: { pupilsMayStream } });
    storePupilsMayStream(courseId, pupilsMayStream);
  });
  if (!data) return null;

  return (
    <SettingsGroup title="Live streaming">
      <SwitchRow
        icon="radio"
        label="Pupils can go live"
        description="Switching this off also stops their streams."
        value={data.pupilsMayStream}
        disabled={change.busy}
        onChange={change.run}
      />
    </SettingsGroup>
  );
};
