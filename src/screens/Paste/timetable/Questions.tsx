import type { ReactNode } from 'react';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { WeekdayChips } from '../../../components/WeekdayChips';
import { withChoice } from '../../../domain/importing/choices';
import { tickedClasses } from '../../../domain/importing/timetable/timetableDraft';
import { nameWithLabel } from '../../../domain/timetable/meetings';
import { rangeText } from '../../../domain/timetable/timeText';
import { displayName } from '../../../domain/values/userText';
import { listText } from '../../../domain/values/wording';
import { useIs24Hour } from '../../../state/clock';
import type { TimetableProps } from './timetableProps';

const MAX_QUESTIONS = 12;
const HALVES = [
  { value: false, label: 'Morning' },
  { value: true, label: 'Evening' },
];

/** What the text can't settle. Nothing has a default, so that no class is invented. */
export function Questions({ review, choices, setChoices }: TimetableProps): ReactNode {
  const use24Hour = useIs24Hour();
  const classes = review.terms
    .flatMap(({ courses }) => courses)
    .flatMap((course) =>
      tickedClasses(course).map((one) => ({ ...one, code: displayName(course.code) })),
    );
  const dayless = classes.filter(({ asksDays }) => asksDays).slice(0, MAX_QUESTIONS);
  const early = classes.filter(({ mayBeEvening }) => mayBeEvening);
  if (dayless.length + early.length === 0) return null;
  return (
    <Card testID="paste-questions">
      {dayless.map((one) => (
        <WeekdayChips
          key={one.key}
          label={`Which days is ${nameWithLabel(one)}, ${rangeText(one, use24Hour)}?`}
          weekdays={one.weekdays}
          onChange={(weekdays) =>
            setChoices((old) => ({
              ...old,
              classes: withChoice(old.classes, one.key, { weekdays }),
            }))
          }
        />
      ))}
      {early.length > 0 && (
        <Chips
          label={`When is ${listText([...new Set(early.map(({ code }) => code))])} held?`}
          options={HALVES}
          chosen={choices.isEvening === undefined ? [] : [choices.isEvening]}
          onPress={(isEvening) => setChoices((old) => ({ ...old, isEvening }))}
        />
      )}
    </Card>
  );
}
