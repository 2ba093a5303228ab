import { kindOfBytes } from './fileKinds';

test.each([
  ['\x89PNG\r\n', 'picture'],
  ['\xff\xd8\xff\xe1', 'picture'],
  ['GIF89a', 'picture'],
  ['RIFF\n\xf0\0\0WEBP', 'picture'],
  ['\0\0\0\x18ftypheic', 'picture'],
  ['BM6\x10\0\0\0\0\0\0', 'picture'],
  ['II*\0', 'picture'],
  ['\xd0\xcf\x11\xe0', 'office'],
  ['\xef\xbb\xbf{"schemaVersion":2,"title":"\xed\x95', 'backup'],
  ['{"courses":[],\r\n"schemaVersion":2}', 'backup'],
  ['"Semester";"Code";"Title";"Credits";"Grade";"Quality points"\r\n\xe9', 'grades'],
  ['BME 101 3 A', undefined],
  ['CS 101 "schemaVersion" and %PDF 3 A', undefined],
  ['{"name":"other"}', undefined],
  ['', undefined],
])('the kind of %j is %s', (content, kind) => {
  expect(kindOfBytes(Buffer.from(content, 'latin1'))).toBe(kind);
});
