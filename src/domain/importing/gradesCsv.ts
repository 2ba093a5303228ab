/** The grade record as a spreadsheet. The paste screen reads it back. */
import Papa from 'papaparse';
import type { Course, Doc, EarlierCredits } from '../../types/document';
import type { TextFile } from '../../types/files';
import { isInProgress, markOf, markText } from '../document/marks';
import { repeatsWithAttempts } from '../document/repeats';
import { CATEGORY_NAMES } from '../grades/categories';
import { countingAttempt, standingsOf } from '../grades/standing';
import {
  cumulativeTotals,
  earlierTotals,
  earnedCreditsOf,
  semestersWithTotals,
  type Totals,
} from '../grades/totals';
import { LEFT_OUT } from '../reading/courseOfRow';
import { guardCell } from '../reading/formulaGuard';
import { EARLIER_ROW } from '../reading/lineKinds';
import { courseReference } from '../reading/transcript';
import { qualityPointsOf } from '../scales/qualityPoints';
import { gradeOf, rulesOf } from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';

const COLUMNS = [
  'Semester',
  'Code',
  'Title',
  'Credits',
  'Grade',
  'Quality points',
  'Credits earned',
  'Category',
  'Pass/fail',
  'Replaced by',
  'Term GPA',
  'Cumulative GPA',
  'Start date',
  'End date',
  'Repeat rule',
  'Repeat of',
  'Earlier grade',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

const gpaCell = ({ gpa, gpaText: text }: Totals): string => (gpa === null ? '' : text);

function earlierRow(
  doc: Doc,
  { gradedCredits, earnedCredits, majorCredits, genEdCredits }: EarlierCredits,
): CsvRow {
  return {
    Semester: EARLIER_ROW,
    Credits: gradedCredits,
    'Quality points': qualityPointsOf(earlierTotals(doc)),
    'Credits earned': earnedCredits,
    Category: [
      majorCredits !== undefined && `${majorCredits} major`,
      genEdCredits !== undefined && `${genEdCredits} general education`,
    ]
      .filter(Boolean)
      .join(', '),
  };
}

export function gradesCsv(doc: Doc, today: string): TextFile {
  const rules = rulesOf(doc.settings);
  const coursesBySemester = groupBy(doc.courses, ({ semesterId }) => semesterId);
  const names = new Map(doc.semesters.map(({ id, name }) => [id, name]));
  const references = new Map(
    doc.courses.map(({ id, code, semesterId }) => [
      id,
      courseReference(code, names.get(semesterId) ?? ''),
    ]),
  );
  const repeatsByCourse = new Map(
    repeatsWithAttempts(doc).flatMap((group) => {
      const shared = { ...group.repeat, counting: countingAttempt(group, rules) };
      return group.attempts.map((attempt) => [attempt, shared] as const);
    }),
  );

  function repeatCells(course: Course): CsvRow {
    const { codes = [], counts, earlierGrade, counting } = repeatsByCourse.get(course) ?? {};
    const standing = standingsOf(doc).of(course);
    const replacement =
      standing === 'replaced' ? (references.get(counting?.id ?? '') ?? EARLIER_ROW) : '';
    return {
      'Replaced by': standing === 'leftOut' ? LEFT_OUT : replacement,
      'Repeat rule': counts,
      'Repeat of': codes.length > 1 ? codes[0] : '',
      'Earlier grade': earlierGrade,
    };
  }

  function courseRow(course: Course): CsvRow {
    const grade = course.grade === null ? null : gradeOf(rules, course.grade);

    return {
      Code: course.code,
      Title: course.title,
      Credits: course.credits,
      Grade: course.grade ?? (isInProgress(course) ? '' : markText(markOf(course))),
      'Quality points': grade
        ? qualityPointsOf({ qualityUnits: grade.thousandths * toHundredths(course.credits) })
        : '',
      'Credits earned': earnedCreditsOf(doc, course),
      Category: CATEGORY_NAMES[course.category],
      'Pass/fail': course.passFail ? 'Yes' : '',
      ...repeatCells(course),
    };
  }

  const rows: CsvRow[] = semestersWithTotals(doc).flatMap(({ semester, totals }) =>
    (coursesBySemester.get(semester.id) ?? []).map((course) => ({
      ...courseRow(course),
      Semester: semester.name,
      'Term GPA': gpaCell(totals),
      'Start date': semester.startDate,
      'End date': semester.endDate,
    })),
  );
  if (doc.settings.earlier) rows.unshift(earlierRow(doc, doc.settings.earlier));
  Object.assign(rows.at(-1) ?? {}, { 'Cumulative GPA': gpaCell(cumulativeTotals(doc)) });
  const data = rows.map((row) => COLUMNS.map((column) => guardCell(String(row[column] ?? ''))));
  const text = Papa.unparse(
    { fields: [...COLUMNS], data },
    { quotes: (cell: string) => cell.startsWith("'") },
  );
  // Excel takes a file without a byte-order mark for the system's old code page.
  return { name: `grades-${today}.csv`, format: 'csv', text: `\ufeff${text}\r\n` };
}
