import { useNavigation } from '@react-navigation/native';

import { ActivityLink } from '@/components/activities/ActivityLink';
import { Header } from '@/components/common/Header';
import { QueryState } from '@/components/common/QueryState';
import { CourseHeader } from '@/components/courses/CourseHeader';
import { useCourse } from '@/hooks/useCourses';
import { CourseTabs } from '@/navigation/CourseTabs';
import type { ScreenProps } from '@/navigation/types';
import { isRefusal } from '@/services/api/errors';

export const CourseDetailScreen = ({ route }: ScreenProps<'CourseDetail'>) => {
  const navigation = useNavigation();
  const query = useCourse(route.params.courseId);
  return (
    <>
      {query.data && !isRefusal(query.error) ? (
        <>
          <CourseHeader course={query.data} />
          {query.data.activityType !== 'free' && <ActivityLink course={query.data} />}
        </>
      ) : (
        <Header title="Course" onBack={navigation.goBack} />
      )}
      <QueryState query={query}>{course => <CourseTabs course={course} />}</QueryState>
    </>
  );
};
