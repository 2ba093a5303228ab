import type { Course, Doc, Repeat, Semester } from '../../types/document';
import { expectedMark, isInProgress, isLeftOut, markOf, markText } from '../document/marks';
import { CATEGORY_NAMES } from '../grades/categories';
import { rulesChangeText, scaleChangeText } from '../grades/scaleChangeText';
import { RULE_NAMES } from '../grades/standingText';
import { earlierTotals } from '../grades/totals';
import { letterText } from '../scales/rules';
import { dayOffName } from '../timetable/agenda';
import { spanText } from '../timetable/timeText';
import { differingFields } from '../values/fields';
import { byId, groupBy } from '../values/lists';
import { displayName, displayText } from '../values/userText';
import { counted, listText } from '../values/wording';
import type { Merge } from './merge';
import type { PasteCourse } from './pasteDraft';
import type { Change, ImportPlan } from './plan';

/** A plan in words. Every change is in a section. */

export interface PlanSection {
  key: string;
  title: string;
  /** Worked out only once the section is opened. */
  lines: () => string[];
  /** It overwrites or removes something that the student had entered. */
  takesAway?: boolean;
}

const arrow = (before: string | number, after: string | number): string => `${before} → ${after}`;

const COURSE_FIELDS: [string, (course: Course) => string | number][] = [
  ['', (course) => markText(markOf(course))],
  ['credits', ({ credits }) => credits],
  ['title', ({ title }) => displayText(title) || 'none'],
  ['category', ({ category }) => CATEGORY_NAMES[category]],
  ['pass/fail', ({ passFail }) => (passFail ? 'yes' : 'no')],
  ['left out', (course) => (isLeftOut(course) ? 'yes' : 'no')],
  [
    'expected',
    (course) => markText(expectedMark(course) ?? 'inProgress').replace('In progress', 'none'),
  ],
  ['professor', ({ professor }) => displayText(professor) || 'none'],
  ['room', ({ location }) => displayText(location) || 'none'],
];

const SEMESTER_FIELDS: [string, (semester: Semester) => string | number][] = [
  ['dates', spanText],
  ['dates guessed', ({ datesAreGuessed }) => (datesAreGuessed ? 'yes' : 'no')],
  ['current', ({ isCurrent }) => (isCurrent ? 'yes' : 'no')],
  ['target', ({ targetGpa }) => targetGpa ?? 'none'],
  ['days off', ({ daysOff = [] }) => daysOff.map(dayOffName).join(', ') || 'none'],
];

const fieldChanges = <Item>(
  fields: [string, (item: Item) => string | number][],
  before: Item,
  after: Item,
): string =>
  fields
    .filter(([, valueOf]) => valueOf(before) !== valueOf(after))
    .map(([name, valueOf]) => `${name} ${arrow(valueOf(before), valueOf(after))}`.trim())
    .join(', ');

export const addedIn = <Item>(changes: readonly Change<Item>[]): Item[] =>
  changes.flatMap(({ before, after }) => (after && !before ? [after] : []));

export const removedIn = <Item>(changes: readonly Change<Item>[]): Item[] =>
  changes.flatMap(({ before, after }) => (before && !after ? [before] : []));

export const editedIn = <Item>(changes: readonly Change<Item>[]): Required<Change<Item>>[] =>
  changes.flatMap(({ before, after }) => (before && after ? { before, after } : []));

/** None when there are no items. */
export const sectionOf = <Item>(
  items: readonly Item[],
  [one, many]: [string, string],
  lineOf: (item: Item) => string,
  takesAway = false,
): PlanSection[] =>
  items.length > 0
    ? [
        {
          key: many,
          title: counted(items.length, one, many),
          lines: () => items.map(lineOf),
          takesAway,
        },
      ]
    : [];

function courseSections({ courses }: ImportPlan, doc: Doc): PlanSection[] {
  const nameOf = ({ code, semesterId }: Course): string =>
    `${displayName(code)}, ${displayName(byId(doc.semesters, semesterId)?.name ?? '')}`;
  const lineOf = ({ before, after }: Required<Change<Course>>): string =>
    `${nameOf(after)}: ${fieldChanges(COURSE_FIELDS, before, after)}`;
  const edited = groupBy(editedIn(courses), ({ before, after }) => {
    if (before.credits !== after.credits) return 'overwritten';
    if (markOf(before) === markOf(after)) return 'detailed';
    return isInProgress(before) ? 'filled' : 'overwritten';
  });
  return [
    ...sectionOf(
      addedIn(courses),
      ['new course', 'new courses'],
      (course) =>
        `${nameOf(course)}: ${markText(markOf(course))}, ${counted(course.credits, 'credit')}`,
    ),
    ...sectionOf(removedIn(courses), ['course removed', 'courses removed'], nameOf, true),
    ...sectionOf(edited.get('filled') ?? [], ['grade filled in', 'grades filled in'], lineOf),
    ...sectionOf(
      edited.get('overwritten') ?? [],
      ['grade or credit figure overwritten', 'grades or credit figures overwritten'],
      lineOf,
      true,
    ),
    ...sectionOf(
      edited.get('detailed') ?? [],
      ['course with new details', 'courses with new details'],
      lineOf,
    ),
  ];
}

const semesterSections = ({ semesters }: ImportPlan): PlanSection[] => [
  ...sectionOf(addedIn(semesters), ['new semester', 'new semesters'], (semester) =>
    [
      `${displayName(semester.name)}: ${spanText(semester)}`,
      semester.datesAreGuessed && 'dates guessed',
      semester.isCurrent && 'current',
      semester.daysOff && `days off: ${semester.daysOff.map(dayOffName).join(', ')}`,
    ]
      .filter(Boolean)
      .join(' · '),
  ),
  ...sectionOf(
    editedIn(semesters),
    ['semester changed', 'semesters changed'],
    ({ before, after }) =>
      `${displayName(after.name)}: ${fieldChanges(SEMESTER_FIELDS, before, after)}`,
  ),
];

function repeatLine({ before, after }: Change<Repeat>): string {
  const ruleOf = (repeat: Repeat | undefined): string =>
    repeat
      ? `${RULE_NAMES[repeat.counts]}${repeat.earlierGrade ? `, with ${letterText(repeat.earlierGrade)} in earlier credits` : ''}`
      : 'No rule';
  return `${listText((after ?? before)?.codes ?? [], displayName)}: ${arrow(ruleOf(before), ruleOf(after))}`;
}

const EARLIER_FIELDS: [string, (doc: Doc) => string | number][] = [
  ['Earned', ({ settings }) => settings.earlier?.earnedCredits ?? 0],
  ['Graded', ({ settings }) => settings.earlier?.gradedCredits ?? 0],
  ['GPA', (doc) => earlierTotals(doc).gpaText],
  ['Major', ({ settings }) => settings.earlier?.majorCredits ?? 0],
  ['General education', ({ settings }) => settings.earlier?.genEdCredits ?? 0],
];

function settingsSections({ settings }: ImportPlan, before: Doc, after: Doc): PlanSection[] {
  if (!settings) return [];
  const changed = differingFields(settings.before, settings.after);
  const [had, has] = [before, after].map((doc) => doc.settings.earlier?.earnedCredits ?? 0) as [
    number,
    number,
  ];
  const earlier = {
    key: 'earlier',
    title: had === has ? 'Earlier credits changed' : `Earlier credits: ${arrow(had, has)}`,
    lines: () => EARLIER_FIELDS.flatMap((field) => fieldChanges([field], before, after) || []),
    takesAway: has < had,
  };
  const rules = {
    key: 'rules',
    title: 'Your grading rules',
    lines: () => [
      `${rulesChangeText(before.settings, settings.after)}.`,
      ...scaleChangeText(before, settings.after),
    ],
  };
  return [
    ...(changed.includes('earlier') ? [earlier] : []),
    ...(changed.some((key) => key !== 'earlier') ? [rules] : []),
  ];
}

export const planSections = (plan: ImportPlan, before: Doc, after: Doc): PlanSection[] => [
  ...courseSections(plan, after),
  ...semesterSections(plan),
  ...sectionOf(
    plan.repeats,
    ['rule for a repeated course', 'rules for repeated courses'],
    repeatLine,
  ),
  ...settingsSections(plan, before, after),
];

/** What a pasted course has to do with the student's own, where that is worth a look. */
export function matchText({ id }: PasteCourse, merge: Merge): string | undefined {
  const held = merge.heldTransfer.get(id);
  if (held) return `Not added: taken for your ${displayName(held.code)}`;
  const { course, old, isGuess } = merge.courses.get(id) ?? {};
  if (!course || !old) return undefined;
  const lost = [
    markOf(old) !== markOf(course) && !isInProgress(old) && markText(markOf(old)),
    old.credits !== course.credits && counted(old.credits, 'credit'),
  ].filter(Boolean);
  const parts = [
    isGuess && `Taken for your ${displayName(old.code)}`,
    lost.length > 0 && `Overwrites ${lost.join(' and ')}`,
  ];
  return parts.filter(Boolean).join('. ') || undefined;
}
