import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Icon, Text, type IconName } from '@/components/ui';
import { AnnouncementsTab } from '@/screens/AnnouncementsTab';
import { FeedTab } from '@/screens/FeedTab';
import { FilesTab } from '@/screens/FilesTab';
import { MapTab } from '@/screens/MapTab';
import { MembersTab } from '@/screens/MembersTab';
import type { Course } from '@outdoor/contract/courses';

import { COURSE_TAB_NAMES, type CourseTabName, type CourseTabProps } from './types';

const TAB_BAR_HEIGHT = 60;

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
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      initialRouteName={course.status === 'active' ? 'Map' : 'Feed'}
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, Content }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarAccessibilityLabel: name,
            // "Announcements" needs more than a fifth of a small phone.
            tabBarItemStyle: { flexGrow: Math.max(9, name.length + 2) },
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'brand' : 'muted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                color={focused ? 'brand' : 'muted'}
                bold={focused}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {name}
              </Text>
            ),
          }}
        >
          {() => (
            <ErrorBoundary key={course.id}>
              <Content course={course} />
            </ErrorBoundary>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
