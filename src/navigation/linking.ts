import { getActionFromState, StackActions, type LinkingOptions } from '@react-navigation/native';
import { expo } from '../../app.json';
import { WEEKDAYS } from '../domain/document/schema';
import { dateExists } from '../domain/values/valueSchemas';
import type { StackRoutes } from '../types/routes';
import { ADDRESS_OPTIONS } from './addressBar';
// In a file of their own, since the web build's page and worker need them too.
import paths from './paths.json';

/** An ID is any string, and a URL can't hold half a surrogate pair. JSON's escapes can. */
const escapeId = (id?: string): string => JSON.stringify(id ?? '').slice(1, -1);

function unescapeId(text: string): string {
  try {
    return JSON.parse(`"${text}"`);
  } catch {
    return text;
  }
}

const PARSE_PARAMS = {
  semesterId: unescapeId,
  courseId: unescapeId,
  meetingId: unescapeId,
  date: (text: string) => (dateExists(text) ? text : undefined),
};

const pathWithIds = (path: string) => ({
  path,
  parse: PARSE_PARAMS,
  stringify: { semesterId: escapeId, courseId: escapeId, meetingId: escapeId },
});

export const linking: LinkingOptions<StackRoutes> = {
  ...ADDRESS_OPTIONS,
  prefixes: [`${expo.scheme}://`],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: paths.Today,
          Schedule: paths.Schedule,
          Grades: paths.Grades,
          Progress: paths.Progress,
        },
      },
      Settings: paths.Settings,
      ScaleEditor: pathWithIds(paths.ScaleEditor),
      EarlierEditor: paths.EarlierEditor,
      SemesterDetail: pathWithIds(paths.SemesterDetail),
      SemesterEditor: pathWithIds(paths.SemesterEditor),
      SemesterTimetable: pathWithIds(paths.SemesterTimetable),
      WhatIf: pathWithIds(paths.WhatIf),
      Paste: paths.Paste,
      CourseDetail: pathWithIds(paths.CourseDetail),
      CourseEditor: pathWithIds(paths.CourseEditor),
      ClassMove: pathWithIds(paths.ClassMove),
      ClassEditor: {
        ...pathWithIds(paths.ClassEditor),
        parse: {
          ...PARSE_PARAMS,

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
