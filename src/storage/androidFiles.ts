import type { AndroidFiles } from '../types/files';

/** Only Android has these ways out. See androidFiles.android.ts. */
export const androidFiles: AndroidFiles | null = null;
