import type { ReactNode } from 'react';
import { GpaCard } from '../../components/GpaCard';
import { Gone, StackPage } from '../../components/Pages';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Later } from '../../components/UI/Later';
import { Scroller } from '../../components/UI/Scroller';
import { byId, coursesIn, termTally } from '../../domain/history';
import { spanText } from '../../domain/timeText';
import { useDoc } from '../../hooks/useDoc';
import type { RouteProps } from '../../navigation/routes';
import { deleteSemester } from '../../state/courses';
import type { Course } from '../../types/document';
import { CourseRow } from './components/CourseRow';

const FIRST_SCREENFUL = 5;

const courseRow = (course: Course): ReactNode => <CourseRow key={course.id} course={course} />;

export function SemesterDetail({ navigation, route }: RouteProps<'SemesterDetail'>): ReactNode {
  const { semesterId } = route.params;
  const doc = useDoc();
  const semester = byId(doc.semesters, semesterId);
  const courses = coursesIn(doc.courses, semesterId);
  if (!semester) return <Gone />;

  const addCourse = (): void => navigation.navigate('CourseEditor', { semesterId });
  return (
    <StackPage
      title={semester.name}
      subtitle={spanText(semester)}
      right={
        <IconButton
          icon="create-outline"
          label="Edit semester"
          onPress={() => navigation.navigate('SemesterEditor', { semesterId })}
        />
      }
    >
      <Scroller>
        {courses.length > 0 ? (
          <>
            <GpaCard
              label="Term GPA"
              sum={termTally(doc, semesterId)}
              gpaTestID="semester-gpa"
              earnedTestID="semester-earned"
            />
            <Button look="add" label="Add course" onPress={addCourse} />
            {courses.slice(0, FIRST_SCREENFUL).map(courseRow)}
          </>
        ) : (
          <EmptyState
            icon="book-outline"
            title="No courses yet"
            message="A code and a grade are enough."
          >
            <Button label="Add course" onPress={addCourse} />
          </EmptyState>
        )}
        <Later>
          {courses.slice(FIRST_SCREENFUL).map(courseRow)}
          <DeleteButton label="Delete semester" onPress={() => deleteSemester(semester)} />
        </Later>
      </Scroller>
    </StackPage>
  );
}
