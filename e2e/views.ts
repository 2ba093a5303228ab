import { changeSettings } from '../src/domain/document/edits';
import { degrees, doc, meeting, pastSemester, termsDoc } from '../test/support/builders';
import { FIRST_YEAR } from '../test/support/firstYear';
import { THIRDS_TRANSCRIPT } from '../test/support/transcripts';
import { choose, follow, tap, tapId, upload } from './support';

const FULL = degrees(1);
FULL.meetings.push(meeting('c37', 3, '09:30', '10:00'));
Object.assign(FULL.courses[0], {
  exclusion: 'retaken',
  title: 'Introduction to the Comparative Anatomy of Vertebrates, with Laboratory',
});
Object.assign(FULL.courses[1], {
  grade: null,
  passFail: true,
  passed: true,
  code: 'INTERDISCIPLINARY 20',
});
const ENDED = doc({ semesters: [pastSemester('s', 2026, { isCurrent: true })] });
const NOTHING = doc({ semesters: [] });

/** Every screen and dialog: the stored record, the address, and the steps that bring it up. */
export const VIEWS = {
  onboarding: [null, '/', (page) => page.getByTestId('install-line').waitFor()],
  'the notice': ['broken', '/'],
  today: [FULL, '/today'],
  'today, looking ahead': [
    {
      ...FULL,
      meetings: [
        meeting('c37', 3, '06:00', '07:00'),
        meeting('c37', 4, '09:00', '10:00', {
          label: 'Quiz',
          from: '2027-01-07',
          until: '2027-01-07',
        }),
        meeting('c37', 1, '09:00', '10:00', {
          label: 'Midterm',
          from: '2027-02-22',
          until: '2027-02-22',
        }),
      ],
    },
    '/today',
  ],
  'today, with no semester': [NOTHING, '/today'],
  'today, after the semester': [
    doc({ semesters: [pastSemester('s', 2026, { isCurrent: true })] }),
    '/today',
  ],
  schedule: [FULL, '/schedule'],
  'an empty schedule': [doc(), '/schedule'],
  'schedule, after the semester': [ENDED, '/schedule'],
  'schedule, asking which semester': [ENDED, '/schedule', (page) => tap(page, 'Add class')],
  grades: [FULL, '/today', (page) => tapId(page, 'tab-grades')],
  'empty grades': [NOTHING, '/grades'],
  progress: [FULL, '/progress', (page) => page.getByTestId('trend-chart').locator('svg').waitFor()],
  settings: [FULL, '/settings'],
  'how to install': [FULL, '/settings', (page) => tapId(page, 'install-app')],
  'semester detail': [FULL, '/semester/s1'],
  'an empty semester': [doc(), '/semester/s1'],
  'course detail': [FULL, '/course/c37'],
  'semester editor': [FULL, '/edit-semester'],
  'course editor': [FULL, '/edit-course/s1?courseId=c1'],
  'course editor, with an error': [FULL, '/edit-course/s8', (page) => tapId(page, 'save')],
  'meeting editor, with errors': [
    FULL,
    '/edit-class/s8?weekday=1',
    (page) => choose(page, 'New course').then(() => tapId(page, 'save')),
  ],
  'the grade dialog': [FULL, '/semester/s8', (page) => tap(page, 'Grade for BIO 311: In progress')],
  'the semester dialog': [
    { ...FULL, meetings: [], semesters: FULL.semesters.map((s) => ({ ...s, isCurrent: false })) },
    '/today',
    (page) => tap(page, 'Choose an existing one'),
  ],
  'the scale dialog': [FULL, '/settings', (page) => tapId(page, 'scale-4.5')],
  "the school's rules": [FULL, '/edit-scale', (page) => follow(page, ['Add a grade', '#save'])],
  "the rules' preview": [
    FULL,
    '/edit-scale',
    (page) =>
      follow(page, ['Templates: 10-point, thirds and more', '10-point', '#save', 'A− becomes: A']),
  ],
  'earlier credits': [FIRST_YEAR, '/edit-earlier', (page) => tap(page, 'By category: Entered')],
  'grades with earlier credits': [FIRST_YEAR, '/grades'],
  'a repeat and a move': [
    FIRST_YEAR,
    '/edit-course/s1?courseId=c1',
    (page) => follow(page, ['Semester: Fall 2026', 'Repeat: The latest']),
  ],
  'an unsettled repeat': [termsDoc(['F:3@MATH101', 'B:3@MATH101']), '/grades'],
  'the repeat dialog': [
    FULL,
    '/semester/s8',
    (page) => follow(page, ['Add course', ['Code', 'MATH 101'], 'A', '#save']),
  ],
  'a week with a holiday': [
    FIRST_YEAR,
    '/timetable/s2',
    (page) => follow(page, ['#next-week', '#next-week']),
  ],
  'days off': [FIRST_YEAR, '/edit-semester?semesterId=s2&opensDaysOff=true'],
  'a class every two weeks': [FIRST_YEAR, '/edit-class/s2?meetingId=m5'],
  'a class in chosen weeks': [
    {
      ...FIRST_YEAR,
      meetings: [meeting('c3', 3, '09:00', '17:00', { id: 'm', onlyOn: ['2027-01-13'] })],
    },
    '/edit-class/s2?meetingId=m',
  ],
  'a first class, with dates to check': [FIRST_YEAR, '/edit-class/s1'],
  "a course's classes": [FIRST_YEAR, '/course/c3'],
  "a class's dates": [
    FIRST_YEAR,
    '/course/c3',
    (page) => tap(page, 'Cancel or restore a date: Mon, Wed, Fri'),
  ],
  'one date of a class': [FIRST_YEAR, '/course/c3?meetingId=m2&date=2027-02-10'],
  'moving one date': [FIRST_YEAR, '/move-class/m2/2027-01-06'],
  'the day off dialog': [FIRST_YEAR, '/today', (page) => tap(page, 'Make today a day off')],
  'what if': [changeSettings(FIRST_YEAR, { targetGpa: 3.4 }), '/what-if/s2'],
  'the expected grade dialog': [
    FIRST_YEAR,
    '/what-if/s2',
    (page) => tap(page, 'Expected grade for BIO 120: blank'),
  ],
  'paste, with an error': [NOTHING, '/paste', (page) => tapId(page, 'paste-read')],
  'a pasted transcript': [
    FIRST_YEAR,
    '/paste',
    (page) =>
      follow(page, [
        ['Transcript', `Transfer Totals: 7.00\n${THIRDS_TRANSCRIPT}\nStudy 2.0 B+`],
        '#paste-read',
        'Categories: Set by subject',
        'Edit Fall 2024',
        'CS 110, 3 credits, A',
        'Other…',
        'Term: Move it',
        '4.000: Credits',
      ]),
  ],
  'a paste with questions': [
    changeSettings(NOTHING, { earlier: { gpa: 3.4, gradedCredits: 30, earnedCredits: 30 } }),
    '/paste',
    (page) =>
      follow(page, [
        [
          'Transcript',
          'Transfer Totals: 7.00\nFall 2025\nCS 101 3 D-\nCS 102 3 XF\nCS 103 3 A\nSpring 2026\nCS 103 3 B',
        ],
        '#paste-read',
        '2 new courses',
      ]),
  ],
  'an imported timetable': [
    FULL,
    '/paste?forTimetable=true',
    (page) =>
      follow(page, [
        ['Timetable', 'BIO 311 Cell Biology MF 10-10:50 East 9\nLAT 101 7:00-8:15\nGRK 101 TR 9am'],
        '#paste-read',
        'Edit Spring 2027',
        '#scheduled-BIO 311',
        'Class: Mon, Fri · 10:00–10:50 AM',
      ]),
  ],
  'the undo bar': [
    FULL,
    '/semester/s8',
    (page) => tap(page, 'Grade for BIO 311: In progress').then(() => choose(page, 'B')),
  ],
  'a screen that failed to draw': [
    FULL,
    '/today',
    async (page) => {
      // Only the ring on Progress needs a cosine.
      await page.evaluate(() => (Math.cos = null));
      await follow(page, ['#tab-progress']);
      await page.getByText('Something went wrong').waitFor();
    },
  ],
  'a new grade for a course': [
    FULL,
    '/semester/s8',
    (page) => follow(page, ['Grade for BIO 311: In progress', 'Other…', 'Add A+']),
  ],
  'the dialog for an export of two files': [
    'broken',
    '/',
    (page) =>
      follow(page, [
        '#onboarding-save',
        '#add-semester',
        '#save',
        'Back',
        '#open-settings',
        '#export-backup',
      ]),
  ],
  'the discard dialog': ['broken', '/', (page) => tap(page, 'Discard')],
  'the erase dialog': [FULL, '/settings', (page) => tapId(page, 'erase-data')],
  'a refused import': [
    FULL,
    '/settings',
    (page) => upload(page, 'import-backup', '{').then(() => page.getByTestId('dialog').waitFor()),
  ],
};
