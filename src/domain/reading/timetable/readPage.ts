import type { Weekday } from '../../../types/document';
import { ok, refuse, type Result } from '../../../types/result';
import { codeKey } from '../../document/lookups';
import { weekdayOf } from '../../timetable/dates';
import { groupBy, mostBy } from '../../values/lists';
import { numberText } from '../../values/numbers';
import { cleanText, cut } from '../../values/userText';
import { namesOf } from '../courseOfRow';
import { type Line, quoteOf } from '../lines';
import { numberInCell } from '../words';
import { type Block, pageOf } from './blocks';
import { type Fact, type FactOf, factsOfKind } from './facts';
import { isExamLabel, isPlaceholder } from './labels';
import { type DateReader, pageDateReader } from './pageDates';
import type { ReadClass, ReadSchedule, ScheduledCourse } from './schedule';

/** A registration page or a typed list to a schedule. Each range of times is a class, and takes the facts around it. */

type Time = FactOf<'time'>;

const isBefore = (a: Fact, b: Fact): boolean =>
  a.line < b.line || (a.line === b.line && a.at < b.at);

/**
 * The fact of a kind that belongs to each time. One on the time's own line comes first. Otherwise they
 * all lie on the side of their times that the first one does, and one before a time holds until the next.
 */
function factsForTimes<Kind extends Fact['kind']>(
  facts: readonly Fact[],
  times: readonly Time[],
  kind: Kind,
): (FactOf<Kind> | undefined)[] {
  const all = factsOfKind(facts, kind);
  const timeLines = new Set(times.map(({ line }) => line));
  const apart = all.filter(({ line }) => !timeLines.has(line));
  return times.map((time, at) => {
    const onLine = all.filter(({ line }) => line === time.line);
    const pool = onLine.length > 0 ? onLine : apart;
    const first = onLine.length > 0 ? times.find(({ line }) => line === time.line) : times[0];
    const next = times[at + 1];
    return pool[0] && first && isBefore(pool[0], first)
      ? pool.filter((fact) => isBefore(fact, time)).at(-1)
      : pool.find((fact) => isBefore(time, fact) && (!next || isBefore(fact, next)));
  });
}

const NAME = /^([A-ZÀ-Þ][A-Za-zÀ-ž'’.-]*,? ){1,4}[A-ZÀ-Þ][A-Za-zÀ-ž'’.-]*$/;
const NOT_A_NAME =
  /\b(online|campus|person|graded?|letter|hall|building|center|learning|calendar|class|classes|section|view|add|drop|exam|only)\b/i;

const isName = (text: string): boolean =>
  NAME.test(text) && !NOT_A_NAME.test(text) && !isPlaceholder(text);

const filled = (text = ''): string => (isPlaceholder(text) ? '' : text);

/** The words that follow a time, on its line or the next, with a room's number if that has a cell of its own. */
function placeAfter(facts: readonly Fact[], time: Time): FactOf<'text'>[] {
  // Times on lines in a row have their rooms after the last of them, in the same order.
  const endingTimes = factsOfKind(facts, 'time').filter(
    (other) => facts[facts.indexOf(other) + 1]?.line !== other.line,
  );
  const isStacked = (by: number): boolean =>
    endingTimes.includes(time) && endingTimes.some(({ line }) => line === time.line + by);
  const stacked =
    isStacked(1) || isStacked(-1) ? facts.filter(({ line }) => line === time.line + 2) : null;
  const following =
    stacked ??
    facts
      .slice(facts.indexOf(time) + 1, facts.indexOf(time) + 6)
      .filter(
        ({ kind, line }) =>
          line === time.line + 1 ||
          (line === time.line && !['days', 'dates', 'code', 'fortnightly'].includes(kind)),
      );
  const [first, second] = following;
  // A line with a time of its own is another class.
  if (
    first?.kind !== 'text' ||
    (first.line > time.line && following.some(({ kind }) => kind === 'time'))
  )
    return [];
  const hasNumber =
    second?.kind === 'text' &&
    second.line === first.line &&
    /^[A-Z]{0,3}\d{1,4}[A-Z]?$/.test(second.text) &&
    !/\d/.test(first.text);
  return (hasNumber ? [first, second] : [first]) as FactOf<'text'>[];
}

/** A class, or the reason why the time isn't one. */
function classAt(
  time: Time,
  label: string,
  printedDays: readonly Weekday[] | undefined,
  dates: FactOf<'dates'> | undefined,
  readDate: DateReader,
): Omit<ReadClass, 'room'> | string {
  const { startMinutes, endMinutes, mayBeEvening } = time;
  const weekdays = printedDays ?? [];
  const isOneDate =
    dates !== undefined && (dates.last ?? dates.first) === dates.first && weekdays.length <= 1;
  const [from, until] = [dates?.first, dates?.last].map(
    (text) => text && readDate(text, isOneDate ? weekdays : []),
  );
  const base = { label, startMinutes, endMinutes, mayBeEvening };
  if (isOneDate)
    return from
      ? { ...base, weekdays: [weekdayOf(from)], from, until: from }
      : "Its date isn't clear";
  if (isExamLabel(label) && !until) return 'An exam with no date';
  return from && until && until < from
    ? "Its dates aren't clear"
    : { ...base, weekdays, from, until };
}

function courseOfBlock(
  { facts, termName, weekdays }: Block,
  hasCodes: boolean,
  readDate: DateReader,
  skip: (line: number, reason: string) => void,
): ScheduledCourse {
  const times = factsOfKind(facts, 'time');
  const [labels, days, dates] = [
    factsForTimes(facts, times, 'label'),
    factsForTimes(facts, times, 'days'),
    factsForTimes(facts, times, 'dates'),
  ];
  const [buildings, rooms, named] = (['building', 'room', 'place'] as const).map((kind) =>
    factsForTimes(facts, times, kind),
  );
  const [code] = factsOfKind(facts, 'code');
  const texts = factsOfKind(facts, 'text');
  const firstLine = facts[0]?.line ?? 0;
  const isBeforeClasses = (fact: Fact): boolean => !times[0] || isBefore(fact, times[0]);
  const title = [
    ...factsOfKind(facts, 'title'),
    ...texts.filter((fact) => isBeforeClasses(fact) && fact.line <= firstLine + 2),
    ...texts.filter(
      (fact) =>
        code &&
        facts[facts.indexOf(code) + 1] === fact &&
        fact.line === code.line &&
        !isBeforeClasses(code) &&
        !/\d/.test(fact.text),
    ),
  ].find(
    ({ text }) =>
      /[a-z\xc0-\uffff]{3}/i.test(text) && !/^sec(tion)?\b/i.test(text) && !isPlaceholder(text),
  );
  const places = times.map((time) => placeAfter(facts, time));

  const classes = times.flatMap((time, at) => {
    const read = classAt(
      time,
      labels[at]?.text ?? '',
      days[at]?.weekdays ?? weekdays,
      dates[at],
      readDate,
    );
    if (typeof read === 'string') {
      skip(time.line, read);
      return [];
    }
    const labelled = [buildings?.[at], rooms?.[at]].filter(Boolean);
    const parts = labelled.length > 0 ? labelled : named?.[at] ? [named[at]] : (places[at] ?? []);
    return {
      ...read,
      everyWeeks: factsOfKind(facts, 'fortnightly').some(({ line }) => line === time.line)
        ? (2 as const)
        : undefined,
      room: cut(cleanText(parts.map((part) => filled(part?.text)).join(' ')), 120),
    };
  });

  const spare = texts.filter(
    (fact) => fact !== title && !places.some((place) => place.includes(fact)),
  );
  const professor = factsOfKind(facts, 'professor')[0] ?? spare.find(({ text }) => isName(text));
  const credits =
    factsOfKind(facts, 'credits')[0] ?? spare.find(({ text }) => /^\d\d?\.\d{1,3}$/.test(text));
  const status = factsOfKind(facts, 'status')[0]?.text ?? '';
  return {
    ...namesOf(code?.text ?? '', cleanText(title?.text ?? '')),
    professor: cut(cleanText(filled(professor?.text.replace(/ ?\((P|Primary)\).*/i, ''))), 120),
    credits: numberText(
      Number(numberInCell(credits?.text)) >= 0 ? Number(numberInCell(credits?.text)) : null,
    ),
    doubt: /^wait/i.test(status)
      ? 'waitlisted'
      : /^(drop|with)/i.test(status)
        ? 'dropped'
        : hasCodes && !code
          ? 'notACourse'
          : undefined,
    termName,
    classes,
  };
}

/** A course that is named again, for its lab or its exam, is one course. */
function joined(courses: readonly ScheduledCourse[]): ScheduledCourse[] {
  return [
    ...groupBy(courses, ({ code, doubt, termName }) =>
      [codeKey(code), doubt, termName].join(),
    ).values(),
  ].map((same) => {
    const firstOf = (field: 'title' | 'professor'): string =>
      same.find((course) => course[field])?.[field] ?? '';
    return {
      ...(same[0] as ScheduledCourse),
      title: firstOf('title'),
      professor: firstOf('professor'),
      credits:
        mostBy(same, ({ credits }) => (credits === '' ? -1 : Number(credits)))?.credits ?? '',
      classes: [
        ...new Map(
          same.flatMap(({ classes }) => classes).map((one) => [JSON.stringify(one), one]),
        ).values(),
      ],
    };
  });
}

const MAX_CLASSES = 500;
const LOOKS_LIKE_A_TIME =
  /\d(:[0-5]\d| ?[ap]m\b)|\b(mon|tues?|wed|thu|thurs|fri|mwf?|tth|\w+day) (at )?\d\d?(\s|$)/i;

export function readPage(text: string, today: string): Result<ReadSchedule> {
  const { blocks, lines, strays, hasCodes } = pageOf(text, today);
  const times = blocks.flatMap(({ facts }) => factsOfKind(facts, 'time'));
  if (times.length > MAX_CLASSES) return refuse('That is over 500 classes. Paste only your own.');
  const reasons = new Map(strays.map((line) => [line, 'No course is named above it']));
  const readDate = pageDateReader(blocks, today);
  const listed = blocks.map((block) => ({
    block,
    course: courseOfBlock(block, hasCodes, readDate, (line, reason) => reasons.set(line, reason)),
  }));

  const timeLines = new Set(times.map(({ line }) => line));
  for (const { line, kind } of blocks.flatMap(({ facts }) => facts))
    if (
      (kind === 'days' || kind === 'code' || kind === 'text') &&
      !timeLines.has(line) &&
      LOOKS_LIKE_A_TIME.test(quoteOf(lines[line] as Line))
    )
      reasons.set(line, 'It needs a start and an end');

  // A code with nothing of a course around it is only mentioned.
  const courses = listed.flatMap(({ block, course }) => {
    const { classes, credits, title, professor } = course;
    const line = block.facts[0]?.line ?? 0;
    const isCourse =
      course.code !== '' &&
      (classes.length > 0 || (!reasons.has(line) && (credits || professor || title)));
    if (!isCourse && !reasons.has(line)) reasons.set(line, 'It has no days and times');
    return isCourse ? course : [];
  });
  // Beside a 24-hour time, "7:00" is the morning's.
  const is24Hour = times.some((time) => time.is24Hour && !time.isBare);
  return ok({
    courses: joined(courses).map((course) => ({
      ...course,
      classes: course.classes.map((one) => ({
        ...one,
        mayBeEvening: one.mayBeEvening && !is24Hour,
      })),
    })),
    daysOff: [],
    unused: [...reasons]
      .sort(([a], [b]) => a - b)
      .map(([line, reason]) => ({ text: quoteOf(lines[line] as Line), reason })),
    hasUtcTimes: false,
  });
}
