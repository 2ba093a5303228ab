import { fireEvent, screen } from '@testing-library/react-native';
import { follow, launch, openSettings, read, tapId } from '../support/app';
import { degrees, doc } from '../support/builders';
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

test('a grade that the scale lacks holds up the save until it is corrected, and a course can be left out', async () => {
  await openPaste();
  await follow([
    ['Transcript', 'Fall 2026\nCS 101 3 D-\nCS 102 3 A\nCS 103 3 B'],
    '#paste-read',
    { 'paste-verdict': /^Not checked/ },
    '#save',
  ]);
  expect(read('dialog')).toMatch("Can't save yet");
  await follow(['#dialog-confirm', 'CS 103, 3 credits, B', 'Leave this course out']);
  await follow([
    'CS 101, 3 credits, D−, The 4.0 scale has no grade D−.',
    'Other…',
    'Add D−',
    '#save',
    ['Credits', '1'],
    'Edit Fall 2026',
    ['Semester name', 'First term'],
    '#save',
  ]);
  expect(courseLines(stored())).toEqual([
    'First term,CS 101,1,grade:D-',
    'First term,CS 102,3,grade:A',
  ]);
});

test('grades exported as CSV come back through a picked file, and a PDF is refused with advice', async () => {
  await openSettings(degrees(1));
  await tapId('export-csv');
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
