/** The words for a kind of class. */

const LABELS: [label: string, pattern: RegExp][] = [
  ['Lecture', /^(lectures?|lect?|le)$/],
  ['Lab', /^(labs?|laboratory|la|lbn)$/],
  ['Tutorial', /^(tutorials?|tut)$/],
  ['Seminar', /^(seminars?|sem|se)$/],
  ['Discussion', /^(discussions?|disc?|di)$/],
  ['Recitation', /^(recitations?|rec|rct)$/],
  ['Studio', /^(studio|stu)$/],
  ['Workshop', /^(workshops?|wks|wrk)$/],
  ['Practical', /^(practicals?|pra|prac)$/],
  ['Quiz', /^(quiz|qz)$/],
  ['Midterm', /^(mid-?term( exam)?|mi)$/],
  ['Final', /^(final( exam(ination)?)?|fi)$/],
  ['Exam', /^(exam(ination)?|exa|test|tst)$/],
];

/** For a text that is a label and at most a section: "LEC 001". Two letters count only in capitals. */
export function labelIn(text: string): string | undefined {
  const word = text.slice(0, 30).replace(/([ -][A-Z]?|(?<=[a-z])[A-Z])?\d{1,3}[A-Z]?$/, '');
  if (word.length <= 2 && word !== word.toUpperCase()) return undefined;
  return LABELS.find(([, pattern]) => pattern.test(word.toLowerCase()))?.[0];
}

/** These are held once, unless their dates say otherwise. */
export const isExamLabel = (label: string): boolean => ['Midterm', 'Final', 'Exam'].includes(label);

/** What stands where there is no room or professor yet. */
export const isPlaceholder = (text: string): boolean =>
  /^((tba|tbd|none|n\/a|arr|staff|to be (announced|determined|arranged)|-+)\s*)+$/i.test(
    text.slice(0, 60),
  );
