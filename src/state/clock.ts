import { AppState } from 'react-native';
import { create } from 'zustand';
import type { ClockReading } from '../domain/timetable/snapshot';
import { readClock } from '../utils/deviceClock';

const MINUTE_MS = 60_000;

export const useClock = create<ClockReading>(readClock);

export const useToday = (): string => useClock(({ date }) => date);

export const useIs24Hour = (): boolean => useClock(({ use24Hour }) => use24Hour);

/** Ticks on each minute while the app is in front, and keeps no timer while it isn't. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    const now = readClock();
    useClock.setState(now);
    timer = setTimeout(tick, MINUTE_MS - (now.time % MINUTE_MS));
  };
  const follow = (state: string): void => {
    clearTimeout(timer);
    if (state !== 'background') tick();
  };
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
