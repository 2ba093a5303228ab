import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { expo } from '../../app.json';
import { usePalette } from '../hooks/usePalette';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Grades } from '../screens/Grades';
import { Today } from '../screens/Today';
import { useDocState } from '../state/document';
import type { StackRoutes, TabRoutes } from '../types/routes';
import { ONBOARDING_LINKING } from './addressBar';
import { HiddenWhenUnfocused, PRESENTATION } from './HiddenWhenUnfocused';
import { linking } from './linking';
import { screens } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const ON_GRADES = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Grades' }] } }] };

const ON_TODAY = { routes: [{ name: 'Tabs' }] };

// No `freezeOnBlur`: it can leave the wrong tab showing, and scrolls the grid back.
const TAB_OPTIONS = { headerShown: false };

const hideWhenUnfocused = ({ children }: { children: ReactNode }): ReactElement => (
  <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>
);

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={hideWhenUnfocused}
      screenOptions={TAB_OPTIONS}
    >
      <Tab.Screen name="Today" component={Today} />
      <Tab.Screen name="Schedule" getComponent={screens.Schedule} />
      <Tab.Screen name="Grades" component={Grades} />
      <Tab.Screen name="Progress" getComponent={screens.Progress} />
    </Tab.Navigator>
  );
}

/**
 * Onboarding has a navigator of its own, so no link can get past it, and it leads to Grades.
 * After a crash the opening link is ignored, since in a browser it names the screen that crashed.
 */
export function AppRoutes({ ignoresOpeningLink }: { ignoresOpeningLink: boolean }): ReactNode {
  const onboarded = useDocState(({ doc }) => doc.settings.onboarded);
  const [sawOnboarding, setSawOnboarding] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  const common = { theme, documentTitle: { formatter: () => expo.name } };
  const screenOptions = { headerShown: false, animation, presentation: PRESENTATION } as const;

  if (!onboarded) {
    if (!sawOnboarding) setSawOnboarding(true);
    return (
      <NavigationContainer key="onboarding" linking={ONBOARDING_LINKING} {...common}>
        <Stack.Navigator screenLayout={hideWhenUnfocused} screenOptions={screenOptions}>
          <Stack.Screen name="Onboarding" getComponent={screens.Onboarding} />
          <Stack.Screen name="ScaleEditor" getComponent={screens.ScaleEditor} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }
  const stateWithoutLink = ignoresOpeningLink ? ON_TODAY : undefined;
  return (
    <NavigationContainer
      linking={linking}
      {...common}
      initialState={sawOnboarding ? ON_GRADES : stateWithoutLink}
    >
      <Stack.Navigator screenLayout={hideWhenUnfocused} screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Settings" getComponent={screens.Settings} />
        <Stack.Screen name="ScaleEditor" getComponent={screens.ScaleEditor} />
        <Stack.Screen name="EarlierEditor" getComponent={screens.EarlierEditor} />
        <Stack.Screen name="SemesterDetail" getComponent={screens.SemesterDetail} />
        <Stack.Screen name="SemesterEditor" getComponent={screens.SemesterEditor} />
        <Stack.Screen name="SemesterTimetable" getComponent={screens.SemesterTimetable} />
        <Stack.Screen name="WhatIf" getComponent={screens.WhatIf} />
        <Stack.Screen name="Paste" getComponent={screens.Paste} />
        <Stack.Screen name="CourseDetail" getComponent={screens.CourseDetail} />
        <Stack.Screen name="CourseEditor" getComponent={screens.CourseEditor} />
        <Stack.Screen name="ClassEditor" getComponent={screens.ClassEditor} />
        <Stack.Screen name="ClassMove" getComponent={screens.ClassMove} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
