import type { Sugar } from './brewing-maths';

export const SUGARS = ['table', 'corn'] as const satisfies Sugar[];

export const SUGAR_NAMES: Record<Sugar, string> = { table: 'Table sugar', corn: 'Corn sugar' };
