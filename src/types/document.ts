/** The data model. `domain/document` checks it, and docs/backup.md gives each field's limits. */

export type Scale = '4.0' | '4.3' | '4.5' | 'own';
export type Category = 'major' | 'gened' | 'elective';
export type Color = `#${string}`;
/** 1 is Monday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** A row of a scale as it is stored and edited. */
export interface TableGrade {
  letter: string;
  /** A plain number, such as 3.7. */
  points: number;
  earnsCredit: boolean;
}

export interface ScaleTable {
  grades: TableGrade[];
  decimals: 1 | 2 | 3;
  rounding: 'nearest' | 'down';
  replacedStaysInTerm: boolean;
}

export type EarlierCredits = Readonly<{
  gradedCredits: number;
  gpa?: number;
  qualityPoints?: number;
  earnedCredits: number;
  majorCredits?: number;
  genEdCredits?: number;
}>;

export type Settings = Readonly<{
  scale: Scale;
  requiredCredits: number;
  requiredMajorCredits: number | null;
  requiredGenEdCredits: number | null;
  targetGpa: number | null;
  weekStart: 'mon' | 'sun';
  onboarded: boolean;
  ownScale?: ScaleTable;
  earlier?: EarlierCredits;
}>;

export type DayOff = Readonly<{ name: string; startDate: string; endDate: string }>;

export type Semester = Readonly<{
  id: string;
  name: string;
  startDate: string;
  endDate: string;
  isCurrent: boolean;
  createdAt: number;
  daysOff?: DayOff[];
  /** The dates are the app's suggestion, and the student has yet to check them. */
  datesAreGuessed?: boolean;
  /** The cumulative GPA that What if aims at for its end, in place of the degree's. */
  targetGpa?: number;
}>;

export type Course = Readonly<{
  id: string;
  semesterId: string;
  code: string;
  title: string;
  credits: number;
  category: Category;
  color: Color;
  professor: string | null;
  location: string | null;
  grade: string | null;
  passFail: boolean;
  passed: boolean | null;
  /** "retaken" is a grade that the student has left out, whatever any repeat says. */
  exclusion?: 'withdrawn' | 'retaken';
  expected?: string;
  /** What `expected` is to a letter, for a pass/fail course. */
  expectedToPass?: boolean;
}>;

export type Meeting = Readonly<{
  id: string;
  courseId: string;
  weekday: Weekday;
  startMinutes: number;
  endMinutes: number;
  location: string | null;
  label?: string;
  from?: string;
  until?: string;
  everyWeeks?: 2;
  /** Its only dates, in place of `from`, `until` and `everyWeeks`. */
  onlyOn?: string[];
  skipped?: string[];
  /** For a one-off, the cancelled date of its course's class that it stands in for. */
  movedFrom?: string;
  /** A one-off that came with an imported timetable, which a later import may take back. */
  isImported?: boolean;
}>;

/** Which attempts at a repeated course count. */
export type RepeatRule = 'latest' | 'best' | 'average' | 'each';

/** The school's rule for the courses with these codes, which are its attempts. */
export type Repeat = Readonly<{
  codes: string[];
  counts: RepeatRule;
  /** The grade of a first attempt that is inside the earlier credits. */
  earlierGrade?: string;
}>;

/** Everything the app knows: the stored value and the backup file alike. Never mutated. */
export interface Doc {
  readonly schemaVersion: 3;
  readonly settings: Settings;
  readonly semesters: readonly Semester[];
  readonly courses: readonly Course[];
  readonly meetings: readonly Meeting[];
  /** In the order that they were chosen. */
  readonly repeats?: readonly Repeat[];
}
