import type { Doc } from '../../types/document';
import { counted } from '../values/wording';

export const hasContents = ({ semesters, settings }: Doc): boolean =>
  semesters.length > 0 || settings.earlier !== undefined;

export const contentsText = ({ settings, semesters, courses, meetings }: Doc): string =>
  [
    counted(semesters.length, 'semester'),
    counted(courses.length, 'course'),
    counted(meetings.length, 'class meeting'),
    ...(settings.earlier ? [counted(settings.earlier.earnedCredits, 'earlier credit')] : []),
  ].join(', ');
