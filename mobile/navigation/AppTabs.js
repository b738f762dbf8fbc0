import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '../components';
import { useAppTheme, useThemedStyles } from '../src/theme';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();

const createIconRenderer =
  icon =>
  ({ focused }) => (
    <AppIcon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      color={focused ? 'primary' : 'textSubtle'}
    />
  );

/**
 * Bottom tabs for `tabs`: `{name: {component, icon}}`. `badgeCounts` maps tab names to unread
 * counts, and `accessory` is drawn above the bar.
 */
const AppTabs = ({ tabs, badgeCounts = {}, accessory }) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  const renderTabBar = tabBarProps => (
    <>
      {accessory}
      <BottomTabBar {...tabBarProps} />
    </>
  );

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {Object.entries(tabs).map(([name, { component, icon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: createIconRenderer(icon),
            tabBarBadge: badgeCounts[name] || undefined,
            tabBarAccessibilityLabel: badgeCounts[name]
              ? `${name} tab, ${badgeCounts[name]} unread`
              : `${name} tab`,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
    badge: {
      fontSize: 11,
      fontWeight: '700',
      color: colors.onPrimary,
      backgroundColor: colors.primary,
    },
  });

export default AppTabs;
