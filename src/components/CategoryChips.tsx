import { memo, type ReactNode } from 'react';
import { CATEGORIES } from '../domain/document/schema';
import { CATEGORY_NAMES } from '../domain/grades/categories';
import type { Category } from '../types/document';
import { Chips } from './UI/Chips';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

interface Props {
  label?: string;
  category: Category | undefined;
  onChoose: (category: Category) => void;
}

export const CategoryChips = memo(function CategoryChips({
  label = 'Category',
  category,
  onChoose,
}: Props): ReactNode {
  return (
    <Chips label={label} options={OPTIONS} chosen={category ? [category] : []} onPress={onChoose} />
  );
});
