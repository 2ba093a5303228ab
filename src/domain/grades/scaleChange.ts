import type { Doc, Scale } from '../../types/document';
import { findGrade, gradeOf, GRADES, maxPoints, type Grade } from './scales';

/** A shared letter stays; any other becomes the nearest with equal or lower points. */
function convert(from: Grade, scale: Scale): Grade {
  return (
    findGrade(scale, from.letter) ??
    GRADES[scale].find((grade) => grade.tenths <= from.tenths) ??
    gradeOf(scale, 'F')
  );
}

export function changeScale(doc: Doc, scale: Scale): Doc {
  const { targetGpa } = doc.settings;
  return {
    ...doc,
    settings: {
      ...doc.settings,
      scale,
      targetGpa: targetGpa === null ? null : Math.min(targetGpa, maxPoints(scale)),
    },
    courses: doc.courses.map((course) => {
      if (course.grade === null) return course;
      const grade = convert(gradeOf(doc.settings.scale, course.grade), scale).letter;
      return grade === course.grade ? course : { ...course, grade };
    }),
  };
}

interface GradeChange {
  from: Grade;
  to: Grade;
  count: number;
}

/** The grades in use whose letter or points differ on another scale, best first. */
export function gradeChanges(doc: Doc, scale: Scale): GradeChange[] {
  return GRADES[doc.settings.scale]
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
