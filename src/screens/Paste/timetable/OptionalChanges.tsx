import type { ReactNode } from 'react';
import { Card, Section } from '../../../components/UI/Card';
import { Tick } from '../../../components/UI/Tick';
import { classText } from '../../../domain/importing/timetable/classText';
import { dayOffName } from '../../../domain/timetable/agenda';
import { shortSpanText } from '../../../domain/timetable/timeText';
import { displayName } from '../../../domain/values/userText';
import { useIs24Hour } from '../../../state/clock';
import type { TimetableProps } from './timetableProps';

const MAX_SHOWN = 40;

/** Days off to add, and the student's classes that the timetable doesn't list. */
export function OptionalChanges({
  review: { terms, merge },
  setChoices,
}: TimetableProps): ReactNode {
  const use24Hour = useIs24Hour();
  const daysOff = terms.flatMap((term) => term.daysOff).slice(0, MAX_SHOWN);
  const tick = (key: string) => (isTicked: boolean) =>
    setChoices((old) => ({ ...old, ticks: new Map(old.ticks).set(key, isTicked) }));
  return (
    <>
      {merge.unlisted.length > 0 && (
        <Section title="Yours, and not in this timetable" icon="remove-circle-outline">
          <Card>
            {merge.unlisted.map(({ key, course, meetings, isRemoved }) => (
              <Tick
                key={key}
                label={
                  meetings
                    ? `Remove this ${displayName(course.code)} class`
                    : `Remove ${displayName(course.code)}`
                }
                detail={
                  meetings
                    ? classText(meetings, course, use24Hour)
                    : 'The course, with its credits and classes'
                }
                isTicked={isRemoved}
                onChange={tick(key)}
              />
            ))}
          </Card>
        </Section>
      )}
      {daysOff.length > 0 && (
        <Section title="Add as days off" icon="cafe-outline">
          <Card>
            {daysOff.map(({ key, dayOff, isTicked }, at) => (
              <Tick
                key={`${at} ${key}`}
                label={dayOffName(dayOff)}
                detail={shortSpanText(dayOff.startDate, dayOff.endDate)}
                isTicked={isTicked}
                onChange={tick(key)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
