import type { ReactNode } from 'react';
import { GradeChips } from '../../../components/GradeChips';
import { toneOfMark } from '../../../components/toneOfMark';
import { BadgeButton } from '../../../components/UI/BadgeButton';
import { markOf, markText } from '../../../domain/document/marks';
import type { Standing } from '../../../domain/grades/retakes';
import type { GradingRules } from '../../../domain/scales/rules';
import { displayName } from '../../../domain/values/userText';
import { useOtherGrade } from '../../../hooks/useOtherGrade';
import { setMark } from '../../../state/courses';
import { ask } from '../../../state/dialog';
import type { Course } from '../../../types/document';

export interface GradedCourseProps {
  course: Course;
  standing: Standing;
  rules: GradingRules;
}

const CAPTIONS: Partial<Record<Standing, string>> = { replaced: 'retaken', leftOut: 'left out' };

/** Shows the grade, and opens the grades directly. */
export function GradeBadge({ course, standing, rules }: GradedCourseProps): ReactNode {
  const mark = markOf(course);
  const code = displayName(course.code);
  const caption = CAPTIONS[standing];
  const chooseOther = useOtherGrade((added) => void setMark(course.id, added));

  function choose(): void {
    void ask({
      title: code,
      body: (close) => (
        <GradeChips
          rules={rules}
          mark={mark}
          passFail={course.passFail}
          onChoose={(chosen) => {
            close();
            void setMark(course.id, chosen);
          }}
          onOther={() => {
            close();
            chooseOther();
          }}
        />
      ),
    });
  }

  return (
    <BadgeButton
      text={mark === 'inProgress' ? null : markText(mark)}
      blankText={markText(mark)}
      caption={caption}
      tone={caption ? 'muted' : toneOfMark(mark, rules)}
      spoken={`Grade for ${code}: ${markText(mark)}`}
      onPress={choose}
    />
  );
}
