import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the fold: it mounts just after the rest of its screen has been shown. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
