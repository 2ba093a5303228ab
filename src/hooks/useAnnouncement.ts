import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { announce } from '../utils/announce';

/** Speaks a message each time that it changes on the screen on show, but not the one it opens with. */
export function useAnnouncement(message: string | null): void {
  const navigation = useContext(NavigationContext);
  const previous = useRef(message);
  useEffect(() => {
    const isOnShow = navigation?.isFocused() ?? true;
    if (isOnShow && message !== null && message !== previous.current) announce(message);
    previous.current = message;
  }, [message, navigation]);
}
