import { memo, type ReactNode } from 'react';
import { CATEGORY_NAMES } from '../constants/categories';
import { CATEGORIES } from '../domain/document/schema';
import type { Category } from '../types/document';
import { Chips } from './UI/Chips';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

interface Props {
  label?: string;
  category: Category;
  onChoose: (category: Category) => void;
}

export const CategoryChips = memo(function CategoryChips({
  label = 'Category',
  category,
  onChoose,
}: Props): ReactNode {
  return <Chips label={label} options={OPTIONS} chosen={[category]} onPress={onChoose} />;
});
