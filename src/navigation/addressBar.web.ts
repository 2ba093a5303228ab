import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

/** Where the app is published, without its last slash. web/index.html works it out. */
const FOLDER = new URL(document.querySelector('base')?.href ?? location.origin).pathname.slice(
  0,
  -1,
);

const withoutFolder = (path: string): string =>
  path.startsWith(`${FOLDER}/`) ? path.slice(FOLDER.length) : '/';

export const ADDRESS_OPTIONS: Partial<LinkingOptions<StackRoutes>> = {
  getStateFromPath: (path, config) => getStateFromPath(withoutFolder(path), config),
  getPathFromState: (state, config) => FOLDER + getPathFromState(state, config),
};

/** Gives each of onboarding's screens an entry in the history for Back, and reads no link. */
export const ONBOARDING_LINKING: LinkingOptions<StackRoutes> | undefined = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => `${FOLDER}/`,
};
