import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Header } from '@/components/common/Header';
import { MoreButton } from '@/components/common/MoreButton';
import { QueryState } from '@/components/common/QueryState';
import { CourseList } from '@/components/courses/CourseList';
import { JoinCard } from '@/components/courses/JoinCard';
import { MyChildren } from '@/components/family/MyChildren';
import { MyParents } from '@/components/family/MyParents';
import { Button, Column, Columns, EmptyState, Screen } from '@/components/ui';
import { useCourses } from '@/hooks/useCourses';
import { useUser } from '@/hooks/useUser';
import { refreshFamilies } from '@/services/courses/cache';

const NO_COURSES = {
  teacher: 'Create a course, then give its join code to your class.',
  pupil: 'Enter the code from your teacher, and the course appears here.',
  parent: 'Your child’s courses appear here once a teacher has confirmed your link.',
};

export const HomeScreen = () => {
  const navigation = useNavigation();
  const { role, displayName, avatarUrl, schoolName } = useUser();
  const courses = useCourses();

  return (
    <>
      <Header
        title="My courses"
        subtitle={schoolName ? `${displayName} · ${schoolName}` : displayName}
        right={
          <Pressable
            role="button"
            aria-label="Account"
            className="mr-1.5 p-0.5 active:opacity-70"
            onPress={() => navigation.navigate('Account')}
          >
            <Avatar name={displayName} avatarUrl={avatarUrl} size={40} />
          </Pressable>
        }
      />
      <Screen wide onRefresh={refreshFamilies}>
        <Columns>
          <Column>
            {role === 'teacher' && (
              <Button
                title="New course"
                icon="add"
                className="md:self-start md:px-6"
                onPress={() => navigation.navigate('CourseEditor')}
              />
            )}
            <QueryState query={courses} inline>
              {list =>
                list.length === 0 ? (
                  <EmptyState
                    icon="trail-sign-outline"
                    title="No courses yet"
                    message={NO_COURSES[role]}
                  />
                ) : (
                  <CourseList courses={list} paired={role === 'teacher'} />
                )
              }
            </QueryState>
            <MoreButton title="Show older courses" query={courses} />
          </Column>
          {role === 'pupil' && !courses.isPending && (
            <Column side>
              <JoinCard />
              <MyParents />
            </Column>
          )}
          {role === 'parent' && (
            <Column side>
              <MyChildren />
            </Column>
          )}
        </Columns>
      </Screen>
    </>
  );
};
