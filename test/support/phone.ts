/** The state of the stand-in phone behind nativeModules.ts. Each test starts with a fresh one. */

const fresh = () => ({
  disk: new Map(),
  /** Given each storage call, says how it goes: 'reject', 'hang', a delay in ms, or nothing. */
  fault: (_call) => undefined,
  storageCalls: [],
  timeZone: 'America/New_York',
  uses24hourClock: true,
  /** Widgets on the home screen, and the last tree drawn for each by its ID. */
  widgets: [],
  drawn: new Map(),
  /** How long Android takes to list the widgets, in ms. */
  widgetListDelay: 0,
  canPin: true,
  pickedTimestamp: null,
  /** The bytes that the document picker will return; null cancels it. */
  fileToPick: null,
  /** Whether the picker reports the file's size, which some Android providers don't. */
  reportsFileSize: true,
  /** Where the last picked file was: the student's own, or the picker's copy. */
  pickedUri: null,
  shared: [],
  /** The folder that Android's picker will return; null cancels it. */
  folderToPick: null,
  hasCalendarApp: true,
  /** What other apps were started with, and the text that they could read. */
  opened: [],
  appStateListeners: new Set(),
  linkListeners: new Set(),
  initialUrl: null,
});

export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export const store = (doc) =>
  phone.disk.set('gpa.v1', typeof doc === 'string' ? doc : JSON.stringify(doc));

export const stored = () => JSON.parse(phone.disk.get('gpa.v1') ?? 'null');

export function failAll(kind, how = 'reject') {
  phone.fault = (call) => (call.kind === kind ? how : undefined);
}

export function heal() {
  phone.fault = () => undefined;
}
