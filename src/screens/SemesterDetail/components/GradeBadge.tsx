import type { ReactNode } from 'react';
import { GradeChips } from '../../../components/GradeChips';
import { AppText } from '../../../components/UI/AppText';
import { Tap } from '../../../components/UI/Tap';
import { radius, space, TOUCH } from '../../../constants/metrics';
import type { Tone } from '../../../constants/palettes';
import { displayName } from '../../../domain/document/userText';
import { markOf, markText } from '../../../domain/grades/outcome';
import { paletteStyles, usePalette } from '../../../hooks/usePalette';
import { setMark } from '../../../state/courses';
import { ask } from '../../../state/dialog';
import { currentDoc } from '../../../state/document';
import type { Course } from '../../../types/document';

/** By a mark's first letter, which also covers Pass and Fail. */
const TONES: Partial<Record<string, Tone>> = {
  A: 'good',
  P: 'good',
  B: 'accent',
  C: 'caution',
  D: 'caution',
  F: 'bad',
};

/** Shows the grade, and opens the grades directly. */
export function GradeBadge({ course }: { course: Course }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const mark = markOf(course);
  const tone = (!course.exclusion && TONES[mark?.[0] ?? '']) || 'muted';

  function choose(): void {
    void ask({
      title: displayName(course.code),
      body: (close) => (
        <GradeChips
          scale={currentDoc().settings.scale}
          mark={mark}
          passFail={course.passFail}
          onChoose={(chosen) => {
            close();
            void setMark(course.id, chosen);
          }}
        />
      ),
    });
  }

  return (
    <Tap
      aria-label={`Grade for ${displayName(course.code)}: ${markText(mark)}`}
      onPress={choose}
      style={[
        styles.badge,
        mark === null ? styles.open : { backgroundColor: palette[`${tone}Tint`] },
      ]}
    >
      <AppText kind={mark === null ? 'tiny' : 'figure'} ink={tone}>
        {markText(mark)}
      </AppText>
      {course.exclusion === 'retaken' && (
        <AppText kind="tiny" ink={tone}>
          retaken
        </AppText>
      )}
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  badge: {
    minWidth: TOUCH + 8,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  open: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
}));
