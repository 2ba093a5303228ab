import { codeKey } from '../document/lookups';
import { findGrade, type GradingRules } from '../scales/rules';
import { isOwnExport } from './columnNames';
import { type CourseFacts, earlierCreditsOf, looseCourse } from './courseOfRow';
import { type Line, quoteOf } from './lines';
import { type NamedTerm, UNNAMED_TERM } from './lineTerms';
import { isAudit } from './marks';
import type { PlacedLine } from './sections';
import { type ReadCourse, type Transcript, TRANSFER_KEY, type UnusedLine } from './transcript';

/** Accounts for every line that could be a course: it is used, or listed with the reason why not. */

/** Lines that don't look like courses are offered too, up to this many. */
const MAX_OTHER_LINES = 100;
const MAX_UNREAD_LINES = 1000;

/** Lines with the same words are told apart by their order. */
function lineKeyMaker(): (line: Line) => string {
  const counts = new Map<string, number>();
  return (line) => {
    const text = quoteOf(line).toUpperCase();
    counts.set(text, (counts.get(text) ?? 0) + 1);
    return `${counts.get(text)} ${text}`;
  };
}

export function coursesOfLines(
  lines: readonly PlacedLine[],
  terms: readonly NamedTerm[],
  courseOf: (line: PlacedLine) => CourseFacts | null,
  rules: GradingRules,
): Pick<Transcript, 'courses' | 'unused'> {
  const courses: ReadCourse[] = [];
  const unread: UnusedLine[] = [];
  const others: UnusedLine[] = [];
  const keyOf = lineKeyMaker();
  const listed = new Set<string>();
  const firstNamed = terms.find(
    (term, at) => term !== UNNAMED_TERM && lines[at]?.kind === 'course',
  );

  function reasonNotUsed(
    line: PlacedLine,
    facts: CourseFacts,
    term: NamedTerm,
  ): UnusedLine['reason'] {
    if (isOwnExport(line.header)) return null;
    if (isAudit(facts.grade) && !findGrade(rules, facts.grade)) return 'audit';
    // A degree audit lists a course under each requirement, and a registration each time it was added.
    const listing = JSON.stringify([
      term.key,
      codeKey(facts.code),
      facts.title,
      facts.credits,
      facts.grade,
    ]);
    if (listed.has(listing)) return 'listedTwice';
    listed.add(listing);
    return null;
  }

  lines.forEach((line, at) => {
    const term = terms[at] ?? UNNAMED_TERM;
    const isCourseLike =
      ['course', 'doubtful'].includes(line.kind) ||
      (line.kind === 'earlier' && !earlierCreditsOf(line));
    if (
      isCourseLike
        ? unread.length >= MAX_UNREAD_LINES
        : line.kind !== 'other' || others.length >= MAX_OTHER_LINES
    )
      return;
    const facts = isCourseLike ? courseOf(line) : null;
    // An address or a form's number above the first term can look like a code.
    const isPreamble =
      term === UNNAMED_TERM &&
      firstNamed &&
      !line.isTransfer &&
      !line.header?.cells &&
      !facts?.grade;
    const termKey = line.isTransfer ? TRANSFER_KEY : (isPreamble ? firstNamed : term).key;
    const course = { ...(facts ?? looseCourse(line, rules)), key: keyOf(line), termKey };
    const isRead = facts ? !isPreamble : line.isTransfer && isCourseLike && course.credits !== '';
    const reason = !isRead ? 'unread' : line.isTransfer ? null : reasonNotUsed(line, course, term);
    if (!isCourseLike || (isPreamble && !facts && !course.grade))
      others.push({ text: quoteOf(line), reason: null, course });
    else if (reason) unread.push({ text: quoteOf(line), reason, course });
    else courses.push(course);
  });
  return { courses, unused: [...unread, ...others] };
}
