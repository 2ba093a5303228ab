import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SemesterOffer } from '../../../components/SemesterOffer';
import { Button } from '../../../components/UI/Button';
import { EmptyState } from '../../../components/UI/EmptyState';
import { outOfTermText } from '../../../domain/timetable/agenda';
import type { Semester } from '../../../types/document';

interface Props {
  semester: Semester;
  date: string;
  next: string | null;
}

export function FreeDay({ semester, date, next }: Props): ReactNode {
  const navigation = useNavigation();
  const semesterId = semester.id;
  const reason = outOfTermText(semester, date);
  return (
    <EmptyState
      icon="cafe-outline"
      title="No classes today"
      message={[reason, next].filter(Boolean).join('\n')}
    >
      {date > semester.endDate && <SemesterOffer startLabel="Start the next semester" />}
      {reason && (
        <Button
          look="plain"
          label="Edit the dates"
          onPress={() => navigation.navigate('SemesterEditor', { semesterId })}
        />
      )}
      {!reason && !next && (
        <Button
          label="Add class"
          onPress={() => navigation.navigate('MeetingEditor', { semesterId })}
        />
      )}
    </EmptyState>
  );
}
