import { readdirSync, readFileSync } from 'node:fs';

/** Each input file of a folder, with the results in its `.json`. A message needs only a part of its text. */
export function casesIn(folder) {
  const read = (name) => readFileSync(`${folder}/${name}`, 'utf8');
  return readdirSync(folder)
    .filter((name) => !name.endsWith('.json'))
    .map((name) => {
      const expected = JSON.parse(read(name.replace(/\.\w+$/, '.json')));
      for (const key of ['refused', 'detail', 'saveProblem'])
        expected[key] &&= expect.stringContaining(expected[key]);
      return [name, read(name), expected];
    });
}

export const LINE_ENDS = [
  ['as it is', (text) => text],
  [
    'with a byte-order mark, CRLF and blank lines',
    (text) => `\ufeff${text.replace(/\r?\n/g, '\r\n\r\n')}`,
  ],
  ['with CR alone', (text) => text.replace(/\r?\n/g, '\r')],
];
