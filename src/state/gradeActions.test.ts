import {
  answer,
  answering,
  docState,
  openWith,
  pass,
  questions,
  titles,
} from '../../test/support/actions';
import { course, doc, termsDoc } from '../../test/support/builders';
import { phone, stored } from '../../test/support/phone';
import { changeSettings, putCourse, removeCourses } from '../domain/document/edits';
import { EMPTY_DOC } from '../domain/document/schema';
import { planOf } from '../domain/importing/plan';
import { scaleTable } from '../domain/scales/rules';
import { deleteCourse, saveCourse, setMark } from './courses';
import { commitEdit, currentDoc } from './document';
import {
  clearExpected,
  fillInAgain,
  fillInBlanks,
  setExpected,
  setSemesterTarget,
} from './expectedGrades';
import { exportGrades } from './exports';
import { savePlan } from './paste';
import { askAboutRepeat } from './repeats';
import { previewAndSaveScale } from './scale';
import {
  deleteEarlierCredits,
  finishOnboarding,
  saveEarlierCredits,
  saveSettings,
} from './settings';
import { currentUndoOffer, dismissUndo, undo } from './undo';

const EARLIER = { gradedCredits: 30, gpa: 3, earnedCredits: 30 };
const idAt = (index) => currentDoc().courses[index].id;
const fieldOfCourses = (field) => currentDoc().courses.map((c) => c[field]);
const rule = () => currentDoc().repeats?.[0].counts;

describe('courses', () => {
  test('a new course is stored with no Undo, and a changed one can be undone', async () => {
    await openWith(doc());
    const added = course();
    expect([saveCourse(added, {}), currentUndoOffer()]).toEqual([true, null]);
    saveCourse({ ...added, credits: 4 }, {});
    await pass();
    expect(stored().courses).toEqual([{ ...added, credits: 4 }]);
    await undo();
    await pass();
    expect([stored().courses, currentUndoOffer(), titles()]).toEqual([[added], null, []]);
  });

  test('a course that is refused is not saved, and the student is told', async () => {
    await openWith(doc());
    expect(saveCourse(course({ credits: 13 }), {})).toBe(false);
    expect([currentDoc().courses, titles()]).toEqual([[], ["That change wasn't made"]]);
  });

  test('a delete waits for a yes, and can be undone', async () => {
    await openWith(termsDoc(['A:3 B:3']));
    expect(await answering(deleteCourse('gone'))).toBeNull();
    expect(await answering(deleteCourse(idAt(0)), 'cancel')).toBeNull();
    expect(await answering(deleteCourse(idAt(0)), 'confirm')).toBe(true);
    expect(fieldOfCourses('grade')).toEqual(['B']);
    await undo();
    expect(fieldOfCourses('grade')).toEqual(['A', 'B']);
  });

  test('a double tap asks once, and other questions wait their turn', async () => {
    await openWith(termsDoc(['A:3 B:3']));
    [0, 0, 1].forEach((index) => void deleteCourse(idAt(index)));
    expect(questions()).toHaveLength(2);
    await answer('cancel');
    await answer('confirm');
    expect([fieldOfCourses('grade'), titles()]).toEqual([['A'], []]);
  });

  test('a dismissed Undo takes nothing back', async () => {
    await openWith(termsDoc(['A:3']));
    setMark(idAt(0), 'grade:B');
    dismissUndo();
    await undo();
    expect(fieldOfCourses('grade')).toEqual(['B']);
  });
});

describe('the question about a repeat', () => {
  async function raise() {
    await openWith(termsDoc(['W:3@CS1', 'B:3@CS1']));
    setMark(idAt(0), 'grade:F');
  }

  test('OK stores the rule on offer, and one Undo takes back the grade too', async () => {
    await raise();
    await answer('confirm');
    expect(rule()).toBe('latest');
    await undo();
    expect([rule(), fieldOfCourses('grade')]).toEqual([undefined, [null, 'B']]);
  });

  test('dismissed, it stores nothing and the next grade does not raise it again', async () => {
    await raise();
    await answer('cancel');
    setMark(idAt(0), 'grade:D');
    expect([rule(), titles()]).toEqual([undefined, []]);
  });

  test('an answer after another change offers no Undo, which would lose that change', async () => {
    await raise();
    setMark(idAt(1), 'grade:A');
    await answer('confirm');
    expect([rule(), currentUndoOffer()]).toEqual(['latest', null]);
  });

  test('a change of rule has an Undo of its own, and the same rule changes nothing', async () => {
    await openWith(
      termsDoc(['F:3@CS1', 'B:3@CS1', 'F:3@MA1 B:3@MA1'], { CS1: 'best', MA1: 'each' }),
    );
    const before = currentDoc();
    void askAboutRepeat('CS1');
    const { chosen, onChoose } = questions()[0].view;
    onChoose('best');
    expect([chosen, currentDoc()]).toEqual(['best', before]);
    onChoose('average');
    expect(currentDoc().repeats).toContainEqual({ codes: ['CS1'], counts: 'average' });
    await undo();
    expect(currentDoc()).toEqual(before);
  });
});

test('expected grades are set, filled in around those, filled in afresh and cleared', async () => {
  await openWith(termsDoc(['?:3 ?:3']));
  setExpected(idAt(0), 'grade:A');
  fillInBlanks('s1', 3);
  expect(fieldOfCourses('expected')).toEqual(['A', 'C']);
  fillInAgain('s1', 3);
  expect(fieldOfCourses('expected')).toEqual(['B', 'B']);
  clearExpected('s1');
  expect(fieldOfCourses('expected')).toEqual([undefined, undefined]);
});

test('a target goes to its own semester only', async () => {
  await openWith(termsDoc(['', '']));
  setSemesterTarget('s2', 3.5);
  expect(currentDoc().semesters.map(({ targetGpa }) => targetGpa)).toEqual([undefined, 3.5]);
});

describe('settings', () => {
  test('the first settings and later changes are stored', async () => {
    await openWith();
    finishOnboarding({ ...EMPTY_DOC.settings, scale: '4.5', onboarded: true });
    saveSettings({ requiredCredits: 90 });
    await pass();
    expect(stored().settings).toMatchObject({ scale: '4.5', onboarded: true, requiredCredits: 90 });
  });

  test('earlier credits that change under the question are asked about again', async () => {
    await openWith(doc());
    saveEarlierCredits(EARLIER);
    void deleteEarlierCredits();
    saveEarlierCredits({ ...EARLIER, gpa: 2 });
    await answer('confirm');
    expect(stored().settings.earlier.gpa).toBe(2);
    await answer('confirm');
    expect(stored().settings.earlier).toBeUndefined();
  });
});

describe('a change of scale', () => {
  const own = (table) => ({ scale: 'own', ownScale: scaleTable(table) });

  test('asks first where it alters a grade, and can be undone', async () => {
    await openWith(termsDoc(['A-:3']));
    expect(await answering(previewAndSaveScale({ scale: '4.5' }), 'cancel')).toBeNull();
    expect(await answering(previewAndSaveScale({ scale: '4.5' }), 'confirm')).toBe(true);
    expect([stored().settings.scale, fieldOfCourses('grade')]).toEqual(['4.5', ['B+']]);
    await undo();
    expect(fieldOfCourses('grade')).toEqual(['A-']);
  });

  test('before onboarding there is no question and no Undo', async () => {
    await openWith();
    expect(await answering(previewAndSaveScale({ scale: '4.5' }))).toBe(true);
    expect([currentDoc().settings.scale, currentUndoOffer()]).toEqual(['4.5', null]);
  });

  test('takes the letters that the student picks', async () => {
    await openWith(termsDoc(['A:3']));
    void previewAndSaveScale(own('HD 7, CR 5, N 0'));
    questions()[0].view.onReplace(new Map([['A', 'CR']]));
    await answer('confirm');
    expect(fieldOfCourses('grade')).toEqual(['CR']);
  });

  test('gives a course the grade that it was made for, and asks about a new repeat', async () => {
    await openWith(termsDoc(['A-:3@CS1', 'W:3@CS1']));
    void previewAndSaveScale({ scale: '4.5' }, { courseId: idAt(1), letter: 'A+' });
    await answer('confirm');
    expect([fieldOfCourses('grade'), titles()]).toEqual([['B+', 'A+'], ['Which attempt counts?']]);
  });

  test('is refused while a course has credits that the scale lacks', async () => {
    await openWith(termsDoc(['HD:15'], {}, own('HD 7, N 0')));
    expect(await answering(previewAndSaveScale({ scale: '4.0' }))).toBeNull();
    expect([docState().saveStatus, titles()]).toEqual([
      'nothingToSave',
      ["Can't switch to the 4.0 scale"],
    ]);
  });

  test('is refused when a picked letter no longer fits in the earlier credits', async () => {
    const earlier = { gradedCredits: 3, gpa: 4, earnedCredits: 3 };
    const repeats = [{ codes: ['CS1'], counts: 'latest', earlierGrade: 'A' }];
    await openWith({ ...termsDoc(['B:3@CS1'], {}, { earlier }), repeats });
    const changing = previewAndSaveScale(own('HD 7, CR 5, N 0'));
    questions()[0].view.onReplace(new Map([['A', 'N']]));
    expect(await answering(changing, 'confirm')).toBeNull();
    expect(titles()).toEqual(["Can't switch to the school's scale"]);
  });
});

test('a reviewed paste is saved as its plan says', async () => {
  await openWith(doc());
  const after = putCourse(currentDoc(), course());
  savePlan(planOf(currentDoc(), after), 'Added');
  await pass();
  expect(stored()).toEqual(after);
});

test('grades are exported once there is a course or an earlier credit', async () => {
  await openWith(termsDoc(['A:3@CS1']));
  await exportGrades();
  commitEdit((d) => removeCourses(d, [idAt(0)]));
  await answering(exportGrades(), 'confirm');
  commitEdit((d) => changeSettings(d, { earlier: EARLIER }));
  await exportGrades();
  expect(phone.shared.map(({ text }) => text.includes('CS1'))).toEqual([true, false]);
});
