import { codeAt, hasLongNumber } from './codes';
import { type ColumnName, namesCourse } from './columnNames';
import type { PlacedLine } from './sections';
import { textOf, type Words, wordsOfCell } from './words';

/** A course's line as values in columns, before anything says what the columns mean. */

export interface ReadColumn {
  /** The same whenever the text is laid out the same, so that a student's choice outlasts an edit. */
  id: string;
  /** What it holds. A table's cells can hold anything. */
  type: 'code' | 'term' | 'words' | 'grade' | 'number' | 'cell';
  /** What a header calls it. */
  name?: ColumnName;
}

export interface ReadRow {
  line: PlacedLine;
  /** By the ID of their column. */
  values: ReadonlyMap<string, string>;
}

/** Rows that share their columns. */
export interface Layout {
  columns: readonly ReadColumn[];
  rows: readonly ReadRow[];
}

/** A column's values, without the empty ones. */
export const textsIn = (rows: readonly ReadRow[], { id }: ReadColumn): string[] =>
  rows.flatMap(({ values }) => values.get(id) || []);

/** "GEO 101 - Rivers", where a table has one column for both. */
function codeAndTitle(cell: string): [string, string] {
  const words = wordsOfCell(cell);
  const code = codeAt(words, 0);
  return code && hasLongNumber(code) && code.end < words.length
    ? [code.code, titleOf(words.slice(code.end))]
    : [cell, ''];
}

/** Without the punctuation that parted it from its neighbours. */
export const titleOf = (words: Words): string => textOf(words).replace(/^[-:,* ]+|[-:,( ]+$/g, '');

/** Lines whose cells fit one header. */
export function tableLayout(lines: readonly PlacedLine[]): Layout {
  const { names = [], cells: headings = [] } = lines[0]?.header ?? {};
  const columns = headings.map((heading, at): ReadColumn => ({
    id: `${at} ${heading.toUpperCase()}`,
    type: 'cell',
    name: names[at],
  }));
  const [only, ...others] = columns.filter(({ name }) => namesCourse(name));
  const shared = others.length === 0 && only?.name !== 'title' ? only : undefined;
  const rows = lines.map((line) => {
    const values = new Map(columns.map(({ id }, at) => [id, line.cells?.[at] ?? '']));
    if (shared) {
      const [code, title] = codeAndTitle(values.get(shared.id) ?? '');
      values.set(shared.id, code).set('title', title);
    }
    return { line, values };
  });
  const title: ReadColumn = { id: 'title', type: 'cell', name: 'title' };
  return {
    rows,
    columns: columns.flatMap((column) => (column === shared ? [column, title] : column)),
  };
}
