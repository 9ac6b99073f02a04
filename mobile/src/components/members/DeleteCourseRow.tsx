import { StackActions } from '@react-navigation/native';

import { confirm, SettingsGroup, SettingsRow, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { navigationRef } from '@/navigation/navigationRef';
import { deleteCourse } from '@/services/courses/actions';
import type { Course } from '@outdoor/contract/courses';

export const DeleteCourseRow = ({ course }: { course: Course }) => {
  const { run } = useAction(async () => {
    const agreed = await confirm({
      title: `Delete “${course.title}”?`,
      message:
        'Its posts, files, announcements and help records are erased for everyone. This cannot be undone.',
      action: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await deleteCourse(course.id);
    // This tab may be gone by now, and its own navigator with it.
    navigationRef.dispatch(StackActions.popTo('Home'));
    toast('Course deleted');
  });
  const running = course.status === 'active';
  return (
    <SettingsGroup title="Owner">
      <SettingsRow
        icon="trash-outline"
        label="Delete course"
        description={
          running ? 'End the outing first' : 'To hand it over instead, tap another teacher'
        }
        destructive
        onPress={running ? undefined : run}
      />
    </SettingsGroup>
  );
};
