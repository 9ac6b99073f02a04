import { CodePanel } from '@/components/common/CodePanel';
import { SwitchRow } from '@/components/ui';
import { APP_NAME } from '@/config/app';
import { useAction } from '@/hooks/useAction';
import { replaceJoinCode, updateCourse } from '@/services/courses/actions';
import type { Course } from '@outdoor/contract/courses';

export const JoinCodePanel = ({ course }: { course: Course }) => {
  const { id, title, joinCode, joiningOpen } = course;
  const setOpen = useAction((open: boolean) => updateCourse(id, { joiningOpen: open }));
  return (
    <>
      {!!joinCode && (
        <CodePanel
          name="join code"
          code={joinCode}
          invitation={`Join “${title}” in ${APP_NAME} with the code ${joinCode}.`}
          replace={() => replaceJoinCode(id)}
        />
      )}
      <SwitchRow
        label="Open for joining"
        description={joiningOpen ? 'Any pupil with the code can join' : 'The code lets nobody in'}
        value={joiningOpen}
        disabled={setOpen.busy}
        onChange={setOpen.run}
      />
    </>
  );
};
