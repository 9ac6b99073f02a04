import { Scoreboard } from '@/components/activities/Scoreboard';
import { TaskList } from '@/components/activities/TaskList';
import { QueryState } from '@/components/common/QueryState';
import { Column, Columns, EmptyState, Screen } from '@/components/ui';
import { useCourse } from '@/hooks/useCourses';
import type { ScreenProps } from '@/navigation/types';
import { refreshActivity } from '@/services/activities/cache';

export const ActivityScreen = ({ route }: ScreenProps<'Activity'>) => (
  <QueryState query={useCourse(route.params.courseId)}>
    {course =>
      course.activityType === 'free' ? (
        <EmptyState icon="trail-sign-outline" title="A free activity has no tasks" />
      ) : (
        <Screen wide={course.myRole !== 'parent'} onRefresh={() => refreshActivity(course.id)}>
          {course.myRole === 'parent' ? (
            <Scoreboard course={course} />
          ) : (
            <Columns>
              <Column side>
                <Scoreboard course={course} />
              </Column>
              <Column>
                <TaskList course={course} />
              </Column>
            </Columns>
          )}
        </Screen>
      )
    }
  </QueryState>
);
