import type { Doc } from '../../types/document';
import { counted } from './numbers';

export const contentsText = ({ semesters, courses, meetings }: Doc): string =>
  [
    counted(semesters.length, 'semester'),
    counted(courses.length, 'course'),
    counted(meetings.length, 'class meeting'),
  ].join(', ');
