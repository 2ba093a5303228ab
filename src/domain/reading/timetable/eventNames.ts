import { codeKey } from '../../document/lookups';
import { OWN_PROPERTIES } from '../../timetable/calendarFile';
import { cleanText, cut } from '../../values/userText';
import { codeAt } from '../codes';
import { namesOf } from '../courseOfRow';
import { numberInCell, textOf, wordsOfCell } from '../words';
import type { CalendarEvent } from './calendarEvents';
import { type Fact, factsOf, factsOfKind, FIELD_NAMES } from './facts';
import { isPlaceholder, labelIn } from './labels';
import type { ScheduledCourse } from './schedule';

/** The course and the kind of class that an event is, from its summary and its description. */

export type EventNames = Pick<ScheduledCourse, 'code' | 'title' | 'professor' | 'credits'> & {
  label: string;
  hasCode: boolean;
};

const MAX_DESCRIPTION_LINES = 20;
const IS_SECTION = /^(sec(tion)?\.? ?)?#?[A-Z]{0,2}\d{0,5}[A-Z]?$/;

/** A colon or brackets part a summary as a tab does a row: "Lecture: Rivers" and "Rivers (Lab)". */
const SUMMARY_BREAK = new RegExp(String.raw`(?<!\b(?:${FIELD_NAMES})): |[()[\]]| / `, 'gi');

const factsIn = (text: string): Fact[] =>
  text
    .split('\n', MAX_DESCRIPTION_LINES)
    .flatMap((line, at) =>
      factsOf({ words: line.slice(0, 300).split(/[\t|]/).flatMap(wordsOfCell) }, at),
    );

/** "Rivers Lecture" and "LEC Rivers". "Chemistry Lab" may be a course's whole title, so only sure words are taken off. */
function splitLabel(text: string): [title: string, label: string | undefined] {
  const words = text.split(' ');
  const isSure = (word = ''): boolean =>
    /^(Lecture|Tutorial|Discussion|Recitation|Midterm|Exam|[A-Z]{3})$/.test(word) &&
    labelIn(word) !== undefined;
  if (isSure(words.at(-1)))
    return [
      words
        .slice(0, -1)
        .join(' ')
        .replace(/ ?Final$/, ''),
      labelIn(words.slice(-2).join(' ')) ?? labelIn(words.at(-1) ?? ''),
    ];
  return isSure(words[0]) ? [words.slice(1).join(' '), labelIn(words[0] ?? '')] : [text, undefined];
}

export function namesOfEvent(summary: string, description: string, location: string): EventNames {
  const [inSummary, inDescription] = [
    factsIn(summary.slice(0, 300).replace(SUMMARY_BREAK, '\t')),
    factsIn(description),
  ];
  const facts = [...inSummary, ...inDescription];
  const first = (kind: 'label' | 'professor' | 'credits' | 'title'): string =>
    factsOfKind(facts, kind)[0]?.text ?? '';
  const code =
    factsOfKind(facts, 'code').find(
      (fact) => inSummary.includes(fact) || !codeKey(location).includes(codeKey(fact.text)),
    )?.text ?? '';
  const titleIn = (own: readonly Fact[]) =>
    factsOfKind(own, 'text')
      .map(({ text }) => splitLabel(text.replace(/^(module|course|class)$/i, '')))
      .filter(
        ([title, label]) =>
          label ??
          (/[a-z\xc0-\uffff]{2}/i.test(title) && !IS_SECTION.test(title) && title !== location),
      );
  const [ofSummary, [ofDescription]] = [
    titleIn(inSummary),
    titleIn(inDescription.filter(({ line }) => line === 0)),
  ];
  const title =
    ofSummary
      .map(([text]) => text)
      .filter((text) => !IS_SECTION.test(text))
      .join(': ') ||
    first('title') ||
    (code && ofDescription?.[0]) ||
    '';
  const professor =
    first('professor') || (/taught by (.+)/i.exec(description.slice(0, 2000))?.[1] ?? '');
  return {
    ...namesOf(code, cleanText(title) || (code ? '' : cleanText(summary))),
    hasCode: code !== '',
    label:
      factsOfKind(inSummary, 'label')[0]?.text ??
      ofSummary.find(([, label]) => label)?.[1] ??
      first('label'),
    professor: isPlaceholder(professor) ? '' : cut(cleanText(professor), 120),
    credits: numberInCell(first('credits')) ?? '',
  };
}

/** This app writes "CODE label: title", and since 1.2.0 says which part is the label. */
export function namesOfOwnEvent({ text }: CalendarEvent): EventNames {
  const summary = cleanText(text('summary'));
  const [name = ''] = summary.split(': ');
  const words = wordsOfCell(name);
  const guessed = codeAt(words, 0);
  const code =
    cleanText(text(OWN_PROPERTIES.code)) || (guessed ? textOf(words.slice(0, guessed.end)) : name);
  const label = text(OWN_PROPERTIES.code)
    ? cleanText(text(OWN_PROPERTIES.label))
    : name.slice(code.length).trim();
  return {
    code: cut(code, 20),
    hasCode: true,
    label: cut(label, 20),
    title: cut(summary.slice([code, label].filter(Boolean).join(' ').length + ': '.length), 80),
    professor: cut(cleanText(text('description')), 120),
    credits: numberInCell(text(OWN_PROPERTIES.credits)) ?? '',
  };
}
