import { fireEvent, screen, within } from '@testing-library/react-native';
import { changeSettings } from '../../src/domain/document/edits';
import { cumulativeTotals } from '../../src/domain/grades/totals';
import { chooseShare, follow, launch, openSettings, read, tapId } from '../support/app';
import { degrees, doc, semester } from '../support/builders';
import { phone, stored } from '../support/phone';
import { courseLines, figuresOf, paste, THIRDS_TRANSCRIPT } from '../support/transcripts';

const EMPTY = doc({ semesters: [] });

async function openPaste(start = EMPTY) {
  await launch(start);
  await follow(['#tab-grades', '#open-paste']);
}

test('nothing is stored until Save, the text never is, and Undo takes it all back', async () => {
  await openPaste();
  await follow([
    ['Transcript', THIRDS_TRANSCRIPT],
    '#paste-read',
    '#paste-adopt-rules',
    'Categories: Set by subject',
  ]);
  fireEvent.press(screen.getAllByLabelText('Major')[0]);
  expect(stored()).toEqual(EMPTY);
  await tapId('save');
  expect(
    stored()
      .courses.filter((c) => c.category === 'major')
      .map((c) => c.code),
  ).toEqual(['CS 110', 'CS 210', 'CS 310', 'CS 340']);
  expect([...phone.disk.values()].join()).not.toMatch(/Sample|00000000/);
  await tapId('undo');
  expect(stored()).toEqual(EMPTY);
});

test('grades that the scale lacks hold up the save, and one button adds them for all their rows', async () => {
  await openPaste();
  await follow([
    ['Transcript', 'Fall 2026\nCS 101 3 D-\nCS 102 3 A+\nCS 103 3 D-\nCS 104 3 XF\nCS 105 3 AU'],
    '#paste-read',
    { 'paste-verdict': /^Not checked/, 'paste-unread': /CS 105 3 AU\s*An audit/ },
    '#save',
  ]);
  expect(read('dialog')).toMatch("Can't save yet");
  await follow(['#dialog-confirm', 'Add D− and A+', 'Fail']);
  expect(stored()).toEqual(EMPTY);
  await tapId('save');
  expect([courseLines(stored()), cumulativeTotals(stored()).gpaText]).toEqual([
    [
      'Fall 2026,CS 101,3,grade:D-',
      'Fall 2026,CS 102,3,grade:A+',
      'Fall 2026,CS 103,3,grade:D-',
      'Fall 2026,CS 104,3,fail',
    ],
    '1.80',
  ]);
});

test('"Other…" and odd credits change the rules only on Save', async () => {
  await openPaste();
  await follow([
    ['Transcript', 'Fall 2026\nCS 101 3 A'],
    '#paste-read',
    'CS 101, 3 credits, A',
    ['Credits', '2.25'],
    "Use my school's own rules",
    'Other…',
    ['New grade', 'AB'],
    ['Its points', '3,5'],
    'Add this grade',
    { 'paste-cumulative': '3.50', 'paste-earned': '2.25' },
  ]);
  expect(stored()).toEqual(EMPTY);
  await tapId('save');
  expect(courseLines(stored())).toEqual(['Fall 2026,CS 101,2.25,grade:AB']);
});

test('corrections outlast an edit of the text and a change of reading', async () => {
  await openPaste();
  const text =
    'Fall 2026\nCS 101 Logic 2 4 A\nCS 102 Sets 3 5 B\nCS 103 Proofs 1 6 C\nIndependent study 2 B';
  await follow([
    ['Transcript', text],
    '#paste-read',
    'CS 103, 6 credits, C',
    'Leave this course out',
    'CS 102, 5 credits, B',
    'B+',
    'CS 102, 5 credits, B+',
    'Make it a course: Independent study 2 B',
    'Edit Fall 2026',
    ['Semester name', 'First term'],
    '2: Title',
    'Credits',
    'Edit the text',
    ['Transcript', `Spring 2026\nART 100 Clay 1 9 A\n${text}`],
    '#paste-read',
    '#save',
  ]);
  expect(courseLines(stored())).toEqual([
    'First term,CS 101,2,grade:A',
    'First term,CS 102,3,grade:B+',
    'First term,Independent study,2,grade:B',
    'Spring 2026,ART 100,1,grade:A',
  ]);
});

test('the question about earlier credits has no default, and the plan lists what it changes', async () => {
  await openPaste(
    changeSettings(EMPTY, { earlier: { gpa: 3.41, gradedCredits: 62, earnedCredits: 62 } }),
  );
  await follow([
    ['Transcript', 'Fall 2026\nCS 301 3 A\nCS 302 3 A'],
    '#paste-read',
    { 'paste-cumulative': '3.41 → ?' },
    '#save',
  ]);
  expect(read('dialog')).toMatch('First say whether your earlier credits');
  await follow([
    '#dialog-confirm',
    'Yes, they are included',
    'Earlier credits: 62 → 56',
    { 'paste-plan': /Graded 62 → 56\s*GPA 3\.41 → 3\.35/, 'paste-earned': '62' },
    'No, they are new',
    { 'paste-cumulative': '3.41 → 3.46', 'paste-earned': '62 → 68' },
  ]);
});

test('a term can go into any semester, and a course into another term', async () => {
  await openPaste(doc({ semesters: [semester({ name: 'Year abroad' })] }));
  await follow([
    ['Transcript', 'Fall 2024\nCS 101 3 A\nCS 102 3 B\nSpring 2025\nCS 103 3 C'],
    '#paste-read',
    'Edit Spring 2025',
    'Year abroad',
    'CS 102, 3 credits, B',
    'Term: Move it',
  ]);
  fireEvent.press(within(screen.getByLabelText('Move it to')).getByLabelText('Year abroad'));
  await tapId('save');
  expect(courseLines(stored())).toEqual([
    'Fall 2024,CS 101,3,grade:A',
    'Year abroad,CS 102,3,grade:B',
    'Year abroad,CS 103,3,grade:C',
  ]);
});

test('grades exported as CSV come back through a picked file, and a PDF is refused with advice', async () => {
  await openSettings(degrees(1));
  await tapId('export-csv');
  await chooseShare();
  expect(phone.shared).toMatchObject([
    { mimeType: 'text/csv', uri: expect.stringMatching(/grades-2027-01-06\.csv$/) },
  ]);
  await openPaste();
  phone.fileToPick = '%PDF-1.7';
  await follow(['Choose a file', { 'field-error': /^This is a PDF file/ }]);
  phone.fileToPick = phone.shared[0].text;
  await follow(['Choose a file', { 'paste-verdict': /^It matches/ }, '#save']);
  expect([courseLines(stored()), figuresOf(stored())]).toEqual([
    courseLines(degrees(1)),
    figuresOf(degrees(1)),
  ]);
});

test('leaving a review asks first, and going back to the text keeps it', async () => {
  await openPaste();
  await follow([
    ['Transcript', 'CS 101 3 A'],
    '#paste-read',
    'Back',
    'Keep editing',
    'Edit the text',
  ]);
  expect(screen.getByTestId('paste-text')).toHaveDisplayValue('CS 101 3 A');
});

test('a term names the courses of the record that are in its GPA and not in the text', async () => {
  await openPaste(paste('Fall 2026\nCS 101 3 A\nCS 102 3 C').doc);
  await follow([['Transcript', 'Fall 2026\nCS 101 3 A\nTerm GPA 4.00'], '#paste-read']);
  expect(screen.getByText(/^Also counts CS 102 from your record/)).toBeOnTheScreen();
});
