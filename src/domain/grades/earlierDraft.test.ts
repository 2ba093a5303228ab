import { doc } from '../../../test/support/builders';
import { draftOfEarlier, earlierFrom } from './earlierDraft';

const typed = (fields) => earlierFrom(doc().settings, { ...draftOfEarlier(), ...fields });

test.each([
  [
    { gpa: '3,415', gradedCredits: '62' },
    { gpa: 3.415, gradedCredits: 62, earnedCredits: 62 },
  ],
  [
    {
      figureKind: 'qualityPoints',
      qualityPoints: '211.4',
      gradedCredits: '62',
      earnedCredits: '59',
    },
    { qualityPoints: 211.4, gradedCredits: 62, earnedCredits: 59 },
  ],
  [
    { earnedCredits: '30', majorCredits: '12', genEdCredits: '7.5' },
    { gradedCredits: 0, earnedCredits: 30, majorCredits: 12, genEdCredits: 7.5 },
  ],
])('%j is saved as %j, and again after reopening', (fields, earlier) => {
  expect(typed(fields).value).toEqual(earlier);
  expect(
    earlierFrom(doc({ settings: { earlier } }).settings, draftOfEarlier(earlier)).value,
  ).toEqual(earlier);
});

test('a GPA takes the place of stored quality points', () => {
  const earlier = { qualityPoints: 180, gradedCredits: 60, earnedCredits: 60 };
  const draft = { ...draftOfEarlier(earlier), figureKind: 'gpa', gpa: '3.2' };
  expect(earlierFrom(doc({ settings: { earlier } }).settings, draft).value).toEqual({
    gpa: 3.2,
    gradedCredits: 60,
    earnedCredits: 60,
  });
});

test.each([
  [{}, ['gradedCredits']],
  [{ gradedCredits: '60' }, ['gpa']],
  [{ gpa: '4.1', gradedCredits: '60' }, ['gpa']],
  [{ figureKind: 'qualityPoints', qualityPoints: 'x', gradedCredits: '60' }, ['qualityPoints']],
  [{ gpa: '3', earnedCredits: '60' }, ['gradedCredits']],
  [{ gpa: '3', gradedCredits: '1000', earnedCredits: ' ' }, ['gradedCredits']],
  [{ gpa: '3', gradedCredits: '1000', earnedCredits: '1000' }, ['gradedCredits', 'earnedCredits']],
  [{ gpa: '3', gradedCredits: '30', majorCredits: '31' }, ['earnedCredits']],
  [{ earnedCredits: '30', majorCredits: 'x', genEdCredits: 'x' }, ['majorCredits', 'genEdCredits']],
])('%j is refused at %j', (fields, wrong) => {
  const { problem } = typed(fields);
  expect(Object.keys(problem).filter((field) => problem[field])).toEqual(wrong);
});

test.each([
  [26, 62],
  [23, 23],
])(
  'with %p of 26 earned, correcting the graded credits to 62 leaves %p earned',
  (earnedCredits, earned) => {
    const saved = draftOfEarlier({ gpa: 3.41, gradedCredits: 26, earnedCredits });
    expect(typed({ ...saved, gradedCredits: '62' }).value.earnedCredits).toBe(earned);
  },
);

test('a GPA is never taken for quality points', () => {
  const saved = draftOfEarlier({ gpa: 3.41, gradedCredits: 62, earnedCredits: 62 });
  expect(typed({ ...saved, figureKind: 'qualityPoints' }).problem.qualityPoints).toMatch('need');
});
