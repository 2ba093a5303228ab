import type { Category } from '../../types/document';

export const CATEGORY_NAMES: Record<Category, string> = {
  major: 'Major',
  gened: 'General education',
  elective: 'Elective',
};
