/** A calendar file's events, with their times on the wall clock. */
import ICAL from 'ical.js';
import type { Weekday } from '../../../types/document';
import type { Component, Property } from '../../timetable/calendarFile';
import { daysBetween, isKnownZone, type Moment, momentAt, weekdayOf } from '../../timetable/dates';
import { groupBy } from '../../values/lists';
import { dateExists, MINUTES_PER_DAY } from '../../values/valueSchemas';

export interface Rule {
  freq: string;
  interval?: number;
  count?: number;
  byday?: string | string[];
  wkst?: string | number;
  until?: string;
}

export interface CalendarEvent {
  /** The text of a property, or ''. */
  text: (name: string) => string;
  start: Moment | null;
  isAllDay: boolean;
  minutesLong: number;
  rule: Rule | undefined;
  until: Moment | null;
  /** The weekday of the start as the file wrote it, which UTC can put a day off. */
  writtenWeekday: Weekday | undefined;
  excluded: ReadonlySet<string>;
  added: readonly Moment[];
  /** The date of the occurrence that this one stands in for. */
  replaces: string | undefined;
}

export interface Calendar {
  events: CalendarEvent[];
  /** The values of one of the calendar's own properties. */
  values: (name: string) => string[];
  hasUtcTimes: boolean;
}

/** The library needs one kind of line end, no lines that are blank or no property, and no spaces inside a rule. */
function parse(text: string): Component[] | null {
  const tidy = text
    .replace(/^[\ufeff\s]+/, '')
    .split(/\r\n?|\n/)
    .filter((line) => /^[ \t]|:|;/.test(line) && (line.trim() !== '' || line.length > 1))
    .map((line) =>
      /^(RRULE|BEGIN|END|DT(START|END):|DURATION)/i.test(line)
        ? line.replace(/\s|;\s*$/g, '')
        : line,
    )
    .join('\r\n');
  try {
    const parsed: unknown[] = ICAL.parse(tidy);
    return (typeof parsed[0] === 'string' ? [parsed] : parsed) as Component[];
  } catch {
    return null;
  }
}

const isUtc = (value: unknown, zone: unknown): boolean =>
  /Z\s*$/.test(String(value)) || /^(Etc\/)?(UTC|GMT)$/i.test(String(zone));

/** `zone` is the one to turn UTC into: null for the phone's own, and undefined to leave it as written. */
function momentOf(
  value: unknown,
  isMarkedUtc: boolean,
  zone: string | null | undefined,
): Moment | null {
  const [, date = '', hour, minute] =
    /^(\d{4}-\d\d-\d\d)(?:T(\d\d):(\d\d))?/.exec(String(Array.isArray(value) ? value[0] : value)) ??
    [];
  const minutes = Number(hour ?? 0) * 60 + Number(minute ?? 0);
  if (!dateExists(date) || !/^(19|2\d)/.test(date) || minutes > MINUTES_PER_DAY) return null;
  return hour && isMarkedUtc && zone !== undefined
    ? momentAt(Date.parse(date) + minutes * 60_000, zone)
    : { date, minutes };
}

const hasTime = (value: unknown): boolean => /T\d\d:\d\d/.test(String(value));

function minutesIn(duration: string): number {
  try {
    return ICAL.Duration.fromString(duration).toSeconds() / 60;
  } catch {
    return 0;
  }
}

function eventOf(
  [, properties]: Component,
  fileZone: string | undefined,
  utcZone: string | null | undefined,
): CalendarEvent {
  const byName = groupBy(properties, ([name]) => name);
  const valueOf = (name: string): unknown => byName.get(name)?.[0]?.[3];
  const zoneOf = (property: Property | undefined): string | undefined =>
    (property?.[1] as { tzid?: string } | undefined)?.tzid;
  const startProperty = byName.get('dtstart')?.[0];
  const startsInUtc = isUtc(valueOf('dtstart'), zoneOf(startProperty));
  // A rule's end and its exceptions are often in UTC though its start isn't, and must not depend on the phone.
  const zone = startsInUtc ? utcZone : [zoneOf(startProperty), fileZone].find(isKnownZone);
  const moments = (name: string): Moment[] =>
    (byName.get(name) ?? []).flatMap((property) =>
      property
        .slice(3)
        .flatMap((value) => momentOf(value, isUtc(value, zoneOf(property)), zone) ?? []),
    );

  const [start = null] = moments('dtstart');
  const [end] = moments('dtend');
  const minutesLong =
    start && end
      ? daysBetween(start.date, end.date) * MINUTES_PER_DAY + end.minutes - start.minutes
      : minutesIn(String(valueOf('duration')));
  const rule = valueOf('rrule') as Rule | undefined;
  const until = momentOf(rule?.until, isUtc(rule?.until, undefined), zone);
  const written = momentOf(valueOf('dtstart'), false, undefined);
  return {
    text: (name) => String(valueOf(name) ?? ''),
    start,
    isAllDay: !hasTime(valueOf('dtstart')) || minutesLong >= MINUTES_PER_DAY - 1,
    minutesLong,
    rule,
    until: until && (hasTime(rule?.until) ? until : { ...until, minutes: MINUTES_PER_DAY }),
    writtenWeekday: written ? weekdayOf(written.date) : undefined,
    // The library's own iterator can miss an excluded date, so they are kept as a set.
    excluded: new Set(moments('exdate').map(({ date }) => date)),
    added: moments('rdate'),
    replaces: moments('recurrence-id')[0]?.date,
  };
}

export interface ZoneChoice {
  phoneZone: string | null;
  /** Some files mark local times as UTC. */
  isUtcAsWritten: boolean;
}

/** Null for a file that can't be parsed. */
export function calendarOf(
  text: string,
  { phoneZone, isUtcAsWritten }: ZoneChoice,
): Calendar | null {
  const calendars = parse(text);
  if (!calendars) return null;
  const children = calendars.flatMap(([, , own]) => own);
  const components = children.filter(([name]) => name === 'vevent');
  const named = (properties: readonly Property[], wanted: string): Property[] =>
    properties.filter(([name]) => name === wanted);
  const values = (name: string): string[] =>
    calendars
      .flatMap(([, properties]) => named(properties, name))
      .map((property) => String(property[3]));
  const starts = components.flatMap(([, properties]) => named(properties, 'dtstart'));
  const zones = [
    ...values('x-wr-timezone'),
    ...children
      .flatMap(([, properties]) => named(properties, 'tzid'))
      .map((property) => String(property[3])),
    ...starts.flatMap(([, parameters]) => (parameters as { tzid?: string }).tzid ?? []),
  ];
  const fileZone = [...new Set(zones)].find((zone) => !isUtc('', zone) && isKnownZone(zone));
  return {
    events: components.map((component) =>
      eventOf(component, fileZone, isUtcAsWritten ? undefined : (fileZone ?? phoneZone)),
    ),
    values,
    hasUtcTimes: starts.some(([, parameters, , value]) =>
      isUtc(value, (parameters as { tzid?: string }).tzid),
    ),
  };
}
