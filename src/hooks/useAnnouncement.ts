/** Phones don't honour a live region on text, so what changes by itself is spoken from here. */
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Waits for whatever the screen reader is saying. A browser has no such call, and there the
 * element's role does the same job.
 */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });

/** Speaks a message each time that it changes, but not the one that a screen opens with. */
export function useAnnouncement(message: string | null): void {
  const previous = useRef(message);
  useEffect(() => {
    if (message !== null && message !== previous.current) announce(message);
    previous.current = message;
  }, [message]);
}
