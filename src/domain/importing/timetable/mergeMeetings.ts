import type { Course, Meeting, Semester } from '../../../types/document';
import { isOneOff } from '../../document/courseMeetings';
import { isExamLabel, labelIn } from '../../reading/timetable/labels';
import type { ReadClass } from '../../reading/timetable/schedule';
import { includesDate } from '../../timetable/dates';
import { heldDates, isExam, timesOverlap } from '../../timetable/held';
import type { Times } from '../../timetable/timeText';
import { oncePerObject } from '../../values/oncePerObject';
import { cleanText } from '../../values/userText';
import { fewestClasses, type HeldDates, onceOn, withinSemester } from './fewestClasses';

/** A course's meetings as a timetable gives them, and what they make of those that the student has. */

type NewMeeting = Omit<Meeting, 'id' | 'courseId'>;

const isOnce = ({ dates, from, until, label, movedFrom }: ReadClass): boolean =>
  dates
    ? dates.length === 1 || isExamLabel(label) || movedFrom !== undefined
    : isOneOff({ from, until });

function heldDatesOf(read: ReadClass, all: readonly ReadClass[], semester: Semester): HeldDates[] {
  const { dates, from, until, weekdays, everyWeeks } = read;
  if (isOnce(read)) return (dates ?? [from ?? '']).map(onceOn);
  if (!dates)
    return withinSemester(
      weekdays.map((weekday) => ({
        weekday,
        from: from ?? (everyWeeks && semester.startDate),
        until,
        everyWeeks,
      })),
      semester,
    );
  const givesWay = all
    .filter((other) => isOnce(other) && !other.movedFrom && timesOverlap(other, read))
    .flatMap((other) => other.dates ?? []);
  return fewestClasses(
    read.isEndless ? dates.filter((date) => includesDate(semester, date)) : dates,
    semester,
    new Set(givesWay),
  );
}

/** Our export leaves out a class that gives way, so one that it lists was held beside this date's. */
function besideOthers(dates: HeldDates, read: ReadClass, all: readonly ReadClass[]): HeldDates {
  const { weekday, from = '' } = dates;
  const isBeside = all.some(
    (other) =>
      other !== read && !isOnce(other) && timesOverlap(other, read) && other.dates?.includes(from),
  );
  return isOneOff(dates) && isBeside ? { weekday, onlyOn: [from] } : dates;
}

export const meetingsOfClasses = (
  classes: readonly ReadClass[],
  semester: Semester,
  isOwnExport: boolean,
): NewMeeting[] =>
  classes.flatMap((read) =>
    heldDatesOf(read, classes, semester)
      .map((dates) => (isOwnExport ? besideOthers(dates, read, classes) : dates))
      .map((dates) => ({
        ...dates,
        startMinutes: read.startMinutes,
        endMinutes: read.endMinutes,
        location: cleanText(read.room) || null,
        // A one-off with a label is drawn as an exam, which an extra lecture isn't.
        label:
          (isOneOff(dates) && read.label === 'Lecture' && !read.movedFrom && !isOwnExport
            ? ''
            : read.label) || undefined,
        movedFrom: read.movedFrom,
        isImported: isOneOff(dates) && !isOwnExport ? true : undefined,
      })),
  );

/** A class with no label is the lecture. */
const kindOf = ({ label }: NewMeeting): string =>
  (labelIn(label ?? '') ?? (label || 'Lecture')).toUpperCase();

const hasSameTimes = (a: Times, b: Times): boolean =>
  a.startMinutes === b.startMinutes && a.endMinutes === b.endMinutes;

/** Which of the student's meetings a new one is, surest first. */
function likenesses(semester: Semester): ((fresh: NewMeeting, old: Meeting) => boolean)[] {
  const heldText = oncePerObject((meeting: NewMeeting) => [...heldDates(meeting, semester)].join());
  const bothRepeat = (fresh: NewMeeting, old: Meeting): boolean =>
    !isOneOff(fresh) && !isOneOff(old) && fresh.weekday === old.weekday;
  return [
    (fresh, old) =>
      hasSameTimes(fresh, old) &&
      kindOf(fresh) === kindOf(old) &&
      heldText(fresh) === heldText(old),
    (fresh, old) =>
      isOneOff(fresh) && isOneOff(old) && fresh.from === old.from && timesOverlap(fresh, old),
    (fresh, old) => bothRepeat(fresh, old) && hasSameTimes(fresh, old),
    (fresh, old) => bothRepeat(fresh, old) && kindOf(fresh) === kindOf(old),
  ];
}

/** The student's cancelled dates stay, and so does whatever the timetable doesn't say. */
function updated(
  old: Meeting,
  fresh: NewMeeting,
  semester: Semester,
  givesDates: boolean,
): Meeting {
  const skipped = [...new Set([...(old.skipped ?? []), ...(fresh.skipped ?? [])])].sort();
  const { from, until, everyWeeks, onlyOn } = fresh;
  const dates = {
    from,
    until,
    everyWeeks,
    onlyOn,
    skipped: skipped.length > 0 ? skipped : undefined,
  };
  const heldText = (meeting: HeldDates): string => [...heldDates(meeting, semester)].join();
  const saysNothing = !givesDates && (old.everyWeeks !== undefined || !everyWeeks);
  const keepsDates = saysNothing || heldText(old) === heldText({ ...old, ...dates });
  return {
    ...old,
    ...(keepsDates ? {} : dates),
    startMinutes: fresh.startMinutes,
    endMinutes: fresh.endMinutes,
    label: old.label ?? fresh.label,
    location: fresh.location ?? old.location,
  };
}

export interface CourseMeetings {
  meetings: Meeting[];
  /** The student's meetings that the timetable doesn't list, and whether it has another of each one's kind. */
  unlisted: { meeting: Meeting; isSuperseded: boolean }[];
}

export function mergeMeetings(
  fresh: readonly NewMeeting[],
  own: readonly Meeting[],
  {
    course,
    semester,
    givesDates,
    newId,
  }: { course: Course; semester: Semester; givesDates: boolean; newId: () => string },
): CourseMeetings {
  const matches = new Map<NewMeeting, Meeting>();
  const unclaimed = new Set(own);
  for (const isSame of likenesses(semester))
    for (const meeting of fresh.filter((one) => !matches.has(one))) {
      const old = [...unclaimed].find((one) => isSame(meeting, one));
      if (old && unclaimed.delete(old)) matches.set(meeting, old);
    }
  const meetings = fresh.map((meeting) => {
    const old = matches.get(meeting);
    const merged = old
      ? updated(old, meeting, semester, givesDates)
      : { ...meeting, id: newId(), courseId: course.id };
    // The course's usual room isn't said again.
    const isUsual = merged.location?.toUpperCase() === course.location?.toUpperCase();
    return isUsual && old?.location !== merged.location ? { ...merged, location: null } : merged;
  });
  const unlisted = [...unclaimed].flatMap((old) => {
    const hasSuccessor = fresh.some(
      (one) => isOneOff(one) === isOneOff(old) && kindOf(one) === kindOf(old),
    );
    // An exam that the student added is theirs, and is only offered beside another of its name.
    if (isOneOff(old) && !old.isImported)
      return hasSuccessor && isExam(old) ? { meeting: old, isSuperseded: false } : [];
    return { meeting: old, isSuperseded: hasSuccessor };
  });
  return { meetings, unlisted };
}
