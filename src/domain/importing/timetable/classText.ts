import type { Course, Doc, Meeting } from '../../../types/document';
import { isOneOff } from '../../document/courseMeetings';
import type { ReadClass } from '../../reading/timetable/schedule';
import { classDaysText, type CourseClass, repeatText } from '../../timetable/classes';
import { classKey } from '../../timetable/duplicates';
import { rangeText, shortDayName, weekdayAndDayText } from '../../timetable/timeText';
import { byId, groupBy, sumOf } from '../../values/lists';
import { displayName, displayText } from '../../values/userText';
import { counted } from '../../values/wording';
import type { ImportPlan } from '../plan';
import { addedIn, editedIn, type PlanSection, removedIn, sectionOf } from '../planText';
import { hasUsableTimes } from './timetableDraft';

/** Classes in words, for a review and its plan. */

/** "Lab · Wed · 2:00–4:50 PM · SCI 014". */
export function readClassText(read: ReadClass, use24Hour: boolean): string {
  const { dates, weekdays } = read;
  const only = dates?.length === 1 ? dates[0] : isOneOff(read) ? read.from : undefined;
  return [
    displayText(read.label),
    only ? weekdayAndDayText(only) : weekdays.map(shortDayName).join(', ') || 'Days?',
    hasUsableTimes(read) ? rangeText(read, use24Hour) : 'Times?',
    read.everyWeeks && 'Every two weeks',
    displayText(read.room),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function classText(
  meetings: CourseClass,
  course: Course | undefined,
  use24Hour: boolean,
): string {
  const [first] = meetings;
  const cancelled = sumOf(meetings, ({ skipped = [] }) => skipped.length);
  const repeats = first.onlyOn
    ? counted(
        sumOf(meetings, ({ onlyOn = [] }) => onlyOn.length),
        'chosen date',
      )
    : repeatText(first);
  return [
    displayText(first.label),
    classDaysText(meetings),
    rangeText(first, use24Hour),
    displayText(first.location ?? course?.location),
    !['Weekly', 'Once'].includes(repeats) && repeats,
    cancelled > 0 && `${counted(cancelled, 'date')} cancelled`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The plan's sections for classes. */
export function classSections(
  { meetings }: ImportPlan,
  before: Doc,
  after: Doc,
  use24Hour: boolean,
): PlanSection[] {
  const classesIn = <Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[][] => [
    ...groupBy(items, keyOf).values(),
  ];
  const textIn = (doc: Doc, own: readonly Meeting[]): string =>
    classText(own as CourseClass, byId(doc.courses, own[0]?.courseId), use24Hour);
  const codeOf = (own: readonly Meeting[]): string =>
    displayName(byId([...after.courses, ...before.courses], own[0]?.courseId)?.code ?? '');
  const removed = removedIn(meetings);
  return [
    ...sectionOf(
      classesIn(addedIn(meetings), classKey),
      ['new class', 'new classes'],
      (own) => `${codeOf(own)}: ${textIn(after, own)}`,
    ),
    ...sectionOf(
      classesIn(editedIn(meetings), (change) => classKey(change.before) + classKey(change.after)),
      ['class changed', 'classes changed'],
      (changes) => {
        const [old, next] = [
          changes.map((change) => change.before),
          changes.map((change) => change.after),
        ];
        return `${codeOf(next)}: ${textIn(before, old)}\n→ ${textIn(after, next)}`;
      },
      true,
    ),
    ...sectionOf(
      classesIn(removed, classKey),
      ['class removed', 'classes removed'],
      (own) => `${codeOf(own)}: ${textIn(before, own)}`,
      true,
    ),
  ];
}
