/**
 * Keeps the second touch of a double tap off whatever the first brought up or uncovered. Each tap
 * is remembered for a moment. If a control appears or goes in that time, DoubleTapShield covers a
 * finger's width around the tap until the moment has passed. Everything else stays within reach.
 */
import { useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;

interface Point {
  x: number;
  y: number;
}

export const useShieldedPoint = create<{ point: Point | null }>(() => ({ point: null }));

let lastTap: Point | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function forgetTap(): void {
  lastTap = null;
  if (useShieldedPoint.getState().point) useShieldedPoint.setState({ point: null });
}

export function restartDoubleTapTimer(): void {
  clearTimeout(timer);
  timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
}

/** Given null, or a press by keyboard or screen reader, which has no place, it shields nothing. */
export function rememberTap(event: GestureResponderEvent | null): void {
  forgetTap();
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return;
  lastTap = { x, y };
  restartDoubleTapTimer();
}

/** The time starts again here, because a slow phone can spend most of it drawing the new screen. */
export function shieldLastTap(): void {
  if (!lastTap || useShieldedPoint.getState().point) return;
  useShieldedPoint.setState({ point: lastTap });
  restartDoubleTapTimer();
}

/** Every control calls this, so that no screen or dialog has to. */
export function useShieldOnMountAndUnmount(): void {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
}
