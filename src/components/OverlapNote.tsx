import type { ReactNode } from 'react';
import { Note } from './UI/Badge';

export function OverlapNote({ other = 'another class' }: { other?: string }): ReactNode {
  return (
    <Note icon="warning" ink="caution">
      {`Overlaps ${other}`}
    </Note>
  );
}
