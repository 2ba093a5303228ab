import { readTranscript } from '../../src/domain/reading/readTranscript';
import { rulesOf } from '../../src/domain/scales/rules';

export const read = (text, choice = { scale: '4.0' }) =>
  readTranscript(text, rulesOf(choice), '2027-01-06', new Map()).value;

/** Each course as "code|title|credits|grade", with whatever else is printed, and then each line that is not used. */
export function rowsOf(text, choice) {
  const { courses, unused } = read(text, choice);
  return [
    ...courses.map(({ termKey, code, title, credits, grade, points, value, repeatMark }) =>
      [
        [code, title, credits, grade].join('|'),
        points && `points ${points}`,
        value && `value ${value}`,
        repeatMark,
        termKey === 'transfer' && termKey,
      ]
        .filter(Boolean)
        .join(' '),
    ),
    ...unused.flatMap(({ reason }) => reason ?? []),
  ];
}
