/** A phone needs none of what makes a page behave as an app. */
export const setUpBrowser = (): void => undefined;
