import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';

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

interface CourseListProps {
  courses: Course[];
  /** Two cards to a row from tablet width up. */
  paired: boolean;
}

export const CourseList = ({ courses, paired }: CourseListProps) => {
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
          <View className="-m-1 flex-row flex-wrap">
            {listed.map(course => (
              <View key={course.id} className={clsx('w-full p-1', paired && 'md:w-1/2')}>
                <CourseCard course={course} onPress={() => open(course)} />
              </View>
            ))}
          </View>
        </Section>
      )
    );
  });
};
