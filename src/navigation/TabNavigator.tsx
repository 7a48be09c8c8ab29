import { useLingui } from '@lingui/react/macro';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/core/Icon';
import { ThemedText } from '../components/core/ThemedText';
import { ProfileTabScreen } from '../screens/profile/ProfileTabScreen';
import { ProgressTabScreen } from '../screens/progress/ProgressTabScreen';
import { ReadTabScreen } from '../screens/reading/ReadTabScreen';
import { StudyTabScreen } from '../screens/study/StudyTabScreen';
import { radii, spacing, useColors } from '../theme';
import type { TabRoutes } from './routeTypes';

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  function createTabOptions(
    title: string,
    icon: 'school' | 'book' | 'stats-chart' | 'person',
  ): BottomTabNavigationOptions {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.iconPill, focused && { backgroundColor: colors.primaryTint }]}>
          <Icon
            name={focused ? icon : `${icon}-outline`}
            color={focused ? 'primaryText' : 'textMuted'}
            size="large"
          />
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <ThemedText
          size="caption"
          weight="semibold"
          color={focused ? 'primaryText' : 'textMuted'}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
        >
          {title}
        </ThemedText>
      ),
    };
  }

  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    paddingTop: spacing.xs / 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle,
      }}
    >
      <Tabs.Screen
        name="Study"
        component={StudyTabScreen}
        options={createTabOptions(t`Study`, 'school')}
      />
      <Tabs.Screen
        name="Read"
        component={ReadTabScreen}
        options={createTabOptions(t`Read`, 'book')}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressTabScreen}
        options={createTabOptions(t`Progress`, 'stats-chart')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileTabScreen}
        options={createTabOptions(t`Profile`, 'person')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  iconPill: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
