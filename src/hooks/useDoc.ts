import { useRecord } from '../state/record';
import type { Doc } from '../types/document';

export const useDoc = (): Doc => useRecord(({ doc }) => doc);
