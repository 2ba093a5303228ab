import type { ReactNode } from 'react';
import { Note } from '../../../components/UI/Badge';
import { NoteButton } from '../../../components/UI/NoteButton';
import { attemptsAt } from '../../../domain/grades/standing';
import { attemptText, standingText } from '../../../domain/grades/standingText';
import { listText } from '../../../domain/values/wording';
import { askAboutRepeat } from '../../../state/repeats';
import type { Course, Doc } from '../../../types/document';

/** Whether the course counts. For an attempt at a repeated one, it leads to the choice of rule. */
export function StandingNote({ doc, course }: { doc: Doc; course: Course }): ReactNode {
  const text = standingText(doc, course);
  if (!text) return null;
  const others = attemptsAt(doc, course.code).filter(({ id }) => id !== course.id);
  return others.length > 0 ? (
    <NoteButton
      testID="open-repeat"
      icon="repeat"
      tone="accent"
      title={text}
      detail={`Also ${listText(others.map((attempt) => attemptText(doc, attempt)))}`}
      onPress={() => askAboutRepeat(course.code)}
    />
  ) : (
    <Note icon="information-circle-outline">{text}</Note>
  );
}
