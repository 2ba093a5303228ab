/** A phone runs one copy of the app, so nothing else changes its storage. */
export const onOutsideChange =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
