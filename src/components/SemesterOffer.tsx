import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { currentSemester, semestersToOffer } from '../domain/document/lookups';
import { isSemesterOver, upcomingSemester } from '../domain/timetable/agenda';
import { successorOf } from '../domain/timetable/current';
import { displayName } from '../domain/values/userText';
import { useDoc } from '../hooks/useDoc';
import { useClock, useToday } from '../state/clock';
import { ask } from '../state/dialog';
import { makeCurrent } from '../state/semesters';
import type { Semester } from '../types/document';
import { ImportTimetableButton } from './ImportTimetableButton';
import { Button } from './UI/Button';
import { EmptyState } from './UI/EmptyState';

function chooseCurrent(semesters: readonly Semester[]): void {
  void ask({
    title: 'Which semester is current?',
    body: (close) =>
      semesters.map((semester) => (
        <Button
          key={semester.id}
          look="plain"
          label={displayName(semester.name)}
          onPress={() => {
            close();
            makeCurrent(semester.id);
          }}
        />
      )),
  });
}

/**
 * The ways to a current semester. One that exists and has yet to end comes first. Nothing is
 * offered until the current one's last exam is over.
 */
export function SemesterOffer({ startLabel }: { startLabel: string }): ReactNode {
  const navigation = useNavigation();
  const doc = useDoc();
  const today = useToday();
  const current = currentSemester(doc, today);
  const isOffered = useClock((now) => !current || isSemesterOver(doc, current, now));
  if (!isOffered) return null;
  const others = doc.semesters.filter((semester) => semester !== current);
  const upcoming = upcomingSemester(others, today);
  const choices = semestersToOffer(doc).filter(
    (semester) => semester !== current && !successorOf(doc, semester, today),
  );
  return (
    <>
      {upcoming && (
        <Button
          label={`Make ${displayName(upcoming.name)} current`}
          onPress={() => makeCurrent(upcoming.id)}
        />
      )}
      <Button
        look={upcoming ? 'plain' : 'main'}
        label={upcoming ? 'Start a new semester' : startLabel}
        onPress={() => navigation.navigate('SemesterEditor', { forTimetable: true })}
      />
      <ImportTimetableButton />
      {choices.some((other) => other !== upcoming) && (
        <Button
          look="plain"
          label="Choose an existing one"
          onPress={() => chooseCurrent(choices)}
        />
      )}
    </>
  );
}

export function NoCurrentSemester(): ReactNode {
  return (
    <EmptyState
      icon="calendar-outline"
      title="Set a current semester"
      message="Your timetable shows the classes of the semester you are in."
    >
      <SemesterOffer startLabel="Start a semester" />
    </EmptyState>
  );
}
