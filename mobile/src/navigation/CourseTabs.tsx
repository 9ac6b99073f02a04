import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import type { Course } from '@outdoor/contract/courses';

import { lazyScreen } from './lazyScreen';
import { COURSE_TABS } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator();
const TABS = COURSE_TABS.map(tab => ({ ...tab, Content: lazyScreen(tab.load) }));

export const CourseTabs = ({ course }: { course: Course }) => {
  const { bottom } = useSafeAreaInsets();
  const first = TABS.find(({ name }) => name === 'Map' && course.status === 'active') ?? TABS[0];
  return (
    <Tabs.Navigator
      initialRouteName={first?.name}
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
          {() => <Content key={course.id} course={course} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
