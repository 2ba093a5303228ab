/** A phone runs one copy of the app, so nothing else changes its storage. */
export const onOutsideChange =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;

/** Nor can a newer version be running beside this one. */
export const isHeldByNewerVersion = (): boolean => false;
