/** Tells what a file is by its content, so that a refusal can say where it belongs. */
import { decodeUtf8 } from '../values/userText';

const PICTURE =
  /^([\x89\ufffd]PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(hei[cx]|mif1|avif)|BM[^]{4}\0{4}|II\*\0|MM\0\*)/;

const KINDS = {
  grades: {
    name: 'a CSV of grades from this app',
    pattern: /^\s*"?Semester\W{1,3}Code\W{1,3}Title\W{1,3}Credits\W{1,3}Grade\W{1,3}Quality points/,
  },
  calendar: { name: 'a calendar file', pattern: /^\s*BEGIN:VCALENDAR/i },
  picture: { name: 'a picture', pattern: PICTURE },
  pdf: { name: 'a PDF file', pattern: /^\s*%PDF/ },
  office: {
    name: 'a spreadsheet, document or ZIP file',
    pattern: /^(PK\x03\x04|\xd0\xcf\x11\xe0)/,
  },
  // Last, since a file of another kind could hold these words.
  backup: { name: 'a backup from this app', pattern: /["“]schemaVersion["”]\s*:/ },
};

export type FileKind = keyof typeof KINDS;

export const kindOfText = (text: string): FileKind | undefined =>
  (Object.keys(KINDS) as FileKind[]).find((kind) => KINDS[kind].pattern.test(text));

/** A character for each of the first bytes, less a byte-order mark. */
const startOf = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes.subarray(0, 200)).replace(/^\xef\xbb\xbf/, '');

export const kindOfBytes = (bytes: Uint8Array): FileKind | undefined =>
  kindOfText(decodeUtf8(bytes) ?? startOf(bytes));

export const fileKindText = (kind: FileKind): string => `This is ${KINDS[kind].name}.`;
