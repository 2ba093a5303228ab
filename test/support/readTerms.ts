/** Transcripts as the reader gives them, for tests of what importing makes of them. */
import { NO_CHOICES } from '../../src/domain/importing/choices';
import {
  offeredRulesOf,
  placedTermsOf,
  reviewOf,
  treatmentOf,
} from '../../src/domain/importing/review';
import { doc } from './builders';
import { STAMP } from './schedules';

/** "CS1 3 A, CS2 4 B 12.0": a code, credits, any grade and any points. A list can hold fields too. */
export const rowsOf = (rows, termKey) =>
  [rows].flat().flatMap((item) => {
    const { row: text, ...fields } = typeof item === 'string' ? { row: item } : item;
    return text.split(', ').map((row) => {
      const [code, credits, grade = '', points] = row.split(' ');
      return {
        key: `${termKey} ${code}`,
        termKey,
        code,
        title: '',
        credits,
        grade,
        points,
        ...fields,
      };
    });
  });

/** A term is its name, its rows and its printed figures. Its name is its key. */
export const transcriptOf = (terms, fields = {}) => ({
  terms: terms
    .filter(([name]) => name !== 'transfer')
    .map(([name, , printed]) => ({ key: name, name, ...printed })),
  courses: terms.flatMap(([name, rows]) => rowsOf(rows, name)),
  unused: [],
  isOwnExport: false,
  ...fields,
});

const EMPTY = doc({ semesters: [] });

export const rulesShownBy = (terms, { into = EMPTY, ...fields } = {}) =>
  offeredRulesOf(into, transcriptOf(terms, fields), STAMP);

export function reviewTerms(
  terms,
  { into = EMPTY, choices: changes, offeredRules = null, ...fields } = {},
) {
  const [transcript, choices] = [transcriptOf(terms, fields), { ...NO_CHOICES, ...changes }];
  const placed = placedTermsOf(into, transcript, choices.terms, STAMP);
  const treatment = treatmentOf(into, transcript, choices.scale, STAMP);
  const review = reviewOf(into, transcript, { placed, treatment, offeredRules }, choices, STAMP);
  return { ...review, treatment, doc: review.merge.doc };
}
