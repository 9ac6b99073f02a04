import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layer } from '@/components/common/Layer';
import { Icon, Text, type IconName } from '@/components/ui';
import { BAR_TEXT_GROWTH, DESKTOP_WIDTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const BAR_HEIGHT = 60;
const RAIL_WIDTH = 128;

/** The options of a course's tab: in a bar along the bottom, or a rail at a desktop's left. */
export const useTabLook = (): ((name: string, icon: IconName) => BottomTabNavigationOptions) => {
  const { bottom } = useSafeAreaInsets();
  const { brandSoft } = useColors();
  const rail = useWindowDimensions().width >= DESKTOP_WIDTH;

  return (name, icon) => ({
    headerShown: false,
    tabBarHideOnKeyboard: !rail,
    tabBarAccessibilityLabel: name,
    tabBarLabelPosition: 'below-icon',
    tabBarPosition: rail ? 'left' : 'bottom',
    tabBarVariant: rail ? 'material' : 'uikit',
    tabBarActiveBackgroundColor: rail ? brandSoft : undefined,
    tabBarStyle: rail ? { minWidth: RAIL_WIDTH } : { height: BAR_HEIGHT + bottom },
    // "Announcements" needs more than a fifth of a small phone.
    tabBarItemStyle: rail ? undefined : { flexGrow: Math.max(9, name.length + 2) },
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'brand' : 'muted'} />,
    tabBarLabel: ({ focused }) => (
      <View className="-mx-[5px]">
        <Text
          variant="caption"
          color={focused ? 'brand' : 'muted'}
          bold={focused}
          numberOfLines={1}
          maxFontSizeMultiplier={rail ? BAR_TEXT_GROWTH : 1}
        >
          {name}
        </Text>
      </View>
    ),
  });
};

/** A tab that has been visited stays mounted behind the one on show. */
export const TabPage = ({ children }: { children: ReactNode }) => (
  <Layer covered={!useIsFocused()} className="flex-1">
    {children}
  </Layer>
);
