import type { ReactNode } from 'react';
import { Note } from './UI/Badge';

export function PlanNotes({ notes }: { notes: readonly string[] }): ReactNode {
  return notes.length > 0 && <Note icon="information-circle-outline">{notes.join(' ')}</Note>;
}
