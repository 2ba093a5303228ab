import type { ReactNode } from 'react';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { TEMPLATES } from '../../../domain/scales/templates';
import type { ScaleTable, TableGrade } from '../../../types/document';

interface Props {
  grades: readonly TableGrade[];
  /** The school's table that is kept from before, if the editor didn't start from it. */
  keptTable?: ScaleTable;
  onChoose: (grades: readonly TableGrade[]) => void;
}

export function Templates({ grades, keptTable, onChoose }: Props): ReactNode {
  const templates = keptTable
    ? [{ name: 'Your saved table', grades: keptTable.grades }, ...TEMPLATES]
    : TEMPLATES;
  const chosen = templates.find(
    (template) => JSON.stringify(template.grades) === JSON.stringify(grades),
  );
  return (
    <Disclosure
      label="Templates"
      summary={
        chosen?.name ?? (keptTable ? 'Your saved table and more' : '10-point, thirds and more')
      }
    >
      <Chips
        label="Start from"
        options={templates.map(({ name }) => ({ value: name, label: name }))}
        chosen={chosen ? [chosen.name] : []}
        onPress={(name) =>
          onChoose(templates.find((template) => template.name === name)?.grades ?? [])
        }
      />
    </Disclosure>
  );
}
