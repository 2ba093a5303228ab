import type { Doc, Scale } from '../types/document';
import { findStep, STEPS, stepOf, type Step } from './scales';

/** A shared letter stays; any other becomes the nearest with equal or lower points. */
function convert(from: Step, scale: Scale): Step {
  return (
    findStep(scale, from.letter) ??
    STEPS[scale].find((step) => step.tenths <= from.tenths) ??
    stepOf(scale, 'F')
  );
}

export function changeScale(doc: Doc, scale: Scale): Doc {
  const { targetGpa } = doc.settings;
  return {
    ...doc,
    settings: {
      ...doc.settings,
      scale,
      targetGpa: targetGpa === null ? null : Math.min(targetGpa, Number(scale)),
    },
    courses: doc.courses.map((course) => {
      if (course.grade === null) return course;
      const grade = convert(stepOf(doc.settings.scale, course.grade), scale).letter;
      return grade === course.grade ? course : { ...course, grade };
    }),
  };
}

interface GradeChange {
  from: Step;
  to: Step;
  count: number;
}

/** The grades in use whose letter or points differ on another scale, best first. */
export function gradeChanges(doc: Doc, scale: Scale): GradeChange[] {
  return STEPS[doc.settings.scale]
    .map((from) => ({
      from,
      to: convert(from, scale),
      count: doc.courses.filter(({ grade }) => grade === from.letter).length,
    }))
    .filter(
      ({ from, to, count }) =>
        count > 0 && (from.letter !== to.letter || from.tenths !== to.tenths),
    );
}
