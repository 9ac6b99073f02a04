import { NoAccess } from '@/components/common/NoAccess';
import { CourseEditor } from '@/components/courses/CourseEditor';
import { TeacherOnly } from '@/components/courses/TeacherOnly';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/types';

export const CourseEditorScreen = ({ route }: ScreenProps<'CourseEditor'>) => {
  const isTeacher = useUser().role === 'teacher';
  const courseId = route.params?.courseId;
  if (!courseId) return isTeacher ? <CourseEditor /> : <NoAccess />;
  return (
    <TeacherOnly courseId={courseId}>{course => <CourseEditor course={course} />}</TeacherOnly>
  );
};
