/** Every action, mixed with storage that fails or answers late, through the real questions. */
import * as fc from 'fast-check';
import { course, doc, semester } from '../../test/support/builders';
import { heal, phone, resetPhone, stored } from '../../test/support/phone';
import { changeSettings, putSemester } from '../domain/document/edits';
import { eraseAll, offerReplacement } from './backup';
import { useQuestions } from './dialog';
import { commitEdit, docStore } from './document';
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
  import: () => offerReplacement(withCourses(2)),
  erase: eraseAll,
  discard: discardUnreadable,
  retry: retryStorage,
  exportText: exportUnreadable,
  exportEverything,
  undo,
  relaunch,
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  confirms: fc.constantFrom(true, true, false),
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

        function answerQuestions(confirms) {
          for (const { title, message = '', answer } of useQuestions.getState().waiting) {
            const [, losses = ''] = /(?:It replaces|This removes)(.*)/s.exec(message) ?? [];
            const lost = losses.replace("The text that couldn't be read is kept.", '');
            for (const name of confirms ? guarded : []) {
              const keys = keysHolding(name).map((key) => key.replace(/\.\d$/, ''));
              const isNamed =
                lost.includes(TREASURES[name].words) ||
                keys.every((key) => ADMITS_IGNORANCE[key].test(lost));
              if (isNamed) guarded.delete(name);
            }
            answer(confirms && !title.startsWith("Couldn't erase") ? 'confirm' : 'cancel');
          }
        }

        async function passChecking(ms, confirms) {
          for (let left = ms; left >= 0; left -= 1000) {
            await pass(Math.min(left, 1000));
            expect([...guarded].filter((name) => keysHolding(name).length === 0)).toEqual([]);
            answerQuestions(confirms);
          }
        }

        await relaunch();
        for (const { action, confirms, pause } of steps) {
          // A restart leaves no task of the old process running.
          if (action === 'relaunch') await passChecking(150_000, false);
          const acting = ACTIONS[action]();
          if (action === 'relaunch') await acting;
          await passChecking(pause, confirms);
        }
        heal();
        await passChecking(150_000, false);
        const { doc: shown, saved, saveStatus } = docStore.store.getState();
        if (saved && saveStatus === 'nothingToSave' && shown.settings.onboarded) {
          expect(stored()).toEqual(shown);
        }
        outcomes.add(`${main} ${keysHolding(main).length > 0 ? 'kept' : 'given up'}`);
      },
    ),
    { numRuns: 250 },
  );
  expect(outcomes.size).toBe(6);
});
