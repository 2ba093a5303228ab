import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorBar } from '../../components/ColorBar';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { AppText } from '../../components/UI/AppText';
import { Note } from '../../components/UI/Badge';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { Card, Section } from '../../components/UI/Card';
import { List } from '../../components/UI/List';
import { Column, Row } from '../../components/UI/Stack';
import { markOf, markText } from '../../domain/document/marks';
import { CATEGORY_NAMES } from '../../domain/grades/categories';
import { classesOf } from '../../domain/timetable/classes';
import { timetableOf } from '../../domain/timetable/meetings';
import { byId } from '../../domain/values/lists';
import { displayName, displayText } from '../../domain/values/userText';
import { useDoc } from '../../hooks/useDoc';
import { deleteCourse } from '../../state/courses';
import type { RouteProps } from '../../types/routes';
import { ClassRow } from './components/ClassRow';
import { OneDateCard } from './components/OneDateCard';
import { StandingNote } from './components/StandingNote';

export function CourseDetail({ navigation, route }: RouteProps<'CourseDetail'>): ReactNode {
  const doc = useDoc();

  const course = byId(doc.courses, route.params.courseId);
  const semester = byId(doc.semesters, course?.semesterId);
  if (!course || !semester) return <MissingRecord />;

  const { id: courseId, semesterId } = course;

  const { meetingId, date } = route.params;
  const timetable = timetableOf(doc, semester);
  const facts = [
    ['Grade', markText(markOf(course))],
    ['Credits', String(course.credits)],
    ['Category', CATEGORY_NAMES[course.category]],

    ['Professor', displayText(course.professor)],
    ['Location', displayText(course.location)],
  ].filter(([, value]) => value);

  return (
    <DetailScreen
      title={displayName(course.code)}
      subtitle={displayName(semester.name)}
      right={
        <IconButton
          icon="create-outline"
          label="Edit course"
          onPress={() => navigation.navigate('CourseEditor', { semesterId, courseId })}
        />
      }
    >
      <List
        items={classesOf(doc, courseId)}
        keyOf={([first]) => first.id}
        header={
          <>
            {meetingId && date && (
              <OneDateCard
                doc={doc}
                course={course}
                semester={semester}
                meetingId={meetingId}
                date={date}
              />
            )}
            <Card>
              <Row gap="md">
                <ColorBar color={course.color} />
                <Column grow>
                  <AppText kind="figure">
                    {displayText(course.title) || displayName(course.code)}
                  </AppText>
                </Column>
              </Row>
              <Row wrap gap="md" style={styles.facts}>
                {facts.map(([label, value]) => (
                  <View key={label} accessible style={styles.fact}>
                    <AppText kind="tiny" ink="muted">
                      {label}
                    </AppText>
                    <AppText>{value}</AppText>
                  </View>
                ))}
              </Row>
              <StandingNote doc={doc} course={course} />
            </Card>
            <Section title="Classes" icon="time-outline">
              {course.exclusion === 'withdrawn' && (
                <Note icon="eye-off-outline">A withdrawn course is hidden from the timetable.</Note>
              )}
            </Section>
          </>
        }
        renderRow={(courseClass) => (
          <ClassRow courseClass={courseClass} course={course} timetable={timetable} />
        )}
        footer={
          <>
            <Button
              look="add"
              label="Add class"
              onPress={() => navigation.navigate('ClassEditor', { semesterId, courseId })}
            />
            <DeleteButton label="Delete course" onPress={() => deleteCourse(course.id)} />
          </>
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { minWidth: '45%', maxWidth: '100%' },
});
