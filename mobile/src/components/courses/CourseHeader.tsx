import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Header } from '@/components/common/Header';
import { IconButton, Sheet, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/utils/format';
import type { Course } from '@outdoor/contract/courses';

import { CourseDetails } from './CourseDetails';
import { STATUSES } from './labels';
import { OutingButton } from './OutingButton';

export const CourseHeader = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const [showingAbout, setShowingAbout] = useState(false);
  const { id: courseId, status } = course;
  const { label, tone } = STATUSES[status];
  const when =
    status === 'active' ? `until ${formatTime(course.endAt)}` : formatDate(course.startAt);

  const actions =
    course.myRole === 'teacher' ? (
      <>
        <IconButton
          icon="create-outline"
          label="Edit course"
          onPress={() => navigation.navigate('CourseEditor', { courseId })}
        />
        <OutingButton
          compact
          course={course}
          onStarted={() => navigation.navigate('CourseDetail', { courseId, screen: 'Map' })}
        />
      </>
    ) : (
      <IconButton
        icon="information-circle-outline"
        label="About this course"
        onPress={() => setShowingAbout(true)}
      />
    );

  return (
    <>
      <Header
        title={course.title}
        onBack={navigation.goBack}
        right={actions}
        subtitle={
          <>
            <Text variant="small" bold color={tone === 'neutral' ? 'muted' : tone}>
              {label}
            </Text>
            {` · ${when}`}
          </>
        }
      />
      <Sheet visible={showingAbout} title={course.title} onClose={() => setShowingAbout(false)}>
        {!!course.description && <Text selectable>{course.description}</Text>}
        <CourseDetails course={course} />
      </Sheet>
    </>
  );
};
