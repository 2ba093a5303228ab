import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Weekday } from './document';

/** What the class editor opens with: a meeting of the class to edit, or what is known of a new one. */
export interface ClassStart {
  meetingId?: string;
  courseId?: string;
  weekday?: Weekday;
  startMinutes?: number;
  date?: string;
}

interface ScaleStart {
  /** Extends the scale in use, even if a school's table is kept from before. */
  startsFromCurrent?: boolean;
  /** The course that a new grade can be picked for. */
  courseId?: string;
  /** A new grade can be picked for the course in the editor underneath. */
  forDraft?: boolean;
}

export type TabRoutes = {
  Today: undefined;
  Schedule: undefined;
  Grades: undefined;
  Progress: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  Settings: undefined;
  ScaleEditor: ScaleStart | undefined;
  EarlierEditor: undefined;
  /** It reads a transcript or a timetable either way. `semesterId` is the semester that it was opened from. */
  Paste: { forTimetable?: boolean; semesterId?: string } | undefined;
  SemesterDetail: { semesterId: string };
  /** `forTimetable` starts a semester that is to be the current one. */
  SemesterEditor:
    { semesterId?: string; forTimetable?: boolean; opensDaysOff?: boolean } | undefined;
  WhatIf: { semesterId: string };
  SemesterTimetable: { semesterId: string };
  /** With a meeting and a date, it opens on that one class. */
  CourseDetail: { courseId: string; meetingId?: string; date?: string };
  CourseEditor: { semesterId: string; courseId?: string };
  ClassEditor: { semesterId: string } & ClassStart;
  ClassMove: { meetingId: string; date: string };
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
