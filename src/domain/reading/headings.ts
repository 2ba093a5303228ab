import { oncePerObject } from '../values/oncePerObject';
import { hasAnyOf, hasDecimals, type Words, wordSet } from './words';

/** Headings and remarks that change how the rows near them are read. */

/** No heading is longer, and the limit keeps the patterns below off a whole page of words. */
const MAX_LABEL_WORDS = 14;

const labelOf = oncePerObject((words: Words): string =>
  words.length > MAX_LABEL_WORDS ? '' : words.map(({ key }) => key).join(' '),
);

const says =
  (pattern: RegExp) =>
  (words: Words): boolean =>
    pattern.test(labelOf(words));

const TRANSFER =
  '(TRANSFER(RED)? (CREDITS?|COURSES?|COURSEWORK|WORK|INFORMATION)|ADVANCED PLACEMENT|(TEST|AP|IB|EXAM|EXTERNAL) CREDITS?)';

export const mentionsTransfer = says(new RegExp(`\\b${TRANSFER}\\b`));

export const opensTransfer = says(
  new RegExp(
    `^\\W*(\\S+ )?${TRANSFER}(( \\S+){0,2}\\W*$| (FROM|ACCEPTED|APPLIED)\\b)|^TRANSFERS?$`,
  ),
);

export const closesTransfer = says(
  /\b(INSTITUTION(AL)? (CREDIT|COURSE)|BEGINNING OF|HISTORIC COURSE)/,
);

export const opensInProgress = says(
  /\b((COURSES?|COURSE\(S\)?|WORK) IN PROGRESS|CURRENT (COURSE|REGISTRATION|SCHEDULE)|REGISTERED (COURSES|CLASSES)|CLASS SCHEDULE)/,
);

export const hasPageNumber = says(/\bPAGE \d{1,3} (OF|\/) \d/);

export const isPageFurniture = says(
  /^(PAGE \d|NAME\b|STUDENT\b|ID\b|PRINT(ED)?\b|DATE\b|HTTPS?\b)|\bTRANSCRIPT\b/,
);

export const saysReplaced = says(
  /\b(EXCLUDED?|EXCL|REPLACED|FORGIVEN|DELETED)\b|\bNOT (INCLUDED|COUNTED) IN\b/,
);

const SENTENCE_WORDS = wordSet(
  "IS ARE WAS WERE WILL HAS HAVE MUST MAY YOU YOUR WE IT IT'S PLEASE GOT TOOK",
);
const MIN_SENTENCE_WORDS = 6;

/** A row ends in its figures, and a sentence in a word. */
export const isSentence = (words: Words): boolean =>
  words.length >= MIN_SENTENCE_WORDS &&
  hasAnyOf(words, SENTENCE_WORDS) &&
  !words.some(hasDecimals) &&
  /[A-Z]{3}|[.!?]$/.test(words.at(-1)?.key ?? '');
