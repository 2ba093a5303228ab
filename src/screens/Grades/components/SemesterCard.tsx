import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { Totals } from '../../../domain/grades/totals';
import { displayName } from '../../../domain/values/userText';
import type { Semester } from '../../../types/document';
import { SummaryCard } from './SummaryCard';

/** Takes the figures as separate values, so that only the cards they changed on are drawn again. */
export const SemesterCard = memo(function SemesterCard({
  semester,
  isCurrent,
  ...totals
}: { semester: Semester; isCurrent: boolean } & Totals): ReactNode {
  const navigation = useNavigation();
  return (
    <SummaryCard
      name={displayName(semester.name)}
      isCurrent={isCurrent}
      totals={totals}
      testID={`semester-card-${semester.id}`}
      figureID="term"
      onPress={() => navigation.navigate('SemesterDetail', { semesterId: semester.id })}
    />
  );
});
