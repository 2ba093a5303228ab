import type { ReactNode } from 'react';

/** A phone's build is installed already. */
export const InstallLine = (): ReactNode => null;
