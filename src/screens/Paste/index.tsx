import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { currentSemester } from '../../domain/document/lookups';
import { NO_CHOICES, type Stamp, withRole } from '../../domain/importing/choices';
import type { ImportPlan } from '../../domain/importing/plan';
import { NO_TIMETABLE_CHOICES } from '../../domain/importing/timetable/choices';
import { type Reading, type ReadingContext, readPasted } from '../../domain/reading/pastedText';
import type { Role } from '../../domain/reading/roles';
import { rulesOf } from '../../domain/scales/rules';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../state/clock';
import { tell } from '../../state/dialog';
import { currentDoc } from '../../state/document';
import { savePlan } from '../../state/paste';
import type { RouteProps } from '../../types/routes';
import { deviceTimeZone } from '../../utils/deviceClock';
import { newId } from '../../utils/newId';
import { PasteForm } from './components/PasteForm';
import { ScheduleReview } from './timetable/ScheduleReview';
import { TranscriptReview } from './transcript/TranscriptReview';

/** What the student has said of how to read the text. */
type HowToRead = Pick<ReadingContext, 'roles' | 'isUtcAsWritten'>;

const AS_USUAL: HowToRead = { roles: new Map(), isUtcAsWritten: false };

export function Paste({ navigation, route }: RouteProps<'Paste'>): ReactNode {
  const { forTimetable, semesterId } = route.params ?? {};
  const today = useToday();
  const [stamp] = useState<Stamp>(() => ({ id: newId(), today, time: Date.now() }));
  const [text, setText] = useState('');
  const [howToRead, setHowToRead] = useState(AS_USUAL);
  const [reading, setReading] = useState<Reading | null>(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [timetableChoices, setTimetableChoices] = useState(NO_TIMETABLE_CHOICES);
  const finish = useLeaveGuard(reading !== null || text.trim() !== '');

  /** Gives the reason if the text can't be read that way, and then changes nothing. */
  const read = useCallback(
    (source: string, how: HowToRead): string | null => {
      const result = readPasted(source, {
        ...how,
        rules: rulesOf(currentDoc().settings),
        today: stamp.today,
        phoneZone: deviceTimeZone(),
      });
      if (!result.ok) return result.problem;
      Keyboard.dismiss();
      setHowToRead(how);
      setReading(result.value);
      return null;
    },
    [stamp],
  );

  const readAgain = useCallback(
    (changes: Partial<HowToRead>): void => {
      const problem = read(text, { ...howToRead, ...changes });
      if (problem) void tell("It can't be read that way", problem);
    },
    [howToRead, read, text],
  );
  const chooseRole = useCallback(
    (columnId: string, role: Role) =>
      readAgain({ roles: withRole(howToRead.roles, columnId, role) }),
    [howToRead, readAgain],
  );

  /** Classes that went into a semester other than the one behind this screen are shown. */
  function leaveFor(shownId: string | undefined): void {
    const behindId = semesterId ?? currentSemester(currentDoc(), today)?.id;
    if (shownId && (shownId !== behindId || !forTimetable))
      navigation.replace('SemesterTimetable', { semesterId: shownId });
    else navigation.goBack();
  }

  const shared = {
    stamp,
    onBackToText: () => setReading(null),
    onSave: (plan: ImportPlan, message: string, shownId?: string) =>
      finish(
        () => savePlan(plan, message),
        () => leaveFor(shownId),
      ),
  };
  if (reading?.kind === 'transcript')
    return (
      <TranscriptReview
        {...shared}
        transcript={reading.transcript}
        choices={choices}
        setChoices={setChoices}
        onChooseRole={chooseRole}
      />
    );
  if (reading) {
    return (
      <ScheduleReview
        {...shared}
        schedule={reading.schedule}
        openedFrom={semesterId}
        choices={timetableChoices}
        setChoices={setTimetableChoices}
        isUtcAsWritten={howToRead.isUtcAsWritten}
        onUtcChange={(isUtcAsWritten) => readAgain({ isUtcAsWritten })}
      />
    );
  }
  return (
    <PasteForm
      expects={forTimetable ? 'timetable' : 'transcript'}
      text={text}
      onChangeText={setText}
      // Roles that were chosen for another text are no reason to refuse this one.
      onRead={(source) => read(source, howToRead) && read(source, AS_USUAL)}
    />
  );
}
