import { useNavigation } from '@react-navigation/native';

import { Section } from '@/components/ui';
import { primeCourse } from '@/services/courses/cache';
import type { Course } from '@outdoor/contract/courses';

import { CourseCard } from './CourseCard';

/** `order` 1 puts the earliest first. */
const SECTIONS = [
  { status: 'active', title: 'Out now', order: 1 },
  { status: 'draft', title: 'Planned', order: 1 },
  { status: 'ended', title: 'Past', order: -1 },
];

export const CourseList = ({ courses }: { courses: Course[] }) => {
  const navigation = useNavigation();
  const open = (course: Course): void => {
    primeCourse(course);
    navigation.navigate('CourseDetail', { courseId: course.id });
  };
  return SECTIONS.map(({ status, title, order }) => {
    const listed = courses
      .filter(course => course.status === status)
      .sort((a, b) => order * (Date.parse(a.startAt) - Date.parse(b.startAt)));
    return (
      listed.length > 0 && (
        <Section key={status} title={title}>
          {listed.map(course => (
            <CourseCard key={course.id} course={course} onPress={() => open(course)} />
          ))}
        </Section>
      )
    );
  });
};
