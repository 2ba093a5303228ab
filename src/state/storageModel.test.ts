/** Every action, mixed with storage that fails or answers late, through the real questions, and with a second tab. */
import * as fc from 'fast-check';
import { course, doc, semester } from '../../test/support/builders';
import { heal, phone, resetPhone, store, stored } from '../../test/support/phone';
import { contentsText } from '../domain/document/contentsText';
import { changeSettings, putCourse, putSemester } from '../domain/document/edits';
import { withMark } from '../domain/document/marks';
import { storedText } from '../domain/document/storedText';
import { eraseAll, offerReplacement } from './backup';
import { setMark } from './courses';
import { useQuestions } from './dialog';
import { hasFailedRead } from './docState';
import { commitEdit, currentDoc, docStore } from './document';
import { discardUnreadable, retryStorage } from './recovery';
import { exportEverything, exportUnreadable } from './rescue';
import { undo } from './undo';

const withCourses = (count) =>
  doc({ courses: Array.from({ length: count }, (_, n) => course({ id: `has-${count}-${n}` })) });

/** Each thing worth keeping: how it is found on disk, and the words that describe it truly. */
const TREASURES = {
  intact: { text: JSON.stringify(withCourses(7)), mark: 'has-7-', words: '7 courses' },
  intactCopy: { text: JSON.stringify(withCourses(9)), mark: 'has-9-', words: '9 courses' },
  damaged: { text: '{"damaged', mark: 'damaged', words: "text that couldn't be read" },
  otherTab: { text: JSON.stringify(withCourses(11)), mark: 'has-11-', words: '11 courses' },
  newer: { text: '{"schemaVersion":99,"later":1}', mark: 'later', words: 'newer version' },
};
const ADMITS_IGNORANCE = {
  'gpa.v1': /whatever is saved on this device/,
  'gpa.v1.unreadable': /a kept copy that can't be read now|any earlier copy/,
};

let serial = 0;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function relaunch() {
  useQuestions.setState({ waiting: [] });
  docStore.store.setState(docStore.store.getInitialState());
  void docStore.open();
  await pass(5001);
}

const ACTIONS = {
  edit: () =>
    commitEdit((d) =>
      changeSettings(putSemester(d, semester({ id: `n${(serial += 1)}` })), { onboarded: true }),
    ),
  gradeRepeat() {
    const [first, second] = [(serial += 1), (serial += 1)].map((n) =>
      course({ code: `CS ${serial}`, semesterId: `n${n}` }),
    );
    for (const attempt of [withMark(first, 'withdrawn'), second])
      commitEdit((d) => putCourse(putSemester(d, semester({ id: attempt.semesterId })), attempt));
    setMark(first.id, 'grade:F');
  },
  import: () => offerReplacement(withCourses(2)),
  erase: eraseAll,
  discard: discardUnreadable,
  retry: retryStorage,
  exportText: exportUnreadable,
  exportEverything,
  undo,
  otherTab: () => docStore.reload(),
  relaunch,
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  answer: fc.constantFrom('confirm', 'confirm', 'cancel', 'leaveOpen'),
  thenUndoes: fc.boolean(),
  pause: fc.constantFrom(0, 1000, 5500, 12_000),
});
const anyFault = fc.constantFrom(
  undefined,
  undefined,
  undefined,
  'reject',
  'hang',
  900,
  6000,
  25_000,
);

test('what was stored is lost only after a question that described it truly', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('intact', 'damaged', 'newer'),
      fc.constantFrom(null, 'intactCopy'),
      fc.array(anyFault, { maxLength: 60, size: 'max' }),
      fc.array(anyStep, { maxLength: 10, size: 'max' }),
      async (main, copy, faults, steps) => {
        resetPhone();
        phone.disk.set('gpa.v1', TREASURES[main].text);
        if (copy) phone.disk.set('gpa.v1.unreadable', TREASURES[copy].text);
        phone.fault = ({ index }) => faults[index];
        const guarded = new Set([main, copy].filter(Boolean));
        const keysHolding = (name) =>
          [...phone.disk]
            .filter(([, text]) => text.includes(TREASURES[name].mark))
            .map(([key]) => key);

        function answerQuestions(choice) {
          if (choice === 'leaveOpen') return;
          const confirms = choice === 'confirm';
          for (const { title, message = '', answer } of useQuestions.getState().waiting) {
            const [, losses = ''] = /(?:It replaces|This removes)(.*)/s.exec(message) ?? [];
            const lost = losses.replace("The text that couldn't be read is kept.", '');
            for (const name of confirms ? guarded : []) {
              const keys = keysHolding(name).map((key) => key.replace(/\.\d$/, ''));
              const isOnScreen = storedText(currentDoc()).includes(TREASURES[name].mark);
              const isNamed =
                lost.includes(isOnScreen ? contentsText(currentDoc()) : TREASURES[name].words) ||
                keys.every((key) => ADMITS_IGNORANCE[key].test(lost));
              if (isNamed) guarded.delete(name);
            }
            answer(confirms && !title.startsWith("Couldn't erase") ? 'confirm' : 'cancel');
          }
        }

        async function passChecking(ms, answer) {
          for (let left = ms; left >= 0; left -= 1000) {
            await pass(Math.min(left, 1000));
            expect([...guarded].filter((name) => keysHolding(name).length === 0)).toEqual([]);
            answerQuestions(answer);
          }
        }

        await relaunch();
        for (const { action, answer, thenUndoes, pause } of steps) {
          // A restart leaves no task of the old process running.
          if (action === 'relaunch') await passChecking(150_000, 'cancel');
          if (action === 'otherTab') {
            // A browser's storage leaves no write pending. What that tab replaces is its own to ask about.
            await passChecking(150_000, 'leaveOpen');
            store(TREASURES.otherTab.text);
            for (const name of guarded) if (keysHolding(name).length === 0) guarded.delete(name);
            guarded.add('otherTab');
          }
          const acting = ACTIONS[action]();
          if (action === 'relaunch') await acting;
          await passChecking(pause, answer);
          if (thenUndoes) {
            await pass(0);
            void undo();
          }
        }
        heal();
        await passChecking(150_000, 'cancel');
        const state = docStore.store.getState();
        const { doc: shown, saved, saveStatus } = state;
        if (
          saved &&
          !hasFailedRead(state) &&
          saveStatus === 'nothingToSave' &&
          shown.settings.onboarded
        ) {
          expect(stored()).toEqual(shown);
        }
        outcomes.add(`${main} ${keysHolding(main).length > 0 ? 'kept' : 'given up'}`);
      },
    ),
    { numRuns: 250 },
  );
  expect(outcomes.size).toBe(6);
});
