import type { ReactNode } from 'react';

export type Answer = 'confirm' | 'other' | 'cancel';

export interface DialogContent {
  title: string;
  message?: string;
  /** Content under the message. It can close the dialog itself. */
  body?: (close: () => void) => ReactNode;
  confirm?: string;
  /** A second way forward. */
  other?: string;
  /** Null leaves out the Cancel button. */
  cancel?: string | null;
  destructive?: boolean;
}
