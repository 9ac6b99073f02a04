import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { TaskSection } from '@/components/activities/TaskSection';
import { FormError } from '@/components/common/FormError';
import { Button, Card, Column, Columns, Screen, toast } from '@/components/ui';
import { useCourseForm } from '@/hooks/useCourseForm';
import type { Course } from '@outdoor/contract/courses';

import { CourseFields } from './CourseFields';
import { CourseTitle } from './CourseTitle';
import { GroupFields } from './GroupFields';
import { JoinCodePanel } from './JoinCodePanel';
import { OutingButton } from './OutingButton';
import { PlaceFields } from './PlaceFields';
import { PupilAssignment } from './PupilAssignment';

/** With no course, it makes one and goes on as that course's editor. */
export const CourseEditor = ({ course }: { course?: Course }) => {
  const navigation = useNavigation();
  const { control, unsaved, busy, save, release } = useCourseForm(course);

  const onSave = async (): Promise<void> => {
    const saved = await save();
    if (!saved) return;
    toast('Course saved');
    if (!course) navigation.dispatch(CommonActions.setParams({ courseId: saved.id }));
  };
  const openMap = (courseId: string): void => {
    release();
    navigation.dispatch(StackActions.popTo('CourseDetail', { courseId, screen: 'Map' }));
  };

  useLayoutEffect(() => {
    navigation.setOptions({
      title: course ? 'Edit course' : 'New course',
      headerRight: () => (
        <Button title="Save" size="bar" className="mr-2 min-w-20" busy={busy} onPress={onSave} />
      ),
    });
  });

  return (
    <>
      <FormError control={control} className="mx-4 my-2" />
      <Screen wide>
        <Columns>
          <Column>
            {course && (
              <Card className="gap-3">
                <CourseTitle course={course} />
                {course.status !== 'ended' && <JoinCodePanel course={course} />}
                <OutingButton
                  course={course}
                  beforeStart={unsaved ? save : undefined}
                  onStarted={() => openMap(course.id)}
                />
              </Card>
            )}
            <CourseFields control={control} />
            <GroupFields control={control} />
          </Column>
          <Column>
            <PlaceFields control={control} />
            <TaskSection course={course} control={control} />
            {course && <PupilAssignment course={course} />}
          </Column>
        </Columns>
      </Screen>
    </>
  );
};
