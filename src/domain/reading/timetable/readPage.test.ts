import { clockText } from '../../timetable/timeText';
import { readPage } from './readPage';

const read = (text) => readPage(text, '2027-01-06').value;
const joined = (...parts) => parts.filter(Boolean).join(' ');

const classText = ({
  label,
  weekdays,
  startMinutes,
  mayBeEvening,
  from,
  until,
  everyWeeks,
  room,
}) =>
  joined(
    label,
    weekdays.join(''),
    clockText(startMinutes),
    mayBeEvening && 'or evening',
    from,
    until !== from && until,
    everyWeeks && 'fortnightly',
    room && `in ${room}`,
  );

/** Each course with its classes, and then each line that is not used. */
function linesOf(text) {
  const { courses, unused } = read(text);
  return [
    ...courses.map(({ code, title, professor, credits, doubt, classes }) =>
      [
        joined(code, title, professor && `by ${professor}`, credits && `for ${credits}`, doubt),
        ...classes.map(classText),
      ].join('; '),
    ),
    ...unused.map(({ reason }) => `(${reason})`),
  ];
}

test.each([
  ['Fall 2025\nGEO 101 exam Dec 9 9-11am', ['GEO 101; Exam 2 09:00 2025-12-09']],
  ['Fall 2025\nGEO 101 exam 9 Jan 9-11am', ['GEO 101; Exam 5 09:00 2026-01-09']],
  ['Winter 2025\nGEO 101 exam 19 Dec 9-11am', ['GEO 101; Exam 4 09:00 2024-12-19']],
  ['GEO 101 exam Dec 9, 2025 9-11am', ['GEO 101; Exam 2 09:00 2025-12-09']],
  ['GEO 101 exam 9 Dec 2025 9-11am', ['GEO 101; Exam 2 09:00 2025-12-09']],
  ['GEO 101 exam M 9-11am', ['(An exam with no date)']],
  ['GEO 101 exam 3/4/2027 9-11am', ["(Its date isn't clear)"]],
  ['GEO 101 MW 9-10am 2027-05-01 - 2027-01-04', ["(Its dates aren't clear)"]],
  ['GEO 101 MW 9-10am 2027-01-04', ['GEO 101; 13 09:00 2027-01-04']],
  ['GEO 101 MW 9-10am 2027-01-04 - 2027-01-04', ['GEO 101; 13 09:00 2027-01-04']],
  ['GEO 101 M 9-10am 2/1/2027 - 4/26/2027', ['GEO 101; 1 09:00 2027-02-01 2027-04-26']],
  ['GEO 101 M 9-10am biweekly\nW 2-3pm', ['GEO 101; 1 09:00 fortnightly; 3 14:00']],
  ['GEO 101 M 7:00-8:00\nART 100 W 14:00-15:00', ['GEO 101; 1 07:00', 'ART 100; 3 14:00']],
  ['GEO 101 M 7:00-8:00\nART 100 W 1400-1500', ['GEO 101; 1 07:00 or evening', 'ART 100; 3 14:00']],
  ['GEO 101 9-10 MW', ['GEO 101; 13 09:00']],
  ['GEO 101\n9-10am\n2-3pm\nMW', ['GEO 101; 09:00; 13 14:00']],
  [
    'GEO 101 exam Mar 3 9-11am\nART 100 exam Mar 13 9-11am',
    ['GEO 101; Exam 3 09:00 2027-03-03', 'ART 100; Exam 6 09:00 2027-03-13'],
  ],
  ['GEO 101 exam Mar 3 2026 9-11am', ['GEO 101; Exam 2 09:00 2026-03-03']],
  ['Fall 2026\nGEO 101 Fall 2020 Crisis\nM 9-10am', ['GEO 101 Fall 2020 Crisis; 1 09:00']],
])('days, dates and times in %j', (text, expected) => expect(linesOf(text)).toEqual(expected));

test.each([
  [
    'GEO 101 M 9-10am\nSCI 120\nART 100 W 2-3pm',
    ['GEO 101; 1 09:00', 'ART 100; 3 14:00', '(It has no days and times)'],
  ],
  ['GEO 101\nM 9-10am\nART 100\nW 2-3pm', ['GEO 101; 1 09:00', 'ART 100; 3 14:00']],
  [
    'GEO 101\nM 9-10am\nSCI 120\nART 100\nW 2-3pm\nSCI 130',
    ['GEO 101; 1 09:00 in SCI 120', 'ART 100; 3 14:00 in SCI 130'],
  ],
  ['GEO 101 Rivers\nM 9-10am\nSCI 120\nW 2-3pm', ['GEO 101 Rivers; 1 09:00 in SCI 120; 3 14:00']],
  [
    'GEO 101 Rivers\nM 9-10am\nART 100 Clay\nW 2-3pm',
    ['GEO 101 Rivers; 1 09:00', 'ART 100 Clay; 3 14:00'],
  ],
  [
    'GEO 101 Rivers\nM 9-10am\nOld Hall\nART 100\nW 2-3pm',
    ['GEO 101 Rivers; 1 09:00 in Old Hall', 'ART 100; 3 14:00'],
  ],
  ['GEO 101\tM 9-10am\tHall\tB12', ['GEO 101; 1 09:00 in Hall B12']],
  ['GEO 101\tM 9-10am\tHall\t12B', ['GEO 101; 1 09:00 in Hall 12B']],
  ['GEO 101\tM 9-10am\tHall\t3.0', ['GEO 101 for 3; 1 09:00 in Hall']],
  ['GEO 101\tM 9-10am\tHall\n12', ['GEO 101; 1 09:00 in Hall']],
  ['GEO 101 M 9-10am\nLocation: Old Hall', ['GEO 101; 1 09:00 in Old Hall']],
  ['GEO 101 M 9-10am lab 12', ['GEO 101; 1 09:00 in lab 12']],
  ['GEO 101 M 9-10am, - Cabin at sea ,', ['GEO 101; 1 09:00 in Cabin at sea']],
  ['GEO 101 Lab 12 M 9-10am', ['GEO 101; Lab 1 09:00']],
  ['GEO 101 M 9-10am Science 120 Section A', ['GEO 101; 1 09:00 in Science 120 Section A']],
  ['GEO 101 M 9-10am\nOld Hall W 2-3pm', ['GEO 101; 1 09:00', 'Old Hall notACourse; 3 14:00']],
  ['GEO 101 M 9-10am Old Hall\nW 2-3pm', ['GEO 101; 1 09:00 in Old Hall; 3 14:00']],
  ['GEO 101\tM 9-10am\tHall\t112.5\t3.0x', ['GEO 101; 1 09:00 in Hall']],
])('rooms in %j', (text, expected) => expect(linesOf(text)).toEqual(expected));

test.each([
  ['Rivers\nM 9-10am\nClay\nW 2-3pm', ['Rivers; 1 09:00', 'Clay; 3 14:00']],
  ['My classes\nRivers M 9-10am', ['Rivers; 1 09:00']],
  ['Rivers M 9-10am SCI 120', ['Rivers; 1 09:00 in SCI 120']],
  ['GEO 101 M 9-10am\nChoir W 2-3pm', ['GEO 101; 1 09:00', 'Choir notACourse; 3 14:00']],
  ['psych 101 M 9-10am\nGeog 102 W 9-10am', ['PSYCH 101; 1 09:00', 'GEOG 102; 3 09:00']],
  ['CS 5 M 9-10am', ['CS 5; 1 09:00']],
  ['GEO 101 M 9-10am\nCRN 12345', ['GEO 101; 1 09:00 in CRN 12345']],
  ['GEO 101\tSec 1\tRivers\tM 9-10am', ['GEO 101 Rivers; 1 09:00']],
  ['GEO 101 Insect Life M 9-10am', ['GEO 101 Insect Life; 1 09:00']],
  [
    'GEO 101\tRivers\tM 9-10am\tOld Quad\tAna Ruiz',
    ['GEO 101 Rivers by Ana Ruiz; 1 09:00 in Old Quad'],
  ],
  ['GEO 101 Deep Rivers M 9-10am', ['GEO 101 Deep Rivers; 1 09:00']],
  [
    'GEO 101 lab 0 credits M 9-10am\nGEO 101 12 credits W 2-3pm\nGEO 101 F 2-3pm',
    ['GEO 101 for 12; Lab 1 09:00; 3 14:00; 5 14:00'],
  ],
  ['GEO 101 F 2-3pm\nGEO 101 lab 0 credits M 9-10am', ['GEO 101 for 0; 5 14:00; Lab 1 09:00']],
  ['GEO 101\t12.0\tM 9-10am', ['GEO 101 for 12; 1 09:00']],
  [
    'GEO 101 3 credits\nART 100 Clay\nBIO 100\nLAT 100 Instructor: Ruiz',
    ['GEO 101 for 3', 'ART 100 Clay', 'LAT 100 by Ruiz', '(It has no days and times)'],
  ],
  [
    'My week\nGEO 101 Rivers\nM 9am\nART 100 Clay at 9am\nBIO 100 exam M 9-11am',
    [
      'GEO 101 Rivers',
      '(It needs a start and an end)',
      '(It needs a start and an end)',
      '(An exam with no date)',
    ],
  ],
  ['GEO 101 M 9-10am\nBring Chapter 120 along', ['GEO 101; 1 09:00 in Bring Chapter 120 along']],
  ['GEO 101 Rivers (Honors) M 9-10am', ['GEO 101 Rivers (Honors); 1 09:00']],
  ['GEO 101 M 9-10am\nCredits:\n4 credits', ['GEO 101 for 4; 1 09:00']],
])('courses in %j', (text, expected) => expect(linesOf(text)).toEqual(expected));

test('a page has its terms, and no days off or times in UTC', () => {
  expect(read('Fall 2026\nGEO 101 M 9-10am\nSpring 2027\nGEO 101 W 9-10am')).toMatchObject({
    courses: [{ termName: 'Fall 2026' }, { termName: 'Spring 2027' }],
    daysOff: [],
    hasUtcTimes: false,
  });
});
