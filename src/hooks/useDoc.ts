import { useDocState } from '../state/document';
import type { Doc } from '../types/document';

export const useDoc = (): Doc => useDocState(({ doc }) => doc);
