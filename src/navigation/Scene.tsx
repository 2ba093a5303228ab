import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { DocContext } from '../hooks/useDoc';
import { useRecord } from '../state/record';
import { Cover } from './Cover';

/**
 * Gives a screen the document. A hidden screen mounts and follows changes in the background, in
 * slices that a tap interrupts, so a save waits only for the screen on show.
 */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const latest = useRecord(({ doc }) => doc);
  const shown = useIsFocused();
  const deferred = useDeferredValue(latest, shown ? latest : null);
  const doc = shown ? latest : deferred;
  return (
    doc && (
      <DocContext value={doc}>
        <Cover shown={shown}>{children}</Cover>
      </DocContext>
    )
  );
}

export const inScene = ({ children }: { children: ReactNode }): ReactElement => (
  <Scene>{children}</Scene>
);
