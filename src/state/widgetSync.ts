import { AppState } from 'react-native';
import type { Doc } from '../types/document';
import { readClock } from '../utils/deviceClock';
import { publish, type SnapshotWriter } from '../widget/publish';
import { useClock } from './clock';
import { docStore } from './document';

const sameSchedule = (a: Doc, b: Doc | null): boolean =>
  a.semesters === b?.semesters && a.courses === b.courses && a.meetings === b.meetings;

/** Keeps the widget in step with the saved document: never with unsaved or unread data. */
export function syncWidget(writer: SnapshotWriter): () => void {
  const refresh = (): void => {
    const { saved } = docStore.store.getState();
    if (saved) void publish(writer, saved, readClock());
  };
  const appState = AppState.addEventListener('change', refresh);
  const stops = [
    () => appState.remove(),
    docStore.store.subscribe(
      ({ saved }, old) => saved && !sameSchedule(saved, old.saved) && refresh(),
    ),
    useClock.subscribe(({ date }, old) => date !== old.date && refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
