import type { ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { GpaCard } from '../../components/GpaCard';
import { Gone, StackPage } from '../../components/Pages';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { bodyStyles } from '../../components/UI/Scroller';
import { Column } from '../../components/UI/Stack';
import { byId, coursesIn } from '../../domain/history';
import { tally } from '../../domain/tally';
import { spanText } from '../../domain/timeText';
import type { RouteProps } from '../../navigation/routes';
import { deleteSemester } from '../../state/courses';
import { useDoc } from '../../state/record';
import type { Course } from '../../types/document';
import { CourseRow } from './components/CourseRow';

const renderCourse: ListRenderItem<Course> = ({ item }) => <CourseRow course={item} />;

export function SemesterDetail({ navigation, route }: RouteProps<'SemesterDetail'>): ReactNode {
  const { semesterId } = route.params;
  const semester = useDoc((doc) => byId(doc.semesters, semesterId));
  const courses = coursesIn(
    useDoc((doc) => doc.courses),
    semesterId,
  );
  const scale = useDoc((doc) => doc.settings.scale);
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
      <FlatList
        data={courses}
        renderItem={renderCourse}
        contentContainerStyle={bodyStyles.content}
        ListHeaderComponent={
          courses.length > 0 ? (
            <Column gap="md">
              <GpaCard
                label="Term GPA"
                sum={tally(courses, scale, 'term')}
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
