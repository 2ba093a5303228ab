import type { ReactNode } from 'react';
import { hasSameDates } from '../domain/timetable/guessedDates';
import { displayName } from '../domain/values/userText';
import { listText } from '../domain/values/wording';
import type { Semester } from '../types/document';
import { Note } from './UI/Badge';

interface Props {
  before: readonly Semester[];
  after: readonly Semester[];
}

/** Names the semesters whose guessed dates saving would move. */
export function MovedSemesters({ before, after }: Props): ReactNode {
  const saved = new Map(after.map((semester) => [semester.id, semester]));
  const names = before
    .filter((old) => !hasSameDates(old, saved.get(old.id) ?? old))
    .map(({ name }) => displayName(name));
  if (names.length === 0) return null;
  return (
    <Note icon="calendar-outline">{`Saving moves the guessed dates of ${listText(names)}, to keep your semesters in order.`}</Note>
  );
}
