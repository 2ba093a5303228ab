/** Prints a document as portals, PDFs and notes would, with figures from the tests' own arithmetic. */
import * as fc from 'fast-check';
import { changeSettings } from '../../src/domain/document/edits';
import { markOf } from '../../src/domain/document/marks';
import { cumulativeTotals, semestersWithTotals } from '../../src/domain/grades/totals';
import { NO_CHOICES } from '../../src/domain/importing/choices';
import { missingGrades, withGradesAdded } from '../../src/domain/importing/missingGrades';
import { applyPlan } from '../../src/domain/importing/plan';
import {
  offeredRulesOf,
  placedTermsOf,
  reviewOf,
  treatmentOf,
} from '../../src/domain/importing/review';
import { readPasted } from '../../src/domain/reading/pastedText';
import { rulesOf, scaleTable } from '../../src/domain/scales/rules';
import { byId } from '../../src/domain/values/lists';
import { doc, graded, pastSemester } from './builders';
import { exactGpa, exactTable } from './exact';

const marked = (c) =>
  c.grade ?? (c.exclusion === 'withdrawn' ? 'W' : ({ true: 'P', false: 'NP' }[c.passed] ?? ''));

/** Each takes a course's printed fields, or a term's totals, and gives its lines. */
export const PRINTERS = {
  'numbers on their own lines': {
    heading: (name) =>
      `Term: ${name}\nSubject Course Level Title Grade Credit Hours Quality Points R`,
    row: (c) => `    ${c.code} UG ${c.title} ${c.grade}\n${c.credits}\n${c.grade && c.points}`,
    totals: (t, all) =>
      `  Earned Hours GPA Hours Quality Points GPA\nCurrent Term:\n${t.credits}\n${t.points}\n${t.gpa}\nCumulative:\n${all.credits}\n${all.points}\n${all.gpa}`,
  },
  tabs: {
    heading: (name) =>
      `Term: ${name}\nSubject\tCourse\tCampus\tTitle\tGrade\tCredit Hours\tQuality Points`,
    row: (c) =>
      [...c.code.split(' '), 'Main', c.title, c.grade, c.credits, c.grade && c.points].join('\t'),
    totals: (t, all) =>
      `Current Term:\t${t.credits}\t${t.points}\t${t.gpa}\nCumulative:\t${all.credits}\t${all.points}\t${all.gpa}`,
  },
  'wrapped titles and page headers': {
    heading: (name) =>
      `Page 2 of 9\nName: Student, Sample\n${name}\nCourse Description Attempted Earned Grade Points`,
    row: (c) =>
      `${c.code} ${c.title.length > 20 ? `${c.title.replace(/ (?=.{8,18}$)/, '\n')}\n` : `${c.title} `}${c.credits} ${c.earned} ${c.grade} ${c.points}`,
    totals: (t, all) =>
      `Term GPA ${t.gpa} Term Totals ${t.credits} ${t.points}\nCum GPA ${all.gpa} Cum Totals ${all.credits} ${all.points}`,
  },
  'one line, with class averages': {
    heading: (name) =>
      `${name.split(' ').reverse().join(' ')} Course Description Units Attempted Units Completed Grade Grade Points Class Average Class Size`,
    row: (c) =>
      `${c.code} ${c.title} ${c.credits} ${c.earned} ${c.grade} ${c.points} ${c.grade ? 'B-' : '-'} 57`,
    totals: (t, all) => `Term GPA: ${t.gpa} Cumulative GPA: ${all.gpa}`,
    joiner: ' ',
  },
  'title first': {
    heading: (name) => name.replace(' ', ' Semester '),
    row: (c) =>
      `${c.title.padEnd(44)}${c.code}-001     ${c.credits}  ${c.grade.replace('-', '−') || '***'}`,
    totals: (t, all) =>
      `   QHRS  QPTS  GPA\nCurrent  ${t.credits}  ${t.points}  ${t.gpa}\nCumulative  ${all.credits}  ${all.points}  ${all.gpa}`,
  },
  'typed notes': {
    heading: (name) => `\n${name.toLowerCase()}`,
    row: (c, n) =>
      `${c.code} ${n % 2 ? `${c.grade} ${Number(c.credits)}` : `${Number(c.credits)} ${c.grade}`}`.toLowerCase(),
  },
  'a spreadsheet': {
    top: '\ufeffMy grades;;;;\r\n\r\nCourse;Name;Grade;Units;Term',
    row: (c) => [c.code, `"${c.title}"`, c.grade, c.credits.replace('.', ','), c.term].join(';'),
    joiner: '\r\n',
  },
};

export function printTranscript({ semesters, courses, settings }, layoutName) {
  const {
    top = 'Example University, Unofficial Transcript\nName: Student, Sample   ID: A 00000000   Printed 01/06/2027',
    heading,
    row,
    totals,
    joiner = '\n',
  } = PRINTERS[layoutName];
  const pointsOf = (c) =>
    c.credits * (exactTable(settings).find(({ letter }) => letter === c.grade)?.points ?? 0);
  const totalsOf = (list) => ({
    credits: list.reduce((sum, c) => sum + (c.grade ? c.credits : 0), 0).toFixed(3),
    points: list.reduce((sum, c) => sum + pointsOf(c), 0).toFixed(4),
    gpa: exactGpa(list, settings).replace('—', '0.00'),
  });
  const soFar = [];
  const lines = semesters.flatMap(({ id, name }) => {
    const own = courses.filter(({ semesterId }) => semesterId === id);
    soFar.push(...own);
    const rows = own.map((c, n) => {
      const earned = pointsOf(c) > 0 || c.passed ? c.credits : 0;
      return row(
        {
          ...c,
          term: name,
          grade: marked(c),
          credits: c.credits.toFixed(3),
          earned: earned.toFixed(3),
          points: pointsOf(c).toFixed(4),
        },
        n,
      );
    });
    return [heading?.(name), ...rows, totals?.(totalsOf(own), totalsOf(soFar))];
  });
  return [top, ...lines]
    .filter(Boolean)
    .join('\n')
    .replaceAll('\n', joiner)
    .replaceAll('\r\r', '\r');
}

const TERMS = {
  'Fall 2024': [
    'MATH 151|Calculus I|B+:4',
    'ENGL 101|Writing in the Arts and Sciences: Part A|A-:3',
    'CS 110|Programming in C|A:3',
    'PHYS 101L|Physics 1 Lab|C:1',
  ],
  'Spring 2025': [
    'MATH 152|Calculus II|B-:4',
    'HIST 2020|Europe Since the Fall 1989 Revolutions|A-:3',
    'CS 210|Data Structures|C+:4',
    'ART 105|Drawing I|W:2',
    'PE 100|Swimming|Pass:1',
  ],
  'Fall 2025': [
    'CS 310|Algorithms|A-:3',
    'STAT 250|Probability & Statistics|B+:4',
    'MUS 120|Music Theory|F:2',
  ],
  'Spring 2026': ['CS 340|Operating Systems|?:4', 'PHIL 220|Logic|?:3'],
};

/** A made-up student whose titles end in "I", "C" and "A", and name a term. */
export const SENIOR = doc({
  semesters: Object.keys(TERMS).map((name, n) => pastSemester(name, 2020 + n, { name })),
  courses: Object.entries(TERMS).flatMap(([semesterId, rows]) =>
    rows.flatMap((row) => {
      const [code, title, mark] = row.split('|');
      return graded(mark, { code, title, semesterId });
    }),
  ),
});

/** From a school where A− is 3.667 and GPAs have three decimals. */
export const THIRDS_TRANSCRIPT = printTranscript(
  changeSettings(SENIOR, {
    scale: 'own',
    ownScale: {
      ...scaleTable('A 4, A- 3.667, B+ 3.333, B- 2.667, C+ 2.333, C 2, F 0'),
      decimals: 3,
    },
  }),
  'wrapped titles and page headers',
);

/**
 * Reads text as the screen does, taking any rules that are offered and adding any usual grades.
 * `choose` is the student's choices, or gives them from the first review.
 */
export function paste(text, into = doc({ semesters: [] }), choose = {}) {
  const stamp = {
    id: `p${into.courses.length}.${into.semesters.length}`,
    today: '2027-01-06',
    time: 1000 + into.semesters.length,
  };
  const rules = rulesOf(into.settings);

  function review(changes) {
    const choices = { ...NO_CHOICES, ...changes };
    const read = readPasted(text, {
      rules,
      today: stamp.today,
      roles: changes.roles ?? new Map(),
      phoneZone: null,
      isUtcAsWritten: false,
    });
    if (!read.ok) return read;
    const { transcript } = read.value;
    if (!transcript) return { problem: 'It was read as a timetable.' };
    const offeredRules = offeredRulesOf(into, transcript, stamp);
    const placed = placedTermsOf(into, transcript, choices.terms, stamp);
    const under = (scale) =>
      reviewOf(
        into,
        transcript,
        { placed, offeredRules, treatment: treatmentOf(into, transcript, scale, stamp) },
        { ...choices, scale },
        stamp,
      );
    const first = under('scale' in changes ? changes.scale : offeredRules);
    const { settings } = first.merge.doc;
    const usual = missingGrades(first.draft, settings).filter(({ points }) => points !== undefined);
    const added =
      usual.length > 0 &&
      !('scale' in changes) &&
      withGradesAdded(
        settings,
        usual.map(({ letter, points }) => ({ letter, points: String(points) })),
      );
    const last = added.ok ? under(added.value) : first;
    return { ...last, transcript, offeredRules, doc: applyPlan(into, last.plan) };
  }

  return review(typeof choose === 'function' ? choose(review({})) : choose);
}

export const figuresOf = (source) => [
  ...semestersWithTotals(source).map(({ totals }) => totals.gpaText),
  ...['gpaText', 'earned', 'inProgress'].map((key) => cumulativeTotals(source)[key]),
];

export const courseLines = ({ semesters, courses }) =>
  courses
    .map((c) => [byId(semesters, c.semesterId).name, c.code, c.credits, markOf(c)].join())
    .sort();

/** Records whose titles end in letters and numbers. */
export const anyGradeRecord = fc
  .array(
    fc.array(
      fc.tuple(
        fc.constantFrom('MATH', 'CS', 'ENGL', 'BIOL', 'EE'),
        fc.constantFrom(
          ...SENIOR.courses.map((c) => c.title),
          'Vitamin B',
          'World War II',
          'Topics',
          'Organic Chemistry 2',
        ),
        fc.constantFrom(...rulesOf({ scale: '4.0' }).byLetter.keys(), 'W', 'Pass', 'Fail'),
        fc.constantFrom(0.5, 1, 1.5, 2, 3, 3, 4, 5),
      ),
      { minLength: 4, maxLength: 7 },
    ),
    { minLength: 1, maxLength: 6 },
  )
  .map((terms) =>
    doc({
      semesters: terms.map((_, n) => pastSemester(`s${n}`, 2018 + n)),
      courses: terms.flatMap((rows, n) =>
        rows.flatMap(([subject, title, mark, credits], at) =>
          graded(`${mark}:${credits}`, {
            code: `${subject} ${100 * (n + 1) + at}`,
            title,
            semesterId: `s${n}`,
          }),
        ),
      ),
    }),
  );
