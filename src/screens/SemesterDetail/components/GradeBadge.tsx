import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GradeChips } from '../../../components/GradeChips';
import { toneOfMark } from '../../../components/toneOfMark';
import { BadgeButton } from '../../../components/UI/BadgeButton';
import { markOf, markText, type Mark } from '../../../domain/document/marks';
import type { Standing } from '../../../domain/grades/standing';
import { rulesOf, type GradingRules } from '../../../domain/scales/rules';
import { byId } from '../../../domain/values/lists';
import { displayName } from '../../../domain/values/userText';
import { useDoc } from '../../../hooks/useDoc';
import { setMark } from '../../../state/courses';
import { ask } from '../../../state/dialog';
import type { Course } from '../../../types/document';

export interface GradedCourseProps {
  course: Course;
  standing: Standing;
  rules: GradingRules;
}

const CAPTIONS: Partial<Record<Standing, string>> = { replaced: 'replaced', leftOut: 'left out' };

interface CourseGradesProps {
  courseId: string;
  onChoose: (mark: Mark) => void;
  onOther: () => void;
}

/** Follows the document, so that it offers only the marks that the course can have now. */
function CourseGrades({ courseId, ...actions }: CourseGradesProps): ReactNode {
  const { settings, courses } = useDoc();
  const course = byId(courses, courseId);
  return (
    course && (
      <GradeChips
        rules={rulesOf(settings)}
        mark={markOf(course)}
        passFail={course.passFail}
        {...actions}
      />
    )
  );
}

/** Shows the grade, and opens the grades directly. */
export function GradeBadge({ course, standing, rules }: GradedCourseProps): ReactNode {
  const mark = markOf(course);
  const code = displayName(course.code);
  const caption = CAPTIONS[standing];
  const navigation = useNavigation();

  function choose(): void {
    void ask({
      title: code,
      body: (close) => (
        <CourseGrades
          courseId={course.id}
          onChoose={(chosen) => {
            close();
            setMark(course.id, chosen);
          }}
          onOther={() => {
            close();
            navigation.navigate('ScaleEditor', { startsFromCurrent: true, courseId: course.id });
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
