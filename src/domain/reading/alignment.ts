import { groupBy, mostBy } from '../values/lists';

/**
 * Lines a row's words up with the columns that most rows have. Both are written a character a word:
 *
 *     G  a grade                        I  a whole number       W  any other word
 *     U  a short word in capitals       D  a decimal            -  a dash or a unit
 *                                       M  a mark or a class size
 *
 * In a pattern, W stands for any run of words. Words before and after it are always allowed.
 */

export interface Alignment {
  score: number;
  /** For each column of the pattern, the place of its word in the row. */
  places: (number | undefined)[];
}

const FULL = 3;
/** How well a word (the first character) fits a column (the second) of another type. */
const PARTLY: Partial<Record<string, number>> = {
  UG: 2,
  IM: 2,
  MI: 2,
  ID: 2,
  DI: 2,
  MG: 1,
  '-G': 1,
};
const COST = { skippedFigure: 2, skippedWord: 4, skippedColumn: 0.1 };
/** Of equal fits, the one with the later words and the earlier columns wins. */
const TIE_BREAK = { word: 0.0001, column: 0.001 };
/** A row's figures are among its last words. */
const MAX_FIGURES = 14;

function fitOf(word: string, column: string, shape: string): number {
  if (word === column) return FULL;
  // "Chemistry 2 3.00" has its credits, so the 2 isn't them.
  const isOtherNumber = /^(ID|DI)$/.test(word + column);
  return isOtherNumber && shape.includes(column) ? 0 : (PARTLY[word + column] ?? 0);
}

function costOfSkipping(words: string, columns: string): number {
  const cost = COST.skippedColumn * columns.length;
  if (columns.includes('W') && /[WU]/.test(words)) return cost;
  const figures = words.replace(/[W-]/g, '').length;
  return cost + COST.skippedFigure * figures + (words.includes('W') ? COST.skippedWord : 0);
}

interface Step {
  place: number;
  column: number;
  score: number;
  previous?: Step;
}

export function align(shape: string, pattern: string): Alignment {
  const steps: Step[] = [];
  const figurePlaces = [...shape].flatMap((word, place) => (word === 'W' ? [] : place));
  for (const place of figurePlaces.slice(-MAX_FIGURES)) {
    [...pattern].forEach((type, column) => {
      const fit = fitOf(shape.charAt(place), type, shape);
      if (fit === 0) return;
      const own = fit + TIE_BREAK.word * place - TIE_BREAK.column * column;
      let best: Step = { place, column, score: own };
      for (const previous of steps) {
        if (previous.place >= place || previous.column >= column) continue;
        const skipped = costOfSkipping(
          shape.slice(previous.place + 1, place),
          pattern.slice(previous.column + 1, column),
        );
        const score = previous.score + own - skipped;
        if (score > best.score) best = { place, column, score, previous };
      }
      steps.push(best);
    });
  }
  const last = mostBy(steps, ({ score }) => score);
  const places: Alignment['places'] = [...pattern].map(() => undefined);
  for (let step = last; step; step = step.previous) places[step.column] = step.place;
  return { score: last?.score ?? 0, places };
}

const MAX_SHAPES = 12;
const MAX_COLUMNS = 10;

/** The row's own figures as a pattern, and each of its endings, since a title may end in a figure. */
function patternsIn(shape: string): string[] {
  const own = shape.replace(/-/g, '').replace(/W+/g, 'W').replace(/W$/, '').slice(-MAX_COLUMNS);
  return [...own].flatMap((type, at) => (type === 'W' ? [] : own.slice(at))).reverse();
}

/** The columns that over half of the rows fill. */
export function patternOf(shapes: readonly string[], needsGrade: boolean): string {
  const common = [...groupBy(shapes, (shape) => shape.replace(/U/g, 'W').replace(/W+/g, 'W'))]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_SHAPES);
  const candidates = [...new Set(common.flatMap(([shape]) => patternsIn(shape)))];
  const scoreOf = (pattern: string): number =>
    common.reduce((sum, [shape, rows]) => {
      const { score, places } = align(shape, pattern);
      const unfilled = places.filter(
        (place, column) => place === undefined && pattern[column] !== 'W',
      );
      return (
        sum + rows.length * (score - FULL * unfilled.length - COST.skippedColumn * pattern.length)
      );
    }, 0);
  return (
    mostBy(
      candidates.filter(
        (pattern) => /[IDM]/.test(pattern) && (!needsGrade || pattern.includes('G')),
      ),
      scoreOf,
    ) ?? (needsGrade ? 'G' : 'I')
  );
}
