import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { HiddenWhenUnfocusedProps } from './HiddenWhenUnfocused';

/** Keeps the navigator from hiding covered screens itself, which it does with `display: none`. */
export const PRESENTATION = 'transparentModal';

const FILL = { position: 'absolute', inset: 0, display: 'flex', contain: 'strict' } as const;

/**
 * Takes a hidden screen out of sight and out of the Tab key's reach, and keeps its layout. Laying
 * it out again would slow every return.
 */
export function HiddenWhenUnfocused({ children }: HiddenWhenUnfocusedProps): ReactNode {
  return (
    <div style={{ ...FILL, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>
  );
}
