import type { DayOff } from '../../../types/document';
import { ok, refuse, type Result } from '../../../types/result';
import { codeKey } from '../../document/lookups';
import { MAX_SEMESTER_DAYS, OWN_PROPERTIES, PRODUCT_ID } from '../../timetable/calendarFile';
import { shiftDate, weekdayOf } from '../../timetable/dates';
import type { Times } from '../../timetable/timeText';
import { commonest, groupBy } from '../../values/lists';
import { cleanText, cut } from '../../values/userText';
import { dateExists, MINUTES_PER_DAY } from '../../values/valueSchemas';
import { type Calendar, type CalendarEvent, calendarOf, type ZoneChoice } from './calendarEvents';
import { type EventNames, namesOfEvent, namesOfOwnEvent } from './eventNames';
import { isPlaceholder } from './labels';
import { datesOfRule, isClassRule } from './recurrence';
import type { ReadClass, ReadSchedule, ScheduledCourse } from './schedule';

/** A calendar file to a schedule: every occurrence, gathered by course, kind, time and room. */

const MAX_OCCURRENCES = 5000;
/** A school that lists each period apart leaves this short a break inside one class. */
const MAX_BREAK_MINUTES = 15;

interface EventDate extends Times {
  date: string;
  names: EventNames;
  room: string;
  isEndless: boolean;
  movedFrom: string | undefined;
}

/** Why an event is no class, or null. */
function reasonNotUsed({ start, rule, minutesLong }: CalendarEvent): string | null {
  if (!start) return "Its date can't be read";
  if (rule && !isClassRule(rule)) return "It doesn't repeat by the day or the week";
  return minutesLong > 0 ? null : 'It has no length';
}

function dayOffOf({ start, minutesLong, text, rule }: CalendarEvent): DayOff[] {
  if (!start || rule) return [];
  const days = Math.min(
    366,
    Math.max(1, Math.ceil((start.minutes + minutesLong) / MINUTES_PER_DAY)),
  );
  return [
    {
      name: cut(cleanText(text('summary')), 120),
      startDate: start.date,
      endDate: shiftDate(start.date, days - 1),
    },
  ];
}

/** Null past the limit. */
function datesOfEvents(
  events: readonly CalendarEvent[],
  all: readonly CalendarEvent[],
  isOwn: boolean,
): EventDate[] | null {
  const replaced = new Set(
    all.flatMap(({ text, replaces }) => (replaces ? `${replaces} ${text('uid')}` : [])),
  );
  const masters = new Map(
    events.filter(({ replaces }) => !replaces).map((event) => [event.text('uid'), event]),
  );
  const known = new Map<string, EventNames>();
  const found: EventDate[] = [];
  let count = 0;
  for (const event of events) {
    const { start, text, replaces, excluded } = event;
    if (!start) continue;
    // A moved lecture is its series' course, whatever it leaves out.
    const named = (replaces && masters.get(text('uid'))) || event;
    const said = [
      named.text('summary'),
      named.text('description'),
      named.text('location'),
    ] as const;
    const names = isOwn
      ? namesOfOwnEvent(event)
      : (known.get(said.join()) ?? namesOfEvent(...said));
    known.set(said.join(), names);
    const { dates, isEndless } = datesOfRule(event, start, isOwn ? MAX_SEMESTER_DAYS : undefined);
    count += dates.length + event.added.length;
    if (count > MAX_OCCURRENCES) return null;
    const room = cut(cleanText(text('location') || named.text('location')), 120);
    const ownOrigin = text(OWN_PROPERTIES.movedFrom);
    for (const { date, minutes } of [
      ...dates.map((one) => ({ date: one, minutes: start.minutes })),
      ...event.added,
    ]) {
      if (excluded.has(date) || (!replaces && replaced.has(`${date} ${text('uid')}`))) continue;
      const startMinutes = minutes || start.minutes;
      const isMoved = replaces && (replaces !== date || named.start?.minutes !== startMinutes);
      if (startMinutes >= MINUTES_PER_DAY) continue;
      found.push({
        date,
        names,
        startMinutes,
        endMinutes: Math.min(MINUTES_PER_DAY, startMinutes + Math.ceil(event.minutesLong)),
        room: !isOwn && isPlaceholder(room) ? '' : room,
        isEndless,
        movedFrom: isMoved ? replaces : dateExists(ownOrigin) ? ownOrigin : undefined,
      });
    }
  }
  return found;
}

function withPeriodsJoined(dates: readonly EventDate[]): EventDate[] {
  return [
    ...groupBy(dates, ({ date, names, room }) => [date, names.label, room].join()).values(),
  ].flatMap((periods) => {
    const joined: EventDate[] = [];
    for (const period of [...periods].sort((a, b) => a.startMinutes - b.startMinutes)) {
      const last = joined.at(-1);
      if (last && period.startMinutes <= last.endMinutes + MAX_BREAK_MINUTES)
        last.endMinutes = Math.max(last.endMinutes, period.endMinutes);
      else joined.push({ ...period });
    }
    return joined;
  });
}

function courseOf(
  own: readonly EventDate[],
  isOwn: boolean,
  othersHaveCodes: boolean,
): ScheduledCourse {
  const usual = (field: 'code' | 'title' | 'professor' | 'credits', among = own): string =>
    commonest(among.flatMap(({ names }) => names[field] || [])) ?? '';
  const coded = own.filter(({ names }) => names.hasCode);
  const series = groupBy(isOwn ? own : withPeriodsJoined(own), (one) =>
    JSON.stringify([one.names.label, one.startMinutes, one.endMinutes, one.room, one.movedFrom]),
  );
  const classes = [...series.values()].map((same): ReadClass => {
    const { names, startMinutes, endMinutes, room, movedFrom, isEndless } = same[0] as EventDate;
    const dates = [...new Set(same.map(({ date }) => date))].sort();
    const weekdays = [...new Set(dates.map(weekdayOf))].sort();
    return {
      label: names.label,
      startMinutes,
      endMinutes,
      room,
      movedFrom,
      isEndless,
      dates,
      weekdays,
    };
  });
  return {
    code: usual('code', coded.length > 0 ? coded : own),
    title: usual('title'),
    professor: usual('professor'),
    credits: usual('credits'),
    // Among courses with codes, something that has none and happens once is an appointment.
    doubt: othersHaveCodes && coded.length === 0 && own.length < 3 ? 'notACourse' : undefined,
    classes: classes.sort((a, b) => (b.dates?.length ?? 0) - (a.dates?.length ?? 0)),
  };
}

function ownSemesterOf({ values }: Calendar): Pick<ReadSchedule, 'ownSemester' | 'daysOff'> {
  const spansIn = (name: string): DayOff[] =>
    values(name).flatMap((value) => {
      const [, startDate = '', endDate = '', text = ''] = /^(\S+) (\S+) ?(.*)$/.exec(value) ?? [];
      return dateExists(startDate) && dateExists(endDate) && startDate <= endDate
        ? { name: cut(cleanText(text), 120), startDate, endDate }
        : [];
    });
  return {
    ownSemester: spansIn(OWN_PROPERTIES.semester).find(({ name }) => name),
    daysOff: spansIn(OWN_PROPERTIES.dayOff),
  };
}

export function readCalendar(text: string, zones: ZoneChoice): Result<ReadSchedule> {
  const calendar = calendarOf(text, zones);
  if (!calendar) return refuse('This calendar file is damaged or cut short. Download it again.');
  const isOwn = calendar.values('prodid').includes(PRODUCT_ID);
  const live = calendar.events.filter(
    (event) => !/^cancell?ed$/i.test(event.text('status').trim()),
  );
  const isDayOff = (event: CalendarEvent): boolean =>
    !isOwn && event.isAllDay && event.start !== null;
  const timed = live.filter((event) => !isDayOff(event));
  const dates = datesOfEvents(
    timed.filter((event) => !reasonNotUsed(event)),
    calendar.events,
    isOwn,
  );
  if (!dates)
    return refuse(
      "This calendar has over 5,000 dates, far more than a year's classes. Export only your timetable.",
    );
  const unused = timed.flatMap((event) => {
    const reason = reasonNotUsed(event);
    return reason
      ? {
          text: cut(cleanText(event.text('summary').slice(0, 200)), 120) || 'An event with no name',
          reason,
        }
      : [];
  });
  const named = dates.filter(({ names }) => names.code !== '');
  if (named.length === 0)
    return refuse(
      `This calendar has no classes.${unused[0] ? ` "${unused[0].text}" isn't one: ${unused[0].reason.toLowerCase()}.` : ''}`,
    );

  // An exam may give only the title of a course whose lectures give the code.
  const codesByTitle = new Map(
    named.flatMap(({ names }) =>
      names.hasCode && names.title ? [[codeKey(names.title), codeKey(names.code)] as const] : [],
    ),
  );
  const byCourse = groupBy(named, ({ names: { code, title, hasCode } }) =>
    isOwn
      ? JSON.stringify([code, title])
      : hasCode
        ? codeKey(code)
        : (codesByTitle.get(codeKey(title || code)) ?? codeKey(title || code)),
  );
  const hasCodes = named.some(({ names }) => names.hasCode);
  return ok({
    courses: [...byCourse.values()].map((own) => courseOf(own, isOwn, hasCodes)),
    daysOff: live.filter(isDayOff).flatMap(dayOffOf),
    unused,
    hasUtcTimes: calendar.hasUtcTimes,
    ...(isOwn ? ownSemesterOf(calendar) : {}),
  });
}
