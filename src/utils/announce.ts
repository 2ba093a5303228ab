/** Phones don't honour a live region on text, so what changes by itself is spoken from here. */
import { AccessibilityInfo } from 'react-native';

/**
 * Waits for whatever the screen reader is saying. A browser has no such call, and there the
 * element's role does the same job.
 */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
