import { answer, answering, openWith, pass, titles } from '../../test/support/actions';
import { course, doc, meeting, pastSemester, semester } from '../../test/support/builders';
import { failAll, phone, store, stored } from '../../test/support/phone';
import { changeSettings, putSemester } from '../domain/document/edits';
import { replaceMeetings } from '../domain/timetable/classes';
import {
  cancelDate,
  deleteClass,
  moveClass,
  restoreDate,
  saveClass,
  useLastSavedClass,
} from './classes';
import { runClock, useClock } from './clock';
import { commitEdit, currentDoc, docStore } from './document';
import { exportTimetable } from './exports';
import { launch } from './launch';
import { deleteSemester, makeCurrent, saveSemester, takeTodayOff } from './semesters';
import { undo } from './undo';
import { syncWidget } from './widgetSync';

// Today is Wednesday, 6 January 2027, and it is 08:00.
const TODAY = '2027-01-06';
const HOUR = 3_600_000;
const CS1 = course({ id: 'cs', code: 'CS 1' });
const WEDNESDAY = meeting('cs', 3, '09:00', '10:00');
const FRIDAY = meeting('cs', 5, '14:00', '15:00');
const FALL = pastSemester('fall', 2026);
const WEEK = doc({ semesters: [FALL, semester()], courses: [CS1], meetings: [WEDNESDAY, FRIDAY] });

const currentIds = () =>
  currentDoc().semesters.flatMap(({ id, isCurrent }) => (isCurrent ? id : []));
const tellAppState = (state) => phone.appStateListeners.forEach((listener) => listener(state));

describe('semesters', () => {
  test('a save stores those that moved for it, and marks the one that is current today', async () => {
    await openWith({
      ...WEEK,
      semesters: [{ ...FALL, isCurrent: true }, semester({ isCurrent: false })],
    });
    const added = pastSemester('winter', 2026, { startDate: '2026-12-10' });
    const moved = { ...FALL, endDate: '2026-12-09' };
    saveSemester(added, [moved]);
    expect(currentDoc().semesters).toEqual([moved, semester(), added]);
  });

  test('only a semester that exists becomes current', async () => {
    await openWith(WEEK);
    makeCurrent('gone');
    expect([currentIds(), titles()]).toEqual([['s1'], []]);
    makeCurrent('fall');
    expect(currentIds()).toEqual(['fall']);
  });

  test('a delete says how many courses go, and takes them with their classes', async () => {
    await openWith(WEEK);
    expect(await answering(deleteSemester('gone'))).toBeNull();
    void deleteSemester('fall');
    expect((await answer('cancel')).message).toBe('It has no courses.');
    void deleteSemester('s1');
    expect((await answer('confirm')).message).toMatch('its 1 course,');
    expect(stored()).toMatchObject({ semesters: [FALL], courses: [], meetings: [] });
  });

  test.each([[undefined], [[{ name: 'Break', startDate: '2027-03-01', endDate: '2027-03-05' }]]])(
    'today joins the days off, once: %j',
    async (daysOff) => {
      await openWith(doc({ semesters: [semester({ daysOff })] }));
      await answering(takeTodayOff(), 'confirm');
      expect(await answering(takeTodayOff())).toBeNull();
      const today = { name: '', startDate: TODAY, endDate: TODAY };
      expect(stored().semesters[0].daysOff).toEqual([...(daysOff ?? []), today]);
    },
  );

  test.each([[[]], [[semester({ startDate: '2027-01-07' })]]])(
    'there is no day off outside a semester: %j',
    async (semesters) => {
      await openWith(doc({ semesters }));
      expect(await answering(takeTodayOff())).toBeNull();
    },
  );
});

describe('classes', () => {
  const saveWith = (edit, meetings = []) => saveClass({ edit, courseId: 'cs', meetings });

  test('only a class that was saved is brought into view', async () => {
    await openWith({ ...WEEK, meetings: [] });
    const save = (one) => saveWith((d) => replaceMeetings(d, [], [one]), [one]);
    expect([save(FRIDAY), save({ ...WEDNESDAY, weekday: 9 })]).toEqual([true, false]);
    expect([currentDoc().meetings, useLastSavedClass.getState().meetings]).toEqual([
      [FRIDAY],
      [FRIDAY],
    ]);
  });

  test('guessed dates make room only when a class changes its semester', async () => {
    const guessed = pastSemester('fall', 2026, { endDate: '2027-01-10', datesAreGuessed: true });
    await openWith({ ...WEEK, semesters: [guessed, semester()] });
    saveWith((d) => replaceMeetings(d, [FRIDAY], []));
    expect(currentDoc().semesters[0]).toEqual(guessed);
    saveWith((d) => putSemester(d, semester({ startDate: '2027-01-05' })));
    expect(currentDoc().semesters[0].endDate < '2027-01-05').toBe(true);
  });

  test('a delete leaves the other classes', async () => {
    await openWith(WEEK);
    expect(await answering(deleteClass('gone'))).toBeNull();
    await answering(deleteClass(WEDNESDAY.id), 'confirm');
    expect(stored().meetings).toEqual([FRIDAY]);
  });

  test('a date is cancelled or moved, and restored', async () => {
    await openWith(WEEK);
    const cancelled = { ...WEDNESDAY, skipped: [TODAY] };
    cancelDate(WEDNESDAY.id, TODAY);
    expect(currentDoc().meetings).toEqual([cancelled, FRIDAY]);
    await undo();
    const moved = meeting('cs', 4, '09:00', '10:00', {
      from: '2027-01-07',
      until: '2027-01-07',
      movedFrom: TODAY,
    });
    moveClass(WEDNESDAY, TODAY, moved);
    expect(currentDoc().meetings).toEqual([cancelled, FRIDAY, moved]);
    restoreDate(WEDNESDAY.id, TODAY);
    expect(currentDoc()).toEqual(WEEK);
  });

  test('a timetable is exported only for a semester', async () => {
    await openWith(WEEK);
    await answering(exportTimetable(undefined), 'confirm');
    await exportTimetable(semester());
    expect(phone.shared.map(({ text }) => text)).toEqual([
      expect.stringContaining('20270106T090000'),
    ]);
  });
});

describe('the clock', () => {
  const minutes = () => useClock.getState().minutes;

  test('ticks on the minute, rests in the background and catches up in front', async () => {
    await pass(20_000);
    const stop = runClock();
    await pass(39_999);
    expect(minutes()).toBe(480);
    await pass(1);
    expect(minutes()).toBe(481);
    tellAppState('background');
    await pass(HOUR);
    expect(minutes()).toBe(481);
    tellAppState('active');
    expect(minutes()).toBe(541);
    stop();
    await pass(HOUR);
    tellAppState('active');
    expect(minutes()).toBe(541);
  });

  test('a launch starts it and opens the document, until it is stopped', async () => {
    store(WEEK);
    docStore.store.setState(docStore.store.getInitialState());
    const stop = launch();
    await pass(60_000);
    stop();
    await pass(60_000);
    expect([currentDoc(), minutes()]).toEqual([WEEK, 481]);
  });
});

describe('the widget', () => {
  async function drawsAfter(act) {
    await openWith(WEEK);
    const writer = { writeSnapshot: jest.fn(), writeWakeTimes: jest.fn() };
    const stop = syncWidget(writer);
    await act(stop);
    await pass();
    stop();
    return writer.writeSnapshot.mock.calls.length;
  }
  const change = (fields) => commitEdit((d) => ({ ...d, ...fields }));

  test.each([
    ['a change of semesters', () => change({ semesters: [semester()] })],
    ['a change of courses', () => change({ courses: [{ ...CS1, title: 'Logic' }] })],
    ['a change of classes', () => change({ meetings: [] })],
    ['a new day', () => useClock.setState({ date: '2027-01-07' })],
    ['leaving the app', () => tellAppState('background')],
    ['the first read', () => openWith(WEEK)],
  ])('is drawn after %s', async (_cause, act) => expect(await drawsAfter(act)).toBe(1));

  test.each([
    ['a change of settings', () => commitEdit((d) => changeSettings(d, { requiredCredits: 90 }))],
    ['a new minute', () => useClock.setState({ minutes: 481 })],
    ['a failed save', () => [failAll('write'), change({ meetings: [] })]],
    ['a failed read', () => openWith('broken').then(() => tellAppState('background'))],
    ['it is stopped', (stop) => [stop(), change({ meetings: [] }), tellAppState('background')]],
  ])('is not drawn after %s', async (_cause, act) => expect(await drawsAfter(act)).toBe(0));
});
