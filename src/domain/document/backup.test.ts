import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { anyDoc } from '../../../test/support/arbitraries';
import { course, degrees, doc, graded, meeting, semester } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { cumulativeTotals } from '../grades/totals';
import { scaleTable } from '../scales/rules';
import { backupFile, readBackup } from './backup';
import { checkDoc } from './checks';

const read = (content) => {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, read: async () => bytes });
};

const CLEAN = doc({
  courses: [
    course({ id: 'c1', code: 'FREN 101', title: 'Français', grade: 'A-' }),
    course({ id: 'c2', code: 'ART 2', grade: 'B' }),
  ],
  meetings: [meeting('c1', 1, '10:00', '11:15', { id: 'm1' })],
});
const TEXT = backupFile(CLEAN, '2027-01-06').text;
const altered = (alter) => {
  const copy = JSON.parse(TEXT);
  alter(copy);
  return JSON.stringify(copy);
};
const rekeyed = (rekey) =>
  JSON.stringify(CLEAN, (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(rekey(Object.entries(value))) : value,
  );

test('in a version 1 file, the fields of version 2 are unknown keys', async () => {
  const content = altered((d) => {
    d.schemaVersion = 1;
    d.settings.earlier = 'a note';
    d.meetings[0].from = 'Hall 4';
  });
  expect((await read(content)).value).toEqual(CLEAN);
});

test("a letter takes the spelling of the school's table", async () => {
  const settings = { scale: 'own', ownScale: scaleTable('O 10, Ab 0') };
  const { value } = await read(
    JSON.stringify(doc({ settings, courses: [...graded('AB:3'), course({ expected: 'o' })] })),
  );
  expect(value.courses).toMatchObject([{ grade: 'Ab' }, { expected: 'O' }]);
});

test('the example in the manual opens', async () => {
  const manual = readFileSync(require.resolve('../../../docs/backup.md'), 'utf8');
  const { value } = await read(/```json(.*?)```/s.exec(manual)[1]);
  expect(cumulativeTotals(value).gpaText).toBe('3.70');
});

test.each([
  ['a byte-order mark and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['tabs and CR', TEXT.replaceAll('  ', '\t').replaceAll('\n', '\r')],
  ['keys in another order', rekeyed((entries) => entries.reverse())],
  ['unknown keys', rekeyed((entries) => [...entries, ['notes', 'x']])],
  ['nullable fields left out', rekeyed((entries) => entries.filter(([, value]) => value !== null))],
  ['typed grades', TEXT.replace('"A-"', '"a−"').replace('"B"', '" B "')],
  ['an en dash', TEXT.replace('"A-"', '"A–"')],
  ['typed words', TEXT.replace('"major"', '" Major"').replace('"mon"', '"MON"')],
  ['a null exclusion', altered((d) => (d.courses[0].exclusion = null))],
  ['onboarded: false', altered((d) => (d.settings.onboarded = false))],
])('a file with %s reads as the clean one', async (_what, content) => {
  expect(JSON.stringify(await read(content))).toBe(JSON.stringify({ ok: true, value: CLEAN }));
});

test.each(
  [
    ['', 'It is empty.'],
    [Buffer.from(`\ufeff${TEXT}`, 'utf16le'), "isn't UTF-8"],
    [Buffer.from(TEXT, 'latin1'), "isn't UTF-8"],
    [TEXT.slice(0, 700), 'cut short'],
    [TEXT.replace('"mon",', '"mon",,'), 'It is damaged'],
    [Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'This is a picture.'],
    ['Code,Grade\nCS 1,A', "It isn't a file this app exported.\nA backup"],
    ['[]', "isn't a file this app exported"],
    ['null', "isn't a file this app exported"],
    [altered((d) => (d.schemaVersion = 4)), 'needs a newer version of this app'],
    [altered((d) => delete d.meetings), 'list of meetings is missing'],
    [altered((d) => delete d.courses[1].credits), 'Course 2 ("ART 2"): "credits" is missing.'],
    [altered((d) => (d.courses[0] = null)), 'Course 1: the record is missing'],
    [
      altered((d) => (d.courses[0].credits = 12.5)),
      'Credits must be from 0 to 12, in steps of 0.5. Found 12.5.',
    ],
    [altered((d) => (d.courses[0].credits = '3')), 'Found text in quotes, "3".'],
    [altered((d) => (d.meetings[0].weekday = '1')), 'Found text in quotes, "1".'],
    [altered((d) => (d.semesters[0].isCurrent = 'true')), 'Found text in quotes, "true".'],
    [altered((d) => (d.schemaVersion = '1')), 'version is text in quotes, "1"'],
    [altered((d) => (d.settings.scale = '5.0')), 'or "4.5". Found "5.0".'],
    [altered((d) => (d.courses[0].category = 'minor')), 'or "elective". Found "minor".'],
    [altered((d) => (d.semesters[0].startDate = '1/4/2027')), 'written as YYYY-MM-DD'],
    [altered((d) => (d.courses[0].code = 'X'.repeat(21))), 'Code can be up to 20'],
    [altered((d) => (d.courses[0].color = 'red')), '#RRGGBB'],
    [
      altered((d) => (d.courses[0].grade = 'A+')),
      'Course 1 ("FREN 101"): The 4.0 scale has no grade "A+".',
    ],
    [altered((d) => (d.courses[0].passFail = true)), "can't have a letter"],
    [altered((d) => (d.courses[0].passed = true)), 'Only a pass/fail course'],
    [altered((d) => (d.courses[0].exclusion = 'withdrawn')), "withdrawn course can't"],
    [
      altered((d) => Object.assign(d.courses[0], { grade: null, exclusion: 'retaken' })),
      'must have a grade',
    ],
    [altered((d) => (d.courses[1].id = 'c1')), '"c1" is used twice'],
    [altered((d) => (d.courses[1].semesterId = 'gone')), 'Its semester, "gone", is missing.'],
    [
      altered((d) => (d.meetings[0].courseId = 'gone')),
      'Meeting 1 ("m1"): Its course, "gone", is missing.',
    ],
    [altered((d) => (d.meetings[0].weekday = 9)), 'Weekday must be'],
    [
      altered((d) => Object.assign(d.meetings[0], { startMinutes: 1410, endMinutes: 20 })),
      'End must be after',
    ],
    [altered((d) => d.semesters.push(semester({ id: 's2' }))), 'Only one semester can be current'],
    [altered((d) => (d.semesters[0].startDate = '2027-02-29')), 'a date that exists'],
    [altered((d) => (d.semesters[0].endDate = '2027-01-03')), "can't be before"],
    [altered((d) => (d.settings.targetGpa = 4.01)), 'Target must be from 0 to 4.0'],
    [altered((d) => (d.settings.targetGpa = 3.456)), 'two decimals'],
    [altered((d) => (d.semesters[0].targetGpa = 4.01)), '"): Target must be from 0 to 4.0'],
    [altered((d) => (d.courses[0].expectedToPass = true)), 'pass/fail course in progress'],
    [altered((d) => (d.settings.scale = 'own')), '"ownScale" is missing'],
    [altered((d) => (d.settings.ownScale = scaleTable('A 4, a 3'))), 'a is listed twice.'],
    [
      altered((d) => (d.settings.earlier = { gradedCredits: 3, gpa: 4.5, earnedCredits: 3 })),
      "can't be above 4.0",
    ],
    [altered((d) => (d.courses[0].expected = 'A')), 'waiting for a letter'],
    [
      altered((d) => (d.repeats = [{ codes: ['ART 2'], counts: 'first' }])),
      'Repeat 1: "counts" must be',
    ],
    [altered((d) => (d.repeats = [{ codes: [], counts: 'best' }])), 'It needs a code'],
    [
      altered(
        (d) => (d.repeats = ['ART 2', 'art2'].map((code) => ({ codes: [code], counts: 'best' }))),
      ),
      '"art2" is listed twice',
    ],
    [
      altered((d) => (d.repeats = [{ codes: ['ART 2'], counts: 'best', earlierGrade: 'E' }])),
      'has no grade "E"',
    ],
    [altered((d) => (d.meetings[0].everyWeeks = 2)), 'needs a first date'],
    [
      altered((d) => (d.meetings[0].skipped = ['2027-02-30'])),
      'a date that exists. Found "2027-02-30".',
    ],
    [
      altered((d) => (d.semesters[0].daysOff = [{ startDate: '2027-01-05' }])),
      '"endDate" is missing',
    ],
    [JSON.stringify(degrees(60)), 'limit is 900 KB'],
  ].map(([content, cause]) => [cause, content]),
)('a refusal names its cause: %s', async (cause, content) => {
  expect(await read(content)).toEqual({ ok: false, problem: expect.stringContaining(cause) });
});

test('a backup that is cut short is refused in our own words', async () => {
  for (let length = 20; length < TEXT.length - 2; length += 7)
    expect((await read(TEXT.slice(0, length))).problem).toBe('It is damaged, or it was cut short.');
});

test.each([1, 2, 3])(
  "in version %p, a value of the wrong kind is never refused in the schema library's words",
  async (version) => {
    const full = JSON.parse(
      readFileSync(require.resolve(`../../../test/fixtures/backup-v${version}.json`)),
    );
    let values = 0;
    JSON.stringify(full, (_key, value) => {
      values += 1;
      return value;
    });
    const problems = [];
    for (const junk of [5, 'x', true, null, [], {}]) {
      for (let position = 0; position < values; position++) {
        let seen = 0;
        const text = JSON.stringify(full, (_key, value) => (seen++ === position ? junk : value));
        problems.push((await read(text)).problem);
      }
    }
    expect(problems).toContainEqual(
      expect.stringContaining('the record is missing or has no fields'),
    );
    expect(problems.filter((problem) => /Invalid|received|JSON/.test(problem))).toEqual([]);
  },
);

test('a file over 5 MB is refused without being read', async () => {
  const readBytes = jest.fn();
  expect((await readBackup({ size: 5_000_001, read: readBytes })).problem).toMatch('over 5 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('the 900 KB limit counts bytes, not characters', async () => {
  const courses = Array.from({ length: 1500 }, () =>
    course({ title: '한'.repeat(80), location: '글'.repeat(120) }),
  );
  const text = JSON.stringify(doc({ courses }));
  expect(text.length).toBeLessThan(900_000);
  expect((await read(text)).problem).toMatch('900 KB');
});

test('any valid document survives export and import unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(anyDoc, async (original) => {
      expect(await read(backupFile(original, '2027-01-06').text)).toEqual({
        ok: true,
        value: original,
      });
    }),
  );
});

test('10,000 corruptions each give a valid document or a refusal', async () => {
  const bytes = Buffer.from(JSON.stringify(FIRST_YEAR));
  const spliced = fc
    .tuple(fc.nat(bytes.length), fc.nat(12), fc.uint8Array({ maxLength: 3 }))
    .map(([at, cut, insert]) =>
      Buffer.concat([bytes.subarray(0, at), insert, bytes.subarray(at + cut)]),
    );
  const swapped = fc.tuple(fc.nat(280), fc.jsonValue({ maxDepth: 2 })).map(([position, junk]) => {
    let seen = 0;
    return JSON.stringify(FIRST_YEAR, (_key, value) => (seen++ === position ? junk : value));
  });
  const verdicts = new Set();
  for (const content of fc.sample(fc.oneof(spliced, swapped), 10_000)) {
    const result = await read(content);
    verdicts.add(
      result.ok ? checkDoc(JSON.parse(JSON.stringify(result.value))).ok : typeof result.problem,
    );
  }
  expect(verdicts).toEqual(new Set([true, 'string']));
});
