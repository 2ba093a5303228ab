import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ImportTimetableButton } from '../../../components/ImportTimetableButton';
import { SemesterOffer } from '../../../components/SemesterOffer';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { includesDate } from '../../../domain/timetable/dates';
import { idsWithClasses } from '../../../domain/timetable/guessedDates';
import { dayOffOn } from '../../../domain/timetable/held';
import { useDoc } from '../../../hooks/useDoc';
import type { Semester } from '../../../types/document';

interface Props {
  semester: Semester;
  date: string;
  reason: string | null;
  next: string | null;
}

export function FreeDay({ semester, date, reason, next }: Props): ReactNode {
  const navigation = useNavigation();
  const semesterId = semester.id;
  const hasClasses = idsWithClasses(useDoc()).has(semesterId);
  const isInSemester = includesDate(semester, date);
  const isDayOff = isInSemester && dayOffOn(semester, date) !== undefined;
  return (
    <EmptyState
      icon="cafe-outline"
      title="No classes today"
      message={[reason, next].filter(Boolean).join('\n')}
    >
      <SemesterOffer startLabel="Start the next semester" />
      {(isDayOff || !isInSemester) && (
        <Button
          look="plain"
          label={isDayOff ? 'Edit days off' : 'Edit the dates'}
          onPress={() =>
            navigation.navigate(
              'SemesterEditor',
              isDayOff ? { semesterId, opensDaysOff: true } : { semesterId },
            )
          }
        />
      )}
      {date <= semester.endDate && !isDayOff && !next && (
        <>
          <Button
            label="Add class"
            onPress={() => navigation.navigate('ClassEditor', { semesterId })}
          />
          {!hasClasses && <ImportTimetableButton semesterId={semesterId} />}
        </>
      )}
    </EmptyState>
  );
}
