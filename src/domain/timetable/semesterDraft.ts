/** A semester as its editor holds it. */
import type { Semester } from '../../types/document';
import type { FieldErrors, Result } from '../../types/result';
import { checkFields, editedText } from '../document/fields';
import { semesterSchema } from '../document/schema';
import type { Term } from './terms';

export interface SemesterDraft extends Term {
  /** What the editor started from. Whatever it doesn't edit is saved as it is here. */
  original: Semester;
  /** Null for a new semester until the switch is touched, and following the dates meanwhile. */
  isCurrent: boolean | null;
}

export const draftOfSemester = (semester: Semester): SemesterDraft => ({
  original: semester,
  name: semester.name,
  startDate: semester.startDate,
  endDate: semester.endDate,
  isCurrent: semester.isCurrent,
});

export const semesterFrom = (
  { original, name, startDate, endDate }: SemesterDraft,
  isCurrent: boolean,
): Result<Semester, FieldErrors> =>
  checkFields(semesterSchema, {
    ...original,
    name: editedText(name, original.name),
    startDate,
    endDate,
    isCurrent,
  });
