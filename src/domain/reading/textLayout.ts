import type { GradingRules } from '../scales/rules';
import { commonest, mostBy, sumOf } from '../values/lists';
import { align, type Alignment, patternOf } from './alignment';
import type { ColumnName, Header } from './columnNames';
import { bareGrade, isLetter } from './marks';
import { type Layout, type ReadColumn, type ReadRow, titleOf } from './rows';
import { partsOfRows, type RowParts } from './rowShapes';
import type { PlacedLine } from './sections';
import { cellsOf, isNumber, numberTextOf, textOf, type Word, type Words, wordSet } from './words';

/** Finds the columns of rows that have no cells to go by. */

type Places = Alignment['places'];

/** In notes, "3 A" and "A 3" come mixed. */
function swappedPlaces({ shape, after }: RowParts, pattern: string): Places | null {
  if (!/^(G[ID]|[ID]G)$/.test(pattern)) return null;
  const { places } = align(shape, [...pattern].reverse().join(''));
  const grade = after[places[pattern.startsWith('G') ? 1 : 0] ?? -1];
  const isSure =
    grade && (grade.key.length > 1 ? shape[after.indexOf(grade)] === 'G' : grade.key !== 'I');
  return isSure && !places.includes(undefined) ? [...places].reverse() : null;
}

/** "Calculus I 3.000" has no grade where every graded row has its points too. */
function withoutTitleLetter({ after, shape }: RowParts, pattern: string, places: Places): Places {
  const [first = -1] = places;
  const word = after[first];
  if (!pattern.startsWith('G') || !word || word.startsCell || first === 0) return places;
  const hasOneNumber = places.filter((place) => place !== undefined).length === 2;
  const mayEndTitle =
    word.key === 'I' || shape[first] === 'U' || (pattern.length > 2 && /^[A-E]$/.test(word.key));
  return hasOneNumber && mayEndTitle ? [undefined, ...places.slice(1)] : places;
}

function placesFinder(pattern: string): (row: RowParts) => Places {
  const known = new Map<string, Places>();
  return (row) => {
    const places = known.get(row.shape) ?? align(row.shape, pattern).places;
    known.set(row.shape, places);
    return (
      (places.some((place) => place === undefined || row.shape[place] === '-') &&
        swappedPlaces(row, pattern)) ||
      withoutTitleLetter(row, pattern, places)
    );
  };
}

/** The row's words by column. Those before the first figure are `start`, and those after the last are `end`. */
function spansOf({ after, shape }: RowParts, pattern: string, places: Places): Map<string, Words> {
  const spans = new Map<string, Words>();
  let [place, column] = [-1, -1];
  const addWordsUpTo = (nextPlace: number, nextColumn: number, otherwise: string): void => {
    const words = after.slice(place + 1, nextPlace);
    const own = pattern.indexOf('W', column + 1);
    if (words.length > 0) spans.set(own >= 0 && own < nextColumn ? String(own) : otherwise, words);
  };
  const filled = places.flatMap((found, at) => (found === undefined ? [] : { found, at }));
  filled
    .sort((a, b) => a.found - b.found)
    .forEach(({ found, at }) => {
      addWordsUpTo(found, at, place < 0 ? 'start' : 'between');
      if (shape[found] !== '-') spans.set(String(at), after.slice(found, found + 1));
      [place, column] = [found, at];
    });
  addWordsUpTo(after.length, pattern.length, place < 0 ? 'start' : 'end');
  return spans;
}

/** How many words start nearly every title: a campus or a level, which is a column of its own. */
function sharedWordCount(starts: readonly Words[], header: Header | undefined): number {
  const isNamed = header?.names.includes('aside') ?? false;
  const isShared = (count: number): boolean => {
    const leads = starts
      .filter((words) => words.length > count)
      .map((words) => textOf(words.slice(0, count)));
    const lead = commonest(leads) ?? '';
    const rows = leads.filter((other) => other === lead).length;
    return rows >= starts.length * 0.9 && (isNamed ? rows >= 2 : rows >= 4 && lead.length <= 4);
  };
  let count = 0;
  while (starts.length > 0 && isShared(count + 1)) count += 1;
  return count;
}

/** A level ends the campus, and the title follows it. */
const LEVELS = wordSet('UG GR UGRD GRAD');
const MAX_CAMPUS_WORDS = 6;

/** Parts the words before the figures into as many cells as most rows have. */
function startCells(
  starts: readonly Words[],
  header: Header | undefined,
): (words: Words) => Words[] {
  const filled = starts.filter((words) => words.length > 0);
  const usual = commonest(filled.map((words) => cellsOf(words).length)) ?? 1;
  const regular = filled.map(cellsOf).filter((cells) => cells.length === usual);
  if (usual > 1 && regular.length > filled.length / 2) {
    const lengthAt = (at: number): number =>
      sumOf(regular, (cells) => textOf(cells[at] ?? []).length);
    const places = [...Array(usual).keys()];
    const widest = mostBy(places, lengthAt);
    return (words) =>
      cellsOf(words).length === usual
        ? cellsOf(words)
        : places.map((at) => (at === widest ? words : []));
  }
  const levelAt = (words: Words): number =>
    words.slice(0, MAX_CAMPUS_WORDS).findIndex(({ key }) => LEVELS.has(key));
  if (filled.filter((words) => levelAt(words) >= 0).length > filled.length / 2)
    return (words) => [words.slice(0, levelAt(words) + 1), words.slice(levelAt(words) + 1)];
  const shared = sharedWordCount(filled, header);
  if (shared <= 0) return (words) => [words];
  return (words) =>
    words.length > shared ? [words.slice(0, shared), words.slice(shared)] : [[], words];
}

const FIGURE_NAMES: readonly (ColumnName | undefined)[] = [
  'grade',
  'mark',
  'credits',
  'earned',
  'points',
  'otherFigure',
];

/** A header is believed where its figures come in the order of the rows' own. */
function namesOfFigures(pattern: string, header: Header | undefined): (ColumnName | undefined)[] {
  const names = header?.names.filter((name) => FIGURE_NAMES.includes(name)) ?? [];
  const types = [...pattern.replace(/W/g, '')];
  const fits = types.every((type, at) =>
    names[at] === 'grade'
      ? type === 'G' || !pattern.includes('G')
      : names[at] === 'otherFigure' || (names[at] && type !== 'G'),
  );
  return fits ? names : [];
}

const hasLetterBesideNumber = ({ shape, after }: RowParts): boolean =>
  [...shape.matchAll(/[IDM]-*G|G(?=-*[IDM])|G$/g)].some(({ 0: found, index }) =>
    isLetter(bareGrade(after[index + found.length - 1]?.text ?? '')),
  );

export function textLayout(
  lines: readonly PlacedLine[],
  rules: GradingRules,
  today: string,
): Layout {
  const parts = partsOfRows(lines, rules, today);
  const graded = parts.filter(hasLetterBesideNumber);
  const complete = parts.filter(({ shape }) => /[IDM].*[IDMG]/.test(shape));
  const models = [graded, complete].find((rows) => rows.length > 0) ?? parts;
  const pattern = patternOf(
    models.map(({ shape }) => shape),
    graded.length > 0,
  );
  const header = commonest(models.map(({ line }) => line.header));
  const placesOf = placesFinder(pattern);
  const spans = parts.map((row) => spansOf(row, pattern, placesOf(row)));
  const split = startCells(
    spans.map((own) => own.get('start') ?? []),
    header,
  );
  const idOf = (name: string): string => `${pattern} ${name}`;

  const rows = parts.map(({ line, term, before }, at): ReadRow => {
    const own = spans[at] ?? new Map<string, Words>();
    const texts: [string, string][] = [
      ['term', term],
      ['before', titleOf(before)],
      ['code', line.code?.code ?? ''],
      ...split(own.get('start') ?? []).map((words, cell): [string, string] => [
        `start ${cell}`,
        titleOf(words),
      ]),
      ...[...own].map(([name, words]): [string, string] => [
        name,
        words.length === 1 && isNumber(words[0])
          ? numberTextOf(words[0] as Word)
          : titleOf(words) && textOf(words),
      ]),
    ];
    return { line, values: new Map(texts.map(([name, text]) => [idOf(name), text])) };
  });

  const names = namesOfFigures(pattern, header);
  const figures = [...pattern].map((type, at): ReadColumn => ({
    id: idOf(String(at)),
    type: type === 'W' ? 'words' : type === 'G' ? 'grade' : 'number',
    name: type === 'W' ? undefined : names[pattern.slice(0, at).replace(/W/g, '').length],
  }));
  const words = (name: string): ReadColumn => ({ id: idOf(name), type: 'words' });
  return {
    rows,
    columns: [
      { id: idOf('term'), type: 'term', name: 'term' },
      words('before'),
      { id: idOf('code'), type: 'code', name: 'code' },
      ...split([]).map((_, cell) => words(`start ${cell}`)),
      ...figures,
      words('end'),
    ],
  };
}
