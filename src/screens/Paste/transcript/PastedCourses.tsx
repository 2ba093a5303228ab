import { Fragment, memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import { markOf, markText } from '../../../domain/document/marks';
import type { PasteCourse } from '../../../domain/importing/pasteDraft';
import { matchText } from '../../../domain/importing/planText';
import { problemsOfPasted } from '../../../domain/importing/problems';
import { letterText } from '../../../domain/scales/rules';
import { numberText } from '../../../domain/values/numbers';
import { displayName, displayText } from '../../../domain/values/userText';
import { CourseCorrections } from './CourseCorrections';
import type { ReviewProps } from './useReview';

interface SummaryProps extends Pick<PasteCourse, 'code' | 'title' | 'credits'> {
  courseKey: string;
  grade: string;
  problem: string | undefined;
  note: string | undefined;
  isOpen: boolean;
  onOpen: (key: string | undefined) => void;
}

/** Takes plain values, so that correcting one course doesn't draw the others again. */
const Summary = memo(function Summary({
  courseKey,
  title,
  credits,
  grade,
  problem,
  note,
  isOpen,
  onOpen,
  ...props
}: SummaryProps): ReactNode {
  const code = displayName(props.code);
  const remark = problem ?? note;
  return (
    <Tap
      aria-label={[code, credits === '1' ? '1 credit' : `${credits || 'no'} credits`, grade, remark]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={isOpen}
      onPress={() => onOpen(isOpen ? undefined : courseKey)}
      style={styles.row}
    >
      <AppText kind="small" style={styles.words}>
        {[code, displayText(title)].filter(Boolean).join(' · ')}
        {remark && (
          <AppText kind="small" ink={problem ? 'bad' : 'caution'}>{`\n${remark}`}</AppText>
        )}
      </AppText>
      <AppText kind="label" ink={problem ? 'bad' : 'accent'}>
        {[`${credits || '?'} cr`, grade].filter(Boolean).join(' · ')}
      </AppText>
    </Tap>
  );
});

/** Courses as they were read. A tap opens one's corrections. */
export function PastedCourses({
  courses,
  review,
  setChoices,
}: ReviewProps & { courses: readonly PasteCourse[] }): ReactNode {
  const [openKey, setOpenKey] = useState<string>();
  const { merge } = review;
  return courses.map((pasted) => {
    const errors = problemsOfPasted(pasted, merge);
    const course = merge.courses.get(pasted.id)?.course;
    const isOpen = pasted.key === openKey;
    return (
      <Fragment key={pasted.key}>
        <Summary
          courseKey={pasted.key}
          code={pasted.code}
          title={pasted.title}
          credits={pasted.credits || numberText(course?.credits)}
          grade={course ? markText(markOf(course)) : letterText(pasted.grade)}
          problem={Object.values(errors)[0]}
          note={matchText(pasted, merge)}
          isOpen={isOpen}
          onOpen={setOpenKey}
        />
        {isOpen && (
          <CourseCorrections
            pasted={pasted}
            errors={errors}
            review={review}
            setChoices={setChoices}
          />
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
