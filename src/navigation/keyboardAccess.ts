/** A phone's controls need no help with keys. */
export const enableKeyboardAccess = (): void => undefined;
