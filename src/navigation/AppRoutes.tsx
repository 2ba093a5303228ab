import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { expo } from '../../app.json';
import { usePalette } from '../hooks/usePalette';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { CourseDetail } from '../screens/CourseDetail';
import { CourseEditor } from '../screens/CourseEditor';
import { Grades } from '../screens/Grades';
import { MeetingEditor } from '../screens/MeetingEditor';
import { Onboarding } from '../screens/Onboarding';
import { Progress } from '../screens/Progress';
import { Schedule } from '../screens/Schedule';
import { SemesterDetail } from '../screens/SemesterDetail';
import { SemesterEditor } from '../screens/SemesterEditor';
import { Settings } from '../screens/Settings';
import { Today } from '../screens/Today';
import { useRecord } from '../state/record';
import { PRESENTATION } from './Cover';
import { linking } from './linking';
import type { StackRoutes, TabRoutes } from './routes';
import { inScene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const ON_GRADES = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Grades' }] } }] };

/** Every tab mounts ahead of its first visit, in the background: see Scene. */
const TAB_OPTIONS = { headerShown: false, lazy: false };

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenLayout={inScene} screenOptions={TAB_OPTIONS}>
      <Tab.Screen name="Today" component={Today} />
      <Tab.Screen name="Schedule" component={Schedule} />
      <Tab.Screen name="Grades" component={Grades} />
      <Tab.Screen name="Progress" component={Progress} />
    </Tab.Navigator>
  );
}

/** Onboarding stands outside the navigator, so no link can get past it, and it leads to Grades. */
export function AppRoutes(): ReactNode {
  const onboarded = useRecord(({ doc }) => doc.settings.onboarded);
  const [sawOnboarding, setSawOnboarding] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  if (!onboarded) {
    if (!sawOnboarding) setSawOnboarding(true);
    return <Onboarding />;
  }
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      initialState={sawOnboarding ? ON_GRADES : undefined}
      documentTitle={{ formatter: () => expo.name }}
    >
      <Stack.Navigator
        screenLayout={inScene}
        screenOptions={{ headerShown: false, animation, presentation: PRESENTATION }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="SemesterDetail" component={SemesterDetail} />
        <Stack.Screen name="SemesterEditor" component={SemesterEditor} />
        <Stack.Screen name="CourseDetail" component={CourseDetail} />
        <Stack.Screen name="CourseEditor" component={CourseEditor} />
        <Stack.Screen name="MeetingEditor" component={MeetingEditor} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
