/** Keeps a paste from counting again what the student's earlier credits already stand for. */
import type { Category, Course, Doc, EarlierCredits } from '../../types/document';
import { changeSettings } from '../document/edits';
import { codeKey } from '../document/lookups';
import { hasResult } from '../document/marks';
import { GPA_SLACK } from '../document/repeats';
import { categoryTotals, cumulativeTotals } from '../grades/totals';
import { earlierQualityUnits, qualityPointsOf } from '../scales/qualityPoints';
import { rulesOf } from '../scales/rules';
import { idsWithClasses } from '../timetable/guessedDates';
import { hasSameFields } from '../values/fields';
import { idOf, sumOf } from '../values/lists';
import { creditsShort, readNumber, toHundredths } from '../values/numbers';
import type { Merge } from './merge';
import type { PasteDraft } from './pasteDraft';

/** The pasted courses that are new to the record and have results, a term at a time, oldest first. */
const newResultsByTerm = (draft: PasteDraft, merged: Merge['courses']) =>
  draft.terms.flatMap(({ semester, courses: pasted }) => {
    const courses = pasted.flatMap(({ id }) => {
      const { course, old } = merged.get(id) ?? {};
      return course && !old && hasResult(course) ? course : [];
    });
    return courses.length > 0 ? { semester, courses } : [];
  });

/** An attempt that was said to be inside the earlier credits is now a course. */
function withoutEarlierAttempts(doc: Doc, taken: readonly Course[]): Doc {
  const keys = new Set(taken.map(({ code }) => codeKey(code)));
  const repeats = doc.repeats?.map((repeat) =>
    repeat.earlierGrade && repeat.codes.some((code) => keys.has(codeKey(code)))
      ? { ...repeat, earlierGrade: undefined }
      : repeat,
  );
  return { ...doc, repeats };
}

/** The earlier credits less the courses that they stood for. */
function withoutCourses(
  earlier: EarlierCredits,
  doc: Doc,
  ids: ReadonlySet<string>,
): { rest: EarlierCredits; conflict: Merge['earlierConflict'] } {
  const part = {
    ...changeSettings(doc, { earlier: undefined }),
    courses: doc.courses.filter(({ id }) => ids.has(id)),
  };
  const taken = cumulativeTotals(part);
  const gradedCredits = creditsShort(earlier.gradedCredits, taken.gradedHundredths / 100);
  const earnedCredits = creditsShort(earlier.earnedCredits, taken.earned);
  const most = rulesOf(doc.settings).maxThousandths * toHundredths(gradedCredits);
  const exactUnits = earlierQualityUnits(earlier) - taken.qualityUnits;
  const qualityUnits = Math.max(0, Math.min(exactUnits, most));
  const isOff =
    Math.abs(exactUnits - qualityUnits) > GPA_SLACK * toHundredths(earlier.gradedCredits);
  const left = (
    credits: number | undefined,
    category: Category,
    room: number,
  ): number | undefined =>
    Math.min(creditsShort(credits ?? 0, categoryTotals(part, category).earned), room) || undefined;
  const majorCredits = left(earlier.majorCredits, 'major', earnedCredits);
  const rest = {
    gradedCredits,
    earnedCredits,
    qualityPoints: gradedCredits > 0 ? qualityPointsOf({ qualityUnits }) : undefined,
    majorCredits,
    genEdCredits: left(
      earlier.genEdCredits,
      'gened',
      creditsShort(earnedCredits, majorCredits ?? 0),
    ),
  };
  return { rest, conflict: isOff ? (gradedCredits > 0 ? 'impossible' : 'differs') : null };
}

/** The terms that could be among the earlier credits: past ones, while those before leave some graded credits. */
function termsWithin(
  earlier: EarlierCredits | undefined,
  doc: Doc,
  draft: PasteDraft,
  merged: Merge['courses'],
) {
  const withClasses = idsWithClasses(doc);
  let room = earlier?.gradedCredits ?? 0;
  return newResultsByTerm(draft, merged).filter(({ semester, courses }) => {
    const fits = room > 0 && semester.endDate < draft.today && !withClasses.has(semester.id);
    room = creditsShort(
      room,
      sumOf(courses, ({ grade, credits }) => (grade === null ? 0 : credits)),
    );
    return fits;
  });
}

/** The likely part is what they have beyond their graded credits. With fewer, that can't be told, and all is likely. */
function transferHeldIn(
  earlier: EarlierCredits | undefined,
  transfer: number,
): { options: number[]; likely: number } {
  const { earnedCredits = 0, gradedCredits = 0 } = earlier ?? {};
  const all = Math.min(transfer, earnedCredits);
  const likely =
    earnedCredits < gradedCredits ? all : Math.min(all, creditsShort(earnedCredits, gradedCredits));
  return { options: all > 0 ? [...new Set([0, likely, all])] : [], likely };
}

const withoutGpa = (earlier: EarlierCredits): EarlierCredits => ({
  ...earlier,
  gpa: undefined,
  qualityPoints: undefined,
});

export function withEarlierAfterPaste(
  filled: Doc,
  draft: PasteDraft,
  merged: Merge['courses'],
  heldTransfer: Merge['heldTransfer'],
): Pick<Merge, 'doc' | 'earlierOptions' | 'earlierConflict' | 'heldOptions' | 'heldCredits'> {
  const own = filled.settings.earlier;
  const stated = draft.transcript.earlier;
  // This app's own export says exactly what the earlier credits are.
  if (stated) {
    const isSame =
      own &&
      earlierQualityUnits(own) === earlierQualityUnits(stated) &&
      hasSameFields(withoutGpa(own), withoutGpa(stated));
    const doc = isSame ? filled : changeSettings(filled, { earlier: stated });
    return { doc, earlierOptions: [], earlierConflict: null, heldOptions: [], heldCredits: 0 };
  }

  const options = termsWithin(own, filled, draft, merged);
  const through = options.findIndex(({ semester }) => semester.id === draft.choices.earlierThrough);
  const taken = options.slice(0, through + 1).flatMap(({ courses }) => courses);
  const doc = taken.length > 0 ? withoutEarlierAttempts(filled, taken) : filled;
  const { rest, conflict } =
    own && taken.length > 0
      ? withoutCourses(own, doc, new Set(taken.map(idOf)))
      : { rest: own, conflict: null };

  const rows = draft.transfer.filter(({ id }) => !heldTransfer.has(id));
  const transfer = sumOf(rows, ({ credits }) => toHundredths(readNumber(credits) || 0)) / 100;
  const held = transferHeldIn(rest, transfer);
  const heldCredits =
    held.options.find((credits) => credits === draft.choices.heldCredits) ?? held.likely;
  const earnedCredits = creditsShort((rest?.earnedCredits ?? 0) + transfer, heldCredits);
  const earlier =
    rest?.gradedCredits || earnedCredits > 0
      ? { gradedCredits: 0, ...rest, earnedCredits }
      : undefined;
  return {
    doc: taken.length > 0 || transfer > 0 ? changeSettings(doc, { earlier }) : doc,
    earlierOptions: options.map(({ semester }) => semester),
    earlierConflict: conflict,
    heldOptions: held.options,
    heldCredits,
  };
}
