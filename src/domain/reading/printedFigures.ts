import { groupBy, mostBy } from '../values/lists';
import { cellNamed } from './columnNames';
import type { NamedTerm, TextWithRole } from './lineTerms';
import { isTotalsLine, type PrintedCredits, type PrintedTotal, totalsIn } from './printedTotals';
import type { PlacedLine } from './sections';
import type { ReadTerm, Transcript } from './transcript';
import { isNumber, numberInCell } from './words';

/** Gathers the printed totals by what they cover. */

type TermFigures = Pick<ReadTerm, 'gpa' | 'credits' | 'cumulativeGpa'>;

interface PrintedFigures extends Pick<Transcript, 'cumulativeGpa' | 'credits'> {
  byTerm: ReadonlyMap<string, TermFigures>;
  transferCredits: number;
}

function totalsOfLine(line: PlacedLine, textWith: TextWithRole): PrintedTotal[] {
  const { kind, words, heading, header } = line;
  if (kind === 'course')
    return [
      { scope: 'term', gpa: numberInCell(textWith(line, 'termGpa')) },
      { scope: 'cumulative', gpa: numberInCell(textWith(line, 'cumulativeGpa')) },
    ];
  if (kind === 'transferRemark') {
    const credits = words.filter(isNumber).at(-1)?.value ?? Infinity;
    return credits < 1000 ? [{ scope: 'transfer', credits: { credits, areEarned: true } }] : [];
  }
  if (kind !== 'totals' && kind !== 'term') return [];
  const rest = kind === 'term' ? words.slice(heading?.end ?? words.length) : words;
  if (!isTotalsLine(rest)) return [];
  const totals = totalsIn(rest);
  if (kind === 'term') return totals.map((total) => ({ ...total, scope: total.scope ?? 'term' }));
  // In a table, the credits column says which figure is the credits.
  const credits = Number(numberInCell(cellNamed(line, header, 'credits')));
  return totals.map((total) =>
    totals.length === 1 &&
    total.credits &&
    credits &&
    !total.gpa &&
    line.cells?.length === header?.names.length
      ? { ...total, credits: { credits, areEarned: false } }
      : total,
  );
}

export function printedFiguresOf(
  lines: readonly PlacedLine[],
  terms: readonly NamedTerm[],
  textWith: TextWithRole,
): PrintedFigures {
  const isOwnCourse = ({ kind, isTransfer }: PlacedLine): boolean =>
    kind === 'course' && !isTransfer;
  const withCourses = new Set(terms.filter((_, at) => isOwnCourse(lines[at] as PlacedLine)));
  const begun = new Set<string>();
  const found = lines.flatMap((line, at) => {
    const term = terms[at] as NamedTerm;
    if (withCourses.has(term)) begun.add(term.key);
    // A summary at the top may mention a term long before its courses.
    const termKey = begun.has(term.key) ? term.key : null;
    return totalsOfLine(line, textWith)
      .filter(
        ({ gpa, credits, scope }) => (gpa ?? credits) && (!line.isTransfer || scope === 'transfer'),
      )
      .map((total) => ({ ...total, termKey }));
  });
  // The only GPA in a text of several terms is the whole record's, unless it says otherwise.
  const hasOneGpa = begun.size > 1 && found.filter(({ gpa }) => gpa).length === 1;
  const covering = (wanted: PrintedTotal['scope'], totals = found) =>
    totals.filter(
      ({ scope, gpa }) => (scope ?? (hasOneGpa && gpa ? 'cumulative' : 'term')) === wanted,
    );
  const firstGpa = (totals: readonly PrintedTotal[]): string | undefined =>
    totals.find(({ gpa }) => gpa)?.gpa;
  const most = (totals: readonly PrintedTotal[]): PrintedCredits | undefined =>
    mostBy(
      totals.flatMap(({ credits }) => credits ?? []),
      ({ credits }) => credits,
    );

  const byTerm = groupBy(found, ({ termKey }) => termKey);
  return {
    byTerm: new Map(
      [...byTerm].map(([key, totals]) => [
        key ?? '',
        {
          gpa: firstGpa(covering('term', totals)),
          credits: covering('term', totals).find(({ credits }) => credits)?.credits,
          cumulativeGpa: firstGpa(covering('cumulative', totals)),
        },
      ]),
    ),
    cumulativeGpa: firstGpa(covering('cumulative', byTerm.get(null) ?? [])),
    credits: most(covering('cumulative')),
    transferCredits: most(covering('transfer'))?.credits ?? 0,
  };
}
