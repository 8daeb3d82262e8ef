import type { Folders } from './types';

// A browser downloads instead.
export const folders: Folders | null = null;
