import type { ReactNode } from 'react';
import { Toggle } from '../../../components/UI/Toggle';

/** For a pasted course that was taken for one of the student's by a guess. */
export function SameCourseToggle({
  isNew,
  onChange,
}: {
  isNew: boolean | undefined;
  onChange: (isNew: boolean) => void;
}): ReactNode {
  return (
    <Toggle
      label="I already have this course"
      hint="Turn this off to add it as a new one."
      value={!isNew}
      onChange={(isHad) => onChange(!isHad)}
    />
  );
}
