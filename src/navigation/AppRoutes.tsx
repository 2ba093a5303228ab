import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { expo } from '../../app.json';
import { usePalette } from '../hooks/usePalette';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { ClassEditor } from '../screens/ClassEditor';
import { ClassMove } from '../screens/ClassMove';
import { CourseDetail } from '../screens/CourseDetail';
import { CourseEditor } from '../screens/CourseEditor';
import { EarlierEditor } from '../screens/EarlierEditor';
import { Grades } from '../screens/Grades';
import { Onboarding } from '../screens/Onboarding';
import { Paste } from '../screens/Paste';
import { Progress } from '../screens/Progress';
import { ScaleEditor } from '../screens/ScaleEditor';
import { Schedule } from '../screens/Schedule';
import { SemesterDetail } from '../screens/SemesterDetail';
import { SemesterEditor } from '../screens/SemesterEditor';
import { SemesterTimetable } from '../screens/SemesterTimetable';
import { Settings } from '../screens/Settings';
import { Today } from '../screens/Today';
import { WhatIf } from '../screens/WhatIf';
import { useDocState } from '../state/document';
import type { StackRoutes, TabRoutes } from '../types/routes';
import { ONBOARDING_LINKING } from './addressBar';
import { HiddenWhenUnfocused, PRESENTATION } from './HiddenWhenUnfocused';
import { linking } from './linking';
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
      <Tab.Screen name="Schedule" component={Schedule} />
      <Tab.Screen name="Grades" component={Grades} />
      <Tab.Screen name="Progress" component={Progress} />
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
          <Stack.Screen name="Onboarding" component={Onboarding} />
          <Stack.Screen name="ScaleEditor" component={ScaleEditor} />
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
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="ScaleEditor" component={ScaleEditor} />
        <Stack.Screen name="EarlierEditor" component={EarlierEditor} />
        <Stack.Screen name="SemesterDetail" component={SemesterDetail} />
        <Stack.Screen name="SemesterEditor" component={SemesterEditor} />
        <Stack.Screen name="SemesterTimetable" component={SemesterTimetable} />
        <Stack.Screen name="WhatIf" component={WhatIf} />
        <Stack.Screen name="Paste" component={Paste} />
        <Stack.Screen name="CourseDetail" component={CourseDetail} />
        <Stack.Screen name="CourseEditor" component={CourseEditor} />
        <Stack.Screen name="ClassEditor" component={ClassEditor} />
        <Stack.Screen name="ClassMove" component={ClassMove} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
