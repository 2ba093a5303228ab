import type { Mark } from '../domain/document/marks';
import { withBlanksFilled, withExpected, withoutExpected } from '../domain/grades/projection';
import { commitEdit } from './document';
import { commitEditWithUndo } from './undo';

export const setExpected = (courseId: string, mark: Mark | undefined): boolean =>
  commitEdit((doc) => withExpected(doc, new Map([[courseId, mark]])));

export const setSemesterTarget = (semesterId: string, targetGpa: number | undefined): boolean =>
  commitEdit((doc) => ({
    ...doc,
    semesters: doc.semesters.map((old) => (old.id === semesterId ? { ...old, targetGpa } : old)),
  }));

export const fillInBlanks = (semesterId: string, targetGpa: number): boolean =>
  commitEditWithUndo(
    (doc) => withBlanksFilled(doc, semesterId, targetGpa),
    'Expected grades filled in',
  );

export const fillInAgain = (semesterId: string, targetGpa: number): boolean =>
  commitEditWithUndo(
    (doc) => withBlanksFilled(withoutExpected(doc, semesterId), semesterId, targetGpa),
    'Expected grades filled in again',
  );

export const clearExpected = (semesterId: string): boolean =>
  commitEditWithUndo((doc) => withoutExpected(doc, semesterId), 'Expected grades cleared');
