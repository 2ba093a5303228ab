import { mostBy, sumOf } from '../values/lists';
import { type ColumnName, isOwnExport } from './columnNames';
import { type Layout, type ReadColumn, type ReadRow, textsIn } from './rows';

/** Gives each column a role. The student's choice comes first, then a header, then the figures. */

/** The roles that a student can give a column. */
export const ROLES = [
  'code',
  'title',
  'grade',
  'credits',
  'value',
  'points',
  'term',
  'unused',
] as const;

/** `value` is what a grade is worth, and `points` that times the credits. */
export type Role = (typeof ROLES)[number] | ColumnName;

/** By the ID of their column. */
export type Roles = ReadonlyMap<string, Role>;

/** Several columns can make up a code or a title. Every other role has one column. */
export const isSharedRole = (role: Role): boolean => ['code', 'title', 'unused'].includes(role);

export const columnsWith = (layout: Layout, roles: Roles, role: Role): ReadColumn[] =>
  layout.columns.filter(({ id }) => roles.get(id) === role);

export const hasRole = (roles: Roles, role: Role): boolean => [...roles.values()].includes(role);

export const mostAre = (texts: readonly string[], fits: (text: string) => unknown): boolean =>
  texts.filter(fits).length > texts.length / 2;

/** "Course" heads the code at one school and the title at another, and "Subject" may be half of the code. */
function roleOfCourseColumn(column: ReadColumn, { columns, rows }: Layout): Role {
  const hasTitle = columns.some(({ name }) => name === 'title');
  const wholeCode = [
    ...columns.filter(({ name }) => name === 'code'),
    ...columns.filter(({ name }) => name === 'course'),
  ].find((other) =>
    mostAre(textsIn(rows, other), (text) => /^\d*[a-z][a-z& ]{0,8}[-. ]?\d{2}/i.test(text)),
  );
  if (wholeCode) return column === wholeCode ? 'code' : hasTitle ? 'unused' : 'title';
  return hasTitle || mostAre(textsIn(rows, column), (text) => /^[^a-z]{1,8}$/.test(text))
    ? 'code'
    : 'title';
}

/** What the student and the header say. Points are left for the figures to tell apart. */
export function toldRoles(layout: Layout, chosen: Roles): Roles {
  const roles = new Map(
    [...chosen].filter(([id]) => layout.columns.some((column) => column.id === id)),
  );
  const byStudent = new Map(roles);
  const isOwn = isOwnExport(layout.rows[0]?.line.header);
  for (const column of layout.columns) {
    const { id, name } = column;
    if (!name || roles.has(id) || (name === 'points' && !isOwn)) continue;
    const role = name === 'course' ? roleOfCourseColumn(column, layout) : name;
    roles.set(
      id,
      hasRole(isSharedRole(role) ? byStudent : roles, role) && role !== 'code' ? 'unused' : role,
    );
  }
  return roles;
}

/** Words that differ from row to row: a campus or "Core" is the same in many, and a date has no letters. */
function wordiness(rows: readonly ReadRow[], column: ReadColumn): number {
  const texts = textsIn(rows, column);
  const distinct = [...new Set(texts)];
  const letters = sumOf(distinct, (text) =>
    /\d[:/]\d/.test(text) ? 0 : text.replace(/[\d\s.,:/-]/g, '').length,
  );
  return (letters * distinct.length) / Math.max(1, texts.length);
}

export function withTitleRole(layout: Layout, roles: Roles): Roles {
  if (hasRole(roles, 'title')) return roles;
  const { columns, rows } = layout;
  const free = columns.filter(
    (column) =>
      column.type === 'words' &&
      !roles.has(column.id) &&
      wordiness(rows, column) > 0 &&
      !mostAre(textsIn(rows, column), (text) => /\b(UG|GR)$/.test(text)),
  );
  const firstUsed = columns.findIndex(({ id }) =>
    ['grade', 'credits'].includes(roles.get(id) ?? ''),
  );
  const afterCode = columns.slice(
    columns.findIndex(({ type }) => type === 'code'),
    firstUsed,
  );
  const usual = free.filter(
    (column) => afterCode.includes(column) && textsIn(rows, column).length >= rows.length / 2,
  );
  const title = mostBy(usual.length > 0 ? usual : free, (column) => wordiness(rows, column));
  if (!title) return roles;
  // A letter or a small number that has no role, and follows the title, is the end of it: "Calculus I".
  const endings = afterCode
    .slice(afterCode.indexOf(title) + 1)
    .filter(
      (column) =>
        afterCode.includes(title) &&
        column.type !== 'words' &&
        !roles.has(column.id) &&
        textsIn(rows, column).every((text) => text.length === 1),
    );
  // In notes, some rows have the title before the code, and some after it.
  const elsewhere = free.filter(
    (column) =>
      columns.indexOf(column) < firstUsed &&
      !rows.some(({ values }) => values.get(column.id) && values.get(title.id)),
  );
  return new Map([
    ...roles,
    ...[title, ...endings, ...elsewhere].map(({ id }) => [id, 'title'] as const),
  ]);
}
