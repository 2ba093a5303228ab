import { useEffect, useRef } from 'react';
import { announce } from '../utils/announce';

/** Speaks a message each time that it changes, but not the one that a screen opens with. */
export function useAnnouncement(message: string | null): void {
  const previous = useRef(message);
  useEffect(() => {
    if (message !== null && message !== previous.current) announce(message);
    previous.current = message;
  }, [message]);
}
