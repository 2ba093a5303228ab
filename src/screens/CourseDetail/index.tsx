import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorBar } from '../../components/ColorBar';
import { OverlapNote } from '../../components/OverlapNote';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { AppText } from '../../components/UI/AppText';
import { Note } from '../../components/UI/Badge';
import { Button, DeleteButton, IconButton } from '../../components/UI/Button';
import { Card, Section } from '../../components/UI/Card';
import { Icon } from '../../components/UI/Icon';
import { List } from '../../components/UI/List';
import { Column, Row } from '../../components/UI/Stack';
import { CATEGORY_NAMES } from '../../constants/categories';
import { byId, idOf } from '../../domain/document/lookups';
import { displayName, displayText } from '../../domain/document/userText';
import { markOf, markText } from '../../domain/grades/outcome';
import { attemptText } from '../../domain/grades/retakeChoice';
import { standingFinder, whyLeftOut } from '../../domain/grades/retakes';
import { rulesOf } from '../../domain/grades/rules';
import { weekOrder } from '../../domain/timetable/dates';
import { inWeekOrder, locationOf, timetableMeetings } from '../../domain/timetable/meetings';
import { DAY_NAMES, rangeText } from '../../domain/timetable/timeText';
import { useDoc } from '../../hooks/useDoc';
import { useIs24Hour } from '../../state/clock';
import { deleteCourse } from '../../state/courses';
import type { RouteProps } from '../../types/routes';

export function CourseDetail({ navigation, route }: RouteProps<'CourseDetail'>): ReactNode {
  const doc = useDoc();
  const use24Hour = useIs24Hour();
  const course = byId(doc.courses, route.params.courseId);
  if (!course) return <MissingRecord />;

  const { id: courseId, semesterId } = course;
  const leftOut = whyLeftOut(course, standingFinder(doc.courses)(course), rulesOf(doc.settings));
  const repeat = byId(doc.courses, course.replacedBy);
  const clashingIds = new Set(
    timetableMeetings(doc, semesterId).flatMap(({ id, clashes }) => (clashes ? [id] : [])),
  );
  const own = doc.meetings.filter((meeting) => meeting.courseId === courseId).sort(inWeekOrder);
  const meetings = weekOrder(doc.settings.weekStart).flatMap((day) =>
    own.filter(({ weekday }) => weekday === day),
  );
  const facts = [
    ['Grade', markText(markOf(course))],
    ['Credits', String(course.credits)],
    ['Category', CATEGORY_NAMES[course.category]],
    ['Retaken as', repeat && attemptText(doc, repeat)],
    ['Professor', displayText(course.professor)],
    ['Location', displayText(course.location)],
  ].filter(([, value]) => value);

  return (
    <DetailScreen
      title={displayName(course.code)}
      subtitle={displayText(byId(doc.semesters, semesterId)?.name)}
      right={
        <IconButton
          icon="create-outline"
          label="Edit course"
          onPress={() => navigation.navigate('CourseEditor', { semesterId, courseId })}
        />
      }
    >
      <List
        items={meetings}
        keyOf={idOf}
        header={
          <>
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
              {leftOut && <Note icon="information-circle-outline">{leftOut}</Note>}
            </Card>
            <Section title="Classes" icon="time-outline">
              {course.exclusion === 'withdrawn' && (
                <Note icon="eye-off-outline">A withdrawn course is hidden from the timetable.</Note>
              )}
            </Section>
          </>
        }
        renderRow={(meeting) => (
          <Card
            accessibilityHint="Edits this class"
            onPress={() =>
              navigation.navigate('MeetingEditor', { semesterId, meetingId: meeting.id })
            }
          >
            <Row>
              <Column grow gap="xs">
                <AppText kind="strong">{DAY_NAMES[meeting.weekday]}</AppText>
                <AppText kind="small" ink="muted">
                  {[rangeText(meeting, use24Hour), locationOf(meeting, course)]
                    .filter(Boolean)
                    .join(' · ')}
                </AppText>
                {clashingIds.has(meeting.id) && <OverlapNote />}
              </Column>
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Card>
        )}
        footer={
          <>
            <Button
              look="add"
              label="Add class"
              onPress={() => navigation.navigate('MeetingEditor', { semesterId, courseId })}
            />
            <DeleteButton label="Delete course" onPress={() => deleteCourse(course)} />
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
