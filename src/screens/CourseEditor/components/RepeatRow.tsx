import { type ReactNode, useState } from 'react';
import { RepeatRuleCards } from '../../../components/RepeatRuleCards';
import { Warning } from '../../../components/UI/Badge';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Field } from '../../../components/UI/Field';
import { Labelled } from '../../../components/UI/Labelled';
import { Toggle } from '../../../components/UI/Toggle';
import { codeKey } from '../../../domain/document/lookups';
import { hasResult, isLeftOut } from '../../../domain/document/marks';
import {
  earlierAttemptsProblem,
  type RepeatChanges,
  repeatOf,
} from '../../../domain/document/repeats';
import { type CourseDraft, coursesToRepeat } from '../../../domain/grades/courseDraft';
import { attemptsAt, unsettledRepeats } from '../../../domain/grades/standing';
import { attemptText, RULE_NAMES } from '../../../domain/grades/standingText';
import { findGrade, letterText, rulesOf } from '../../../domain/scales/rules';
import { byId } from '../../../domain/values/lists';
import type { Form } from '../../../hooks/useForm';
import type { Course, Doc, Repeat } from '../../../types/document';

interface Props {
  /** The document as saving would leave it. */
  after: Doc;
  form: Form<CourseDraft, Course>;
}

function earlierCreditsIgnoreAFail({ settings }: Doc, repeat?: Repeat): boolean {
  const grade = findGrade(rulesOf(settings), repeat?.earlierGrade ?? '');
  return (
    grade?.earnsCredit === false &&
    settings.earlier?.earnedCredits === settings.earlier?.gradedCredits
  );
}

function RepeatFields({ after, form: { draft, set } }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const repeat = repeatOf(after, draft.code);
  const change = (changes: RepeatChanges): void => set({ repeat: { ...draft.repeat, ...changes } });
  const others = coursesToRepeat(after, draft.code, search);
  const linkedCodes = others
    .filter(({ code }) => repeat && repeatOf(after, code) === repeat)
    .map(({ code }) => code);
  const problem = earlierAttemptsProblem(after) ?? undefined;
  return (
    <>
      {(after.settings.earlier?.gradedCredits ?? 0) > 0 && (
        <Chips
          label="Its first grade, if that is in your earlier credits"
          error={problem}
          options={[
            { value: null, label: 'Not there' },
            ...rulesOf(after.settings).grades.map(({ letter }) => ({
              value: letter,
              label: letterText(letter),
              spoken: `First grade ${letterText(letter)}`,
            })),
          ]}
          chosen={[repeat?.earlierGrade ?? null]}
          onPress={(earlierGrade) => change({ earlierGrade })}
        />
      )}
      {earlierCreditsIgnoreAFail(after, repeat) && (
        <Warning>
          Your earlier credits are all entered as earned, and this grade earned none. Check them on
          Grades.
        </Warning>
      )}
      {!problem && attemptsAt(after, draft.code).length > 1 && (
        <Labelled label="Which attempt counts">
          <RepeatRuleCards
            doc={after}
            code={draft.code}
            chosen={repeat?.counts}
            onChoose={(counts) => change({ counts })}
          />
        </Labelled>
      )}
      {after.courses.some(({ code }) => codeKey(code) !== codeKey(draft.code)) && (
        <>
          <Chips
            label="The same course under another code"
            options={[
              { value: null, label: 'None' },
              ...others.map((other) => ({ value: other.code, label: attemptText(after, other) })),
            ]}
            chosen={linkedCodes.length > 0 ? linkedCodes : [null]}
            onPress={(otherCode) => change({ otherCode })}
          />
          <Field
            label="Find another course"
            placeholder="Code or title"
            value={search}
            onChangeText={setSearch}
          />
        </>
      )}
    </>
  );
}

export function RepeatRow({ after, form }: Props): ReactNode {
  const { draft } = form;
  const course = byId(after.courses, draft.original.id);
  const rule = repeatOf(after, draft.code)?.counts;
  const isUnsettled = unsettledRepeats(after).has(codeKey(draft.code));
  const ruleText = rule ? RULE_NAMES[rule] : isUnsettled ? 'Not chosen' : 'No';
  return (
    <Disclosure
      label="Repeat"
      summary={course && isLeftOut(course) ? 'Left out' : ruleText}
      isHeldOpen={Boolean(form.errors.repeat)}
    >
      <RepeatFields after={after} form={form} />
      {course && hasResult(course) && (
        <Toggle
          label="Leave this grade out"
          hint="For one that your school has forgiven."
          value={draft.isLeftOut}
          onChange={form.setter('isLeftOut')}
        />
      )}
    </Disclosure>
  );
}
