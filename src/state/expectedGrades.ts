import { coursesIn } from '../domain/document/lookups';
import { neededGrades, withExpected } from '../domain/grades/projection';
import { commitEdit } from './document';
import { commitEditWithUndo } from './undo';

export const setExpected = (courseId: string, letter: string | undefined): boolean =>
  commitEdit((doc) => withExpected(doc, new Map([[courseId, letter]])));

export const fillInNeededGrades = (semesterId: string, targetGpa: number): boolean =>
  commitEditWithUndo(
    (doc) => withExpected(doc, neededGrades(doc, semesterId, targetGpa)),
    'Expected grades filled in',
  );

export const clearExpected = (semesterId: string): boolean =>
  commitEditWithUndo(
    (doc) =>
      withExpected(
        doc,
        new Map(coursesIn(doc.courses, semesterId).map(({ id }) => [id, undefined])),
      ),
    'Expected grades cleared',
  );
