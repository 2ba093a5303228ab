import type { ReactNode } from 'react';
import { GpaCard } from '../../components/GpaCard';
import { ImportTimetableButton } from '../../components/ImportTimetableButton';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { List } from '../../components/UI/List';
import { Row } from '../../components/UI/Stack';
import { coursesIn } from '../../domain/document/lookups';
import { semestersInProgress } from '../../domain/grades/planScope';
import { standingsOf } from '../../domain/grades/standing';
import { standingText } from '../../domain/grades/standingText';
import { cumulativeTotals, semesterTotals } from '../../domain/grades/totals';
import { rulesOf } from '../../domain/scales/rules';
import { idsWithClasses } from '../../domain/timetable/guessedDates';
import { spanText } from '../../domain/timetable/timeText';
import { byId, idOf } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { useDoc } from '../../hooks/useDoc';
import { useToday } from '../../state/clock';
import { deleteSemester } from '../../state/semesters';
import type { RouteProps } from '../../types/routes';
import { CourseRow } from './components/CourseRow';

export function SemesterDetail({ navigation, route }: RouteProps<'SemesterDetail'>): ReactNode {
  const { semesterId } = route.params;
  const doc = useDoc();
  const today = useToday();
  const semester = byId(doc.semesters, semesterId);
  const courses = coursesIn(doc.courses, semesterId);
  if (!semester) return <MissingRecord />;

  const rules = rulesOf(doc.settings);

  const addCourse = (): void => navigation.navigate('CourseEditor', { semesterId });
  return (
    <DetailScreen
      title={displayName(semester.name)}
      subtitle={spanText(semester) + (semester.datesAreGuessed ? ' (guessed)' : '')}
      right={
        <IconButton
          icon="create-outline"
          label="Edit semester"
          onPress={() => navigation.navigate('SemesterEditor', { semesterId })}
        />
      }
    >
      <List
        items={courses}
        keyOf={idOf}
        renderRow={(course) => (
          <CourseRow
            course={course}
            standing={standingsOf(doc).of(course)}
            note={standingText(doc, course)}
            rules={rules}
          />
        )}
        header={
          courses.length > 0 ? (
            <>
              <GpaCard
                label="Term GPA"
                totals={semesterTotals(doc, semesterId)}
                gpaTestID="semester-gpa"
                earnedTestID="semester-earned"
                aside={`Cumulative GPA ${cumulativeTotals(doc).gpaText}`}
              />
              <Row wrap>
                <Button inRow icon="add" label="Add course" onPress={addCourse} />
                {semestersInProgress(doc).includes(semester) && (
                  <Button
                    inRow
                    look="plain"
                    label="What if"
                    onPress={() => navigation.navigate('WhatIf', { semesterId })}
                  />
                )}
              </Row>
            </>
          ) : (
            <EmptyState
              icon="book-outline"
              title="No courses yet"
              message="A code and a grade are enough."
            >
              <Button label="Add course" onPress={addCourse} />
            </EmptyState>
          )
        }
        footer={
          <>
            <Row wrap>
              <Button
                inRow
                look="plain"
                icon="calendar-outline"
                label="Timetable"
                onPress={() => navigation.navigate('SemesterTimetable', { semesterId })}
              />
              {semester.endDate >= today && !idsWithClasses(doc).has(semesterId) && (
                <ImportTimetableButton inRow semesterId={semesterId} />
              )}
            </Row>
            <DeleteButton label="Delete semester" onPress={() => deleteSemester(semester.id)} />
          </>
        }
      />
    </DetailScreen>
  );
}
