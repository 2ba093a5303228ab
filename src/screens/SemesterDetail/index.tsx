import type { ReactElement, ReactNode } from 'react';
import { GpaCard } from '../../components/GpaCard';
import { Gone, StackPage } from '../../components/Pages';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { List } from '../../components/UI/List';
import { Column } from '../../components/UI/Stack';
import { byId, coursesIn, termTally } from '../../domain/history';
import { spanText } from '../../domain/timeText';
import { displayName } from '../../domain/userText';
import { useDoc } from '../../hooks/useDoc';
import type { RouteProps } from '../../navigation/routes';
import { deleteSemester } from '../../state/courses';
import type { Course } from '../../types/document';
import { CourseRow } from './components/CourseRow';

const renderCourse = ({ item }: { item: Course }): ReactElement => <CourseRow course={item} />;

export function SemesterDetail({ navigation, route }: RouteProps<'SemesterDetail'>): ReactNode {
  const { semesterId } = route.params;
  const doc = useDoc();
  const semester = byId(doc.semesters, semesterId);
  const courses = coursesIn(doc.courses, semesterId);
  if (!semester) return <Gone />;

  const addCourse = (): void => navigation.navigate('CourseEditor', { semesterId });
  return (
    <StackPage
      title={displayName(semester.name)}
      subtitle={spanText(semester)}
      right={
        <IconButton
          icon="create-outline"
          label="Edit semester"
          onPress={() => navigation.navigate('SemesterEditor', { semesterId })}
        />
      }
    >
      <List
        data={courses}
        renderItem={renderCourse}
        ListHeaderComponent={
          courses.length > 0 ? (
            <Column gap="md">
              <GpaCard
                label="Term GPA"
                sum={termTally(doc, semesterId)}
                gpaTestID="semester-gpa"
                earnedTestID="semester-earned"
              />
              <Button look="add" label="Add course" onPress={addCourse} />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="book-outline"
            title="No courses yet"
            message="A code and a grade are enough."
          >
            <Button label="Add course" onPress={addCourse} />
          </EmptyState>
        }
        ListFooterComponent={
          <DeleteButton label="Delete semester" onPress={() => deleteSemester(semester)} />
        }
      />
    </StackPage>
  );
}
