import { isObject } from '../records/kind';

/** A bad field: `{ path: '.readings[2].sg', problem: 'must be 0.990 to 1.200, is 1.25' }`. */
export interface Fault {
  path: string;
  problem: string;
}

/** A bad value, short enough for a message. */
export function shown(value: unknown): string {
  if (value === undefined) return 'missing';
  if (typeof value === 'string' && value.length > 40) return `${value.length} characters long`;
  if (typeof value === 'object' && value !== null) return isObject(value) ? 'an object' : 'a list';
  return typeof value === 'string' ? JSON.stringify(value) : String(value);
}

/** `batches[3].readings[2].sg in "Porter 3": must be 0.990 to 1.200, is 1.25`. */
export function describeFault({ path, problem }: Fault, root: string, batch?: unknown): string {
  const name = isObject(batch) && typeof batch.name === 'string' && batch.name.trim().slice(0, 80);
  return `${(root + path).replace(/^\./, '')}${name ? ` in "${name}"` : ''}: ${problem}`;
}
