import type { ReactNode } from 'react';

export interface HiddenWhenUnfocusedProps {
  children: ReactNode;
}

export const PRESENTATION: 'card' | 'transparentModal' = 'card';

/** On a phone, the navigator detaches hidden screens by itself and keeps their layout. */
export const HiddenWhenUnfocused = ({ children }: HiddenWhenUnfocusedProps): ReactNode => children;
