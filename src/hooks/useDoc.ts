import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { currentDoc, subscribeToDocState } from '../state/document';
import type { Doc } from '../types/document';

/** A hidden screen skips changes and catches up when it is shown. */
export function useDoc(): Doc {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopChanges = subscribeToDocState(() => {
        if (!navigation || navigation.isFocused()) redraw();
      });
      const stopFocus = navigation?.addListener('focus', redraw);
      return () => {
        stopChanges();
        stopFocus?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, currentDoc);
}
