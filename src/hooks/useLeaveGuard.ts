import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { agrees } from '../state/dialog';

/** Runs `save`, and leaves if it worked: by `leave`, or else by going back. */
type Finish = (save: () => boolean, leave?: () => void) => void;

/** Asks before a changed form is left, by whatever route. Once finished, a second tap does nothing. */
export function useLeaveGuard(changed: boolean): Finish {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await agrees({
        title: 'Discard your changes?',
        message: "They haven't been saved.",
        confirm: 'Discard',
        cancel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (save, leave = navigation.goBack) => {
    if (finished.current || !save()) return;
    finished.current = true;
    leave();
  };
}
