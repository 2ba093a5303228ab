import { getActionFromState, StackActions, type LinkingOptions } from '@react-navigation/native';
import { expo } from '../../app.json';
import { WEEKDAYS } from '../types/document';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [`${expo.scheme}://`],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Today: 'today', Schedule: 'schedule', Grades: 'grades', Progress: 'progress' },
      },
      Settings: 'settings',
      SemesterDetail: 'semester/:semesterId',
      SemesterEditor: 'edit-semester',
      CourseDetail: 'course/:courseId',
      CourseEditor: 'edit-course/:semesterId',
      MeetingEditor: {
        path: 'edit-class/:semesterId',
        parse: {
          weekday: (text) => WEEKDAYS.find((day) => String(day) === text),
          startMinutes: (text) => (/^\d{1,4}$/.test(text) ? Number(text) : undefined),
        },
      },
    },
  },
  // A link to a tab, such as the widget's, closes whatever is open above the tabs.
  getActionFromState(state, config) {
    const tab = state.routes.length === 1 ? state.routes[0]?.state?.routes.at(-1)?.name : undefined;
    return tab
      ? (StackActions.popTo('Tabs', { screen: tab }) as never)
      : getActionFromState(state, config);
  },
};
