import { memo, type ReactNode } from 'react';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { oldestFirst } from '../../../domain/document/lookups';
import { displayName } from '../../../domain/values/userText';
import type { Semester } from '../../../types/document';

/** The semesters nearest in time are offered, which at a real school is all of them. */
const MAX_EACH_WAY = 20;

interface Props {
  semesters: readonly Semester[];
  semesterId: string;
  onChoose: (semesterId: string) => void;
}

export const SemesterRow = memo(function SemesterRow({
  semesters,
  semesterId,
  onChoose,
}: Props): ReactNode {
  const newestFirst = oldestFirst(semesters).reverse();
  const index = newestFirst.findIndex(({ id }) => id === semesterId);
  const options = newestFirst
    .slice(Math.max(0, index - MAX_EACH_WAY), index + MAX_EACH_WAY)
    .map(({ id, name }) => ({ value: id, label: displayName(name) }));
  return (
    <Disclosure label="Semester" summary={displayName(newestFirst[index]?.name ?? '')}>
      <Chips
        label="Move to"
        hint="Its classes move with it and keep their week of the term. Cancelled and moved dates are dropped."
        options={options}
        chosen={[semesterId]}
        onPress={onChoose}
      />
    </Disclosure>
  );
});
