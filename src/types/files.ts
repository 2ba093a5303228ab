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
