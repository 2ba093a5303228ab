import { putSemester, removeSemester } from '../domain/document/edits';
import { coursesIn, currentSemester } from '../domain/document/lookups';
import { markCurrent, withCurrentMarked } from '../domain/timetable/current';
import { includesDate } from '../domain/timetable/dates';
import { dayOffOn } from '../domain/timetable/held';
import { longDayText, weekdayAndDayText } from '../domain/timetable/timeText';
import { byId } from '../domain/values/lists';
import { displayName } from '../domain/values/userText';
import { counted } from '../domain/values/wording';
import type { Semester } from '../types/document';
import { readClock } from '../utils/deviceClock';
import { confirmThenAct, deleteQuestion } from './dialog';
import { currentDoc } from './document';
import { commitEditWithUndo, commitSave } from './undo';

/** `moved` are the others that change to make room for it. One Undo takes back all. */
export const saveSemester = (semester: Semester, moved: readonly Semester[]): boolean =>
  commitSave(
    (doc) => [...moved, semester].reduce(putSemester, withCurrentMarked(doc, readClock().date)),
    `${displayName(semester.name)} saved`,
  );

export function makeCurrent(semesterId: string): void {
  const semester = byId(currentDoc().semesters, semesterId);
  if (!semester) return;
  commitSave((doc) => markCurrent(doc, semester), `${displayName(semester.name)} is current`);
}

export const takeTodayOff = (): Promise<boolean | null> =>
  confirmThenAct(() => {
    const { date } = readClock();
    const semester = currentSemester(currentDoc(), date);
    if (!semester || !includesDate(semester, date) || dayOffOn(semester, date)) return null;
    const daysOff = [...(semester.daysOff ?? []), { name: '', startDate: date, endDate: date }];
    return {
      question: {
        title: 'Make today a day off?',
        message: `The classes of ${longDayText(date)} leave Today and the widget. A one-off, such as an exam, stays.`,
        confirm: 'Day off',
      },
      facts: semester.id,
      act: () =>
        commitEditWithUndo(
          (doc) => putSemester(doc, { ...semester, daysOff }),
          `${weekdayAndDayText(date)} is a day off`,
        ),
    };
  });

export const deleteSemester = (id: string): Promise<boolean | null> =>
  confirmThenAct(() => {
    const { semesters, courses } = currentDoc();
    const semester = byId(semesters, id);
    if (!semester) return null;
    const name = displayName(semester.name);
    const count = coursesIn(courses, id).length;
    const message =
      count === 0
        ? 'It has no courses.'
        : `This also deletes its ${counted(count, 'course')}, with all grades and classes.`;
    return {
      question: deleteQuestion(name, message),
      act: () => commitEditWithUndo((doc) => removeSemester(doc, id), `${name} deleted`),
    };
  });
