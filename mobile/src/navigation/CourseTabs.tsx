import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import type { IconName } from '@/components/ui';
import { AnnouncementsTab } from '@/screens/AnnouncementsTab';
import { FeedTab } from '@/screens/FeedTab';
import { FilesTab } from '@/screens/FilesTab';
import { MapTab } from '@/screens/MapTab';
import { MembersTab } from '@/screens/MembersTab';
import type { Course } from '@outdoor/contract/courses';

import { TabPage, useTabLook } from './tabLook';
import { COURSE_TAB_NAMES, type CourseTabName, type CourseTabProps } from './types';

const Tabs = createBottomTabNavigator();

const CONTENTS: Record<CourseTabName, { icon: IconName; Content: ComponentType<CourseTabProps> }> =
  {
    Feed: { icon: 'images-outline', Content: FeedTab },
    Map: { icon: 'map-outline', Content: MapTab },
    Announcements: { icon: 'megaphone-outline', Content: AnnouncementsTab },
    Files: { icon: 'folder-outline', Content: FilesTab },
    Members: { icon: 'people-outline', Content: MembersTab },
  };
const TABS = COURSE_TAB_NAMES.map(name => ({ name, ...CONTENTS[name] }));

export const CourseTabs = ({ course }: { course: Course }) => {
  const lookOf = useTabLook();
  return (
    <Tabs.Navigator
      initialRouteName={course.status === 'active' ? 'Map' : 'Feed'}
      backBehavior="none"
    >
      {TABS.map(({ name, icon, Content }) => (
        <Tabs.Screen key={name} name={name} options={lookOf(name, icon)}>
          {() => (
            <TabPage>
              <ErrorBoundary key={course.id}>
                <Content course={course} />
              </ErrorBoundary>
            </TabPage>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
