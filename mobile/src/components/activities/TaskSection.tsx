import { useWatch } from 'react-hook-form';

import { Banner, Section } from '@/components/ui';
import type { CourseFormControl } from '@/services/courses/courseForm';
import type { Course } from '@outdoor/contract/courses';

import { TaskDesigner } from './TaskDesigner';

interface TaskSectionProps {
  course?: Course;
  control: CourseFormControl;
}

/** The course editor's tasks. It appears as soon as a hunt or a contest is chosen. */
export const TaskSection = ({ course, control }: TaskSectionProps) => {
  const chosen = useWatch({ control, name: 'activityType' });
  if (chosen === 'free' || course?.status === 'ended') return null;
  return (
    <Section title="Tasks">
      {course?.activityType === chosen ? (
        <TaskDesigner course={course} />
      ) : (
        <Banner message="Save the course, then add its tasks here." />
      )}
    </Section>
  );
};
