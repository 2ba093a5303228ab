import { doc } from '../../../test/support/builders';
import { draftOfEarlier, earlierFrom } from './earlierDraft';

const typed = (fields) => earlierFrom(doc().settings, { ...draftOfEarlier(), ...fields });

test.each([
  [
    { figure: '3,415', gradedCredits: '62' },
    { gpa: 3.415, gradedCredits: 62, earnedCredits: 62 },
  ],
  [
    { figureKind: 'qualityPoints', figure: '211.4', gradedCredits: '62', earnedCredits: '59' },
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
  const draft = { ...draftOfEarlier(earlier), figureKind: 'gpa', figure: '3.2' };
  expect(earlierFrom(doc({ settings: { earlier } }).settings, draft).value).toEqual({
    gpa: 3.2,
    gradedCredits: 60,
    earnedCredits: 60,
  });
});

test.each([
  [{}, ['gradedCredits']],
  [{ gradedCredits: '60' }, ['figure']],
  [{ figure: '4.1', gradedCredits: '60' }, ['figure']],
  [{ figureKind: 'qualityPoints', figure: 'x', gradedCredits: '60' }, ['figure']],
  [{ figure: '3', earnedCredits: '60' }, ['gradedCredits']],
  [{ figure: '3', gradedCredits: '1000', earnedCredits: ' ' }, ['gradedCredits']],
  [
    { figure: '3', gradedCredits: '1000', earnedCredits: '1000' },
    ['gradedCredits', 'earnedCredits'],
  ],
  [{ figure: '3', gradedCredits: '30', majorCredits: '31' }, ['earnedCredits']],
  [{ earnedCredits: '30', majorCredits: 'x', genEdCredits: 'x' }, ['majorCredits', 'genEdCredits']],
])('%j is refused at %j', (fields, wrong) => {
  const { problem } = typed(fields);
  expect(Object.keys(problem).filter((field) => problem[field])).toEqual(wrong);
});
