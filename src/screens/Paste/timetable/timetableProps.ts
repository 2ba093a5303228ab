import type { TimetableChoices } from '../../../domain/importing/timetable/choices';
import type { TimetableReview } from '../../../domain/importing/timetable/timetableReview';

export type SetTimetableChoices = (change: (choices: TimetableChoices) => TimetableChoices) => void;

export interface TimetableProps {
  review: TimetableReview;
  choices: TimetableChoices;
  setChoices: SetTimetableChoices;
}
