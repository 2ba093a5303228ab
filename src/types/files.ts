export interface PickedFile {
  size: number;
  /** At most `limit` bytes from the start, since Android may not know the size. */
  read: (limit: number) => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  format: 'json' | 'calendar' | 'csv';
  text: string;
}

export interface AndroidFiles {
  /** Resolves when the student comes back. Rejects when no app takes the file's type. */
  openInApp: (file: TextFile) => Promise<void>;
  /** False when the student chooses no folder. */
  saveToFolder: (files: readonly TextFile[]) => Promise<boolean>;
}

/** One way for files to leave the app. */
export type SendFiles = (files: readonly TextFile[]) => Promise<void>;
