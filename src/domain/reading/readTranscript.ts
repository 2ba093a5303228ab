import { ok, refuse, type Result } from '../../types/result';
import { MAX_POINTS } from '../document/settingsSchema';
import { findGrade, type GradingRules } from '../scales/rules';
import { groupBy, mostBy, sumOf } from '../values/lists';
import { creditsShort } from '../values/numbers';
import { isOwnExport, isTableHeader } from './columnNames';
import { withContinuations } from './continuations';
import { type CourseFacts, courseOfRow, earlierCreditsOf, textWithRole } from './courseOfRow';
import { withFigureRoles } from './figureRoles';
import { withLineBreaksMended } from './lineBreaks';
import { coursesOfLines } from './lineCourses';
import { sortLines } from './lineKinds';
import { linesOf } from './lines';
import { termsOfLines, type TextWithRole } from './lineTerms';
import { isMarkWord } from './marks';
import { printedFiguresOf } from './printedFigures';
import { mostAre, type Roles, toldRoles, withTitleRole } from './roles';
import { type Layout, type ReadRow, tableLayout, textsIn } from './rows';
import { type PlacedLine, withSections } from './sections';
import { textLayout } from './textLayout';
import { type ExampleValue, type ReadCourse, type Transcript, TRANSFER_KEY } from './transcript';
import { numberInCell } from './words';

/** Text to a transcript: a kind for each line, then a role for each column, then the courses. */

const MAX_COURSES = 1000;

function layoutsOf(lines: readonly PlacedLine[], rules: GradingRules, today: string): Layout[] {
  const rows = lines.filter(
    ({ kind, isTransfer, isTableRow }) => kind === 'course' && (isTableRow || !isTransfer),
  );
  const byHeader = groupBy(
    rows,
    ({ isTableRow, header }) => isTableRow && header?.cells?.join('\t'),
  );
  return [...byHeader].map(([header, own]) =>
    header ? tableLayout(own) : textLayout(own, rules, today),
  );
}

interface ReadLayout {
  layout: Layout;
  roles: Roles;
}

function rowFinder(
  layouts: readonly ReadLayout[],
): (line: PlacedLine) => (ReadLayout & { row: ReadRow }) | undefined {
  const byLine = new Map(
    layouts.flatMap((read) => read.layout.rows.map((row) => [row.line, { ...read, row }] as const)),
  );
  return (line) => byLine.get(line);
}

/** The fullest row of the largest layout. */
function exampleOf(layouts: readonly ReadLayout[]): ExampleValue[] {
  const largest = mostBy(layouts, ({ layout }) => layout.rows.length);
  if (!largest || isOwnExport(largest.layout.rows[0]?.line.header)) return [];
  const { layout, roles } = largest;
  const usual = layout.columns.filter(
    (column) =>
      roles.has(column.id) || textsIn(layout.rows, column).length > layout.rows.length / 2,
  );
  const row = mostBy(layout.rows, ({ values }) => usual.filter(({ id }) => values.get(id)).length);
  return layout.columns.flatMap(({ id }) => {
    const text = row?.values.get(id);
    return text ? { columnId: id, text, role: roles.get(id) ?? 'unused' } : [];
  });
}

/** Transfer credit that a total shows, and no row lists. */
function unlistedTransfer(courses: readonly ReadCourse[], total: number): ReadCourse[] {
  const listed = sumOf(
    courses.filter(({ termKey }) => termKey === TRANSFER_KEY),
    ({ credits }) => Number(credits),
  );
  const credits = creditsShort(total, listed);
  return credits > 0
    ? [
        {
          key: TRANSFER_KEY,
          termKey: TRANSFER_KEY,
          code: 'Transfer total',
          title: '',
          credits: String(credits),
          grade: '',
        },
      ]
    : [];
}

/** Refuses only a text with too many courses. `transcriptProblem` says whether the rest is of use. */
export function readTranscript(
  text: string,
  rules: GradingRules,
  today: string,
  chosen: Roles,
): Result<Transcript> {
  const sorted = sortLines(withLineBreaksMended(linesOf(text, isTableHeader), today), rules, today);
  if (sorted.filter(({ kind }) => kind === 'course').length > MAX_COURSES)
    return refuse('That is over 1,000 courses. Paste only your own.');
  const lines = withSections(withContinuations(sorted, rules));

  const told = layoutsOf(lines, rules, today).map((layout) => ({
    layout,
    roles: toldRoles(layout, chosen),
  }));
  const toldRowOf = rowFinder(told);
  const textWith: TextWithRole = (line, role) => {
    const found = toldRowOf(line);
    return found ? textWithRole(found.row, found.layout, found.roles, role) : '';
  };
  const lineTerms = termsOfLines(lines, textWith);
  const { byTerm, transferCredits, ...overall } = printedFiguresOf(lines, lineTerms, textWith);

  const termKeys = new Map(lines.map((line, at) => [line, lineTerms[at]?.key ?? '']));
  const layouts = told.map(({ layout, roles }) => {
    const terms = [...groupBy(layout.rows, ({ line }) => termKeys.get(line) ?? '')].map(
      ([key, rows]) => ({ rows, gpa: byTerm.get(key)?.gpa }),
    );
    return { layout, roles: withTitleRole(layout, withFigureRoles(layout, roles, terms, rules)) };
  });
  const rowOf = rowFinder(layouts);
  const courseOf = (line: PlacedLine): CourseFacts | null => {
    const found = rowOf(line);
    return found ? courseOfRow(found.row, found.layout, found.roles) : null;
  };
  const { courses, unused } = coursesOfLines(lines, lineTerms, courseOf, rules);

  const inUse = new Set(
    [...courses, ...unused.map(({ course }) => course)].map(({ termKey }) => termKey),
  );
  const terms = [...groupBy(lineTerms, ({ key }) => key)].flatMap(([key, [term]]) =>
    term && inUse.has(key) ? { ...term, ...byTerm.get(key) } : [],
  );
  return ok({
    ...overall,
    terms,
    courses: [...courses, ...unlistedTransfer(courses, transferCredits)],
    unused,
    example: exampleOf(layouts),
    kinds: lines.map(({ kind }) => kind),
    isOwnExport: lines.some(({ header }) => isOwnExport(header)),
    earlier: lines.flatMap((line) => (line.kind === 'earlier' && earlierCreditsOf(line)) || [])[0],
  });
}

/** Why a transcript is of no use as it was read, or null. */
export function transcriptProblem(
  { courses, terms, earlier }: Transcript,
  rules: GradingRules,
): string | null {
  if (courses.length === 0 && !earlier)
    return 'No courses were found. Each needs a code or a title, and its credits, such as "MATH 151 4 B+".';
  const graded = courses.filter(
    ({ grade, termKey }) => termKey !== TRANSFER_KEY && grade !== '' && !isMarkWord(grade),
  );
  const numbers = graded.filter(({ grade }) => numberInCell(grade) && !findGrade(rules, grade));
  const printsGpa = terms.some(({ gpa }) => Number(gpa) > 0);
  if (numbers.length > graded.length / 2) {
    if (
      mostAre(
        numbers.map(({ grade }) => grade),
        (grade) => Number(grade) > MAX_POINTS,
      )
    )
      return "These are marks out of 100, which can't be turned into a GPA. Paste a version with letter grades, or type the letters in their place.";
    if (!printsGpa && !numbers.some(({ points }) => points))
      return 'These grades are numbers that your scale doesn\'t have. In Settings, choose "My school\'s" under Grading scale and enter its table, then read this again.';
  }
  return printsGpa && courses.every(({ grade }) => grade === '')
    ? 'It prints a GPA, and no grades were found beside its courses. Copy the page again, with its grades.'
    : null;
}
