import { gradesCsv } from '../domain/importing/gradesCsv';
import { calendarFile } from '../domain/timetable/calendarFile';
import { timetableOf } from '../domain/timetable/meetings';
import type { Semester } from '../types/document';
import { refuse } from '../types/result';
import { deviceTimeZone } from '../utils/deviceClock';
import { useClock } from './clock';
import { tell } from './dialog';
import { currentDoc } from './document';
import { exportCalendar, exportFiles } from './files';

/** The timetable and the grades as files. Apart from the other actions, so that their libraries load only when used. */

export async function exportTimetable(semester: Semester | undefined): Promise<void> {
  const file = semester
    ? calendarFile(timetableOf(currentDoc(), semester), Date.now(), deviceTimeZone())
    : refuse('Set a current semester first.');
  await (file.ok
    ? exportCalendar(file.value)
    : tell("Couldn't export the timetable", file.problem));
}

export async function exportGrades(): Promise<void> {
  const doc = currentDoc();
  if (doc.courses.length === 0 && !doc.settings.earlier)
    return tell("Couldn't export your grades", 'There are no courses yet.');
  await exportFiles([gradesCsv(doc, useClock.getState().date)]);
}
