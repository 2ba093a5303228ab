import * as fc from 'fast-check';
import { degrees, doc } from '../../test/support/builders';
import { failAll, heal, phone, resetPhone, store, stored } from '../../test/support/phone';
import { changeSettings } from '../domain/document/edits';
import { EMPTY_DOC } from '../domain/document/schema';
import { createDocStore } from './docStore';

const OLD = degrees(1);
const NEW = doc();
const agreed = () => true;
const pass = (ms = 60_000) => jest.advanceTimersByTimeAsync(ms);

async function opened(content) {
  if (content) store(content);
  const adopted = jest.fn();
  const docStore = createDocStore(adopted);
  void docStore.open();
  await pass(5001);
  const edit = (requiredCredits) =>
    docStore.commit((d) => changeSettings(d, { requiredCredits, onboarded: true }));
  return { ...docStore, adopted, edit, state: docStore.store.getState };
}

async function outcome(promise) {
  await pass();
  return promise;
}

const credits = () => stored().settings.requiredCredits;
const failOnce = (how) => {
  const next = phone.storageCalls.length;
  phone.fault = ({ index }) => (index === next ? how : undefined);
};

test('an edit that the reader would refuse is not made', async () => {
  const { commit, state } = await opened(OLD);
  expect(commit((d) => ({ ...d, semesters: [] })).problem).toMatch('is missing');
  expect(commit(() => degrees(60)).problem).toMatch('900 KB');
  await pass();
  expect([state().doc, stored()]).toEqual([OLD, OLD]);
});

test.each(['reject', 'hang'])(
  'writes that %s keep the state, and the next change retries',
  async (how) => {
    const { edit, state } = await opened(OLD);
    failAll('write', how);
    edit(1);
    await pass(5001);
    expect([state().saveStatus, state().doc.settings.requiredCredits, state().saved]).toEqual([
      'failed',
      1,
      OLD,
    ]);
    heal();
    edit(2);
    await pass();
    expect([state().saveStatus, credits()]).toEqual(['nothingToSave', 2]);
  },
);

test('mounting the app again keeps unsaved changes', async () => {
  const { edit, open, state } = await opened(OLD);
  failAll('write');
  edit(1);
  await outcome(open());
  expect(state().doc.settings.requiredCredits).toBe(1);
});

test.each([
  ['a newer edit', (r) => r.edit(2), changeSettings(OLD, { requiredCredits: 2 })],
  ['an import', (r) => r.replace(NEW, agreed), NEW],
  ['an erase', (r) => r.erase(agreed), null],
])('a slow or late write never outlasts %s', async (_what, act, expected) => {
  for (const delay of [3000, 9000]) {
    const docStore = await opened(OLD);
    failOnce(delay);
    docStore.edit(1);
    await pass(10);
    void act(docStore);
    await pass();
    expect([stored(), docStore.state().saveStatus]).toEqual([expected, 'nothingToSave']);
  }
});

test.each(['reject', 'hang', 7000])(
  'after a read that fails (%s), nothing is written until a read works',
  async (how) => {
    failAll('read', how);
    const { edit, state, adopted } = await opened(OLD);
    expect(state()).toMatchObject({
      doc: EMPTY_DOC,
      saved: null,
      stored: { status: 'unanswered' },
    });
    edit(1);
    await pass();
    expect([state().saveStatus, stored()]).toEqual(['failed', OLD]);
    heal();
    edit(2);
    await pass();
    expect([state().doc, stored(), state().stored.status]).toEqual([OLD, OLD, 'accountedFor']);
    expect(adopted.mock.calls).toMatchObject([[{ settings: { requiredCredits: 2 } }]]);
  },
);

test('a late first write after a failed read is not mistaken for recovered data', async () => {
  failAll('read');
  const { edit, state, adopted } = await opened();
  await pass();
  failAll('write', 9000);
  edit(1);
  await pass(5001);
  heal();
  edit(2);
  await pass();
  expect([credits(), state().doc.settings.requiredCredits, adopted.mock.calls]).toEqual([2, 2, []]);
});

test('unreadable text goes to the first free key before the first write, and only then', async () => {
  phone.disk.set('gpa.v1.unreadable', 'older').set('gpa.v1.unreadable.3', 'other');
  const { edit, save } = await opened('broken');
  await outcome(save());
  expect(phone.disk.get('gpa.v1')).toBe('broken');
  edit(1);
  await pass();
  expect([
    phone.disk.get('gpa.v1.unreadable'),
    phone.disk.get('gpa.v1.unreadable.2'),
    credits(),
  ]).toEqual(['older', 'broken', 1]);
  expect((await opened()).state().keptTexts).toHaveLength(3);
});

test('if the copy fails, the unreadable text is not written over', async () => {
  const { edit, state } = await opened('broken');
  phone.fault = ({ key }) => (key === 'gpa.v1.unreadable' ? 'reject' : undefined);
  edit(1);
  await pass();
  expect([phone.disk.get('gpa.v1'), state().saveStatus]).toEqual(['broken', 'failed']);
});

test('an import sets unreadable text aside', async () => {
  const { replace } = await opened('broken');
  await outcome(replace(NEW, agreed));
  expect([phone.disk.get('gpa.v1.unreadable'), stored()]).toEqual(['broken', NEW]);
});

describe.each(['reject', 'hang'])('when reads always %s', (how) => {
  test.each([
    ['discard', (r) => r.discardUnreadable(agreed), []],
    ['erase', (r) => r.erase(agreed), []],
    ['import', (r) => r.replace(NEW, agreed), ['gpa.v1.unreadable.2', 'gpa.v1']],
  ])('%s still works', async (_what, act, keys) => {
    phone.disk.set('gpa.v1.unreadable.2', 'older');
    failAll('read', how);
    const docStore = await opened('broken');
    expect(await outcome(act(docStore))).toBe('done');
    expect([[...phone.disk.keys()], docStore.state().stored.status]).toEqual([
      keys,
      'accountedFor',
    ]);
  });
});

describe.each(['reject', 'hang', 9000])('a failure (%s) at any write', (how) => {
  test.each([
    ['import', (r) => r.replace(NEW, agreed, 'older'), NEW],
    ['erase', (r) => r.erase(agreed), null],
  ])(
    'of an %s leaves the old data or the new, and the screen agrees',
    async (_what, act, wanted) => {
      const results = [];
      for (let step = 0, reached = true; reached; step++) {
        resetPhone();
        phone.disk.set('gpa.v1.unreadable', 'older').set('gpa.widget', '{}');
        const docStore = await opened(OLD);
        let writes = 0;
        phone.fault = ({ kind }) => (kind === 'write' && writes++ === step ? how : undefined);
        await outcome(act(docStore));
        expect(docStore.state().doc).toEqual(stored() ?? EMPTY_DOC);
        results.push(stored());
        reached = writes > step;
      }
      expect(results.length).toBeGreaterThan(2);
      expect(results).toEqual([OLD, ...results.slice(1).map(() => wanted)]);
    },
  );
});

test('whatever storage does, it ends up holding the latest state, or the failure is shown', async () => {
  const faults = fc.array(fc.constantFrom(undefined, 'reject', 'hang', 100, 4000, 6000, 20_000), {
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(
      faults,
      fc.array(fc.nat(8000), { minLength: 1, maxLength: 8 }),
      async (script, pauses) => {
        resetPhone();
        const { edit, state } = await opened(NEW);
        const first = phone.storageCalls.length;
        phone.fault = ({ index }) => script[index - first];
        for (const [index, pause] of pauses.entries()) {
          edit(index + 1);
          await pass(pause);
        }
        await pass(600_000);
        expect(state().doc.settings.requiredCredits).toBe(pauses.length);
        expect(state().saveStatus === 'failed' || credits() === pauses.length).toBe(true);
      },
    ),
    { numRuns: 100 },
  );
});
