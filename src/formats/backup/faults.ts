import { type Type, type } from 'arktype';

import type { Batch } from '@/domain/batch';
import { batchSchema } from '@/domain/schema';

import { isRecord } from './upgrades';

/** A bad field: `{ path: '.readings[2].sg', problem: 'must be 0.990 to 1.200, is 1.25' }`. */
export interface Fault {
  path: string;
  problem: string;
}

export const CHILD_LISTS = ['steps', 'readings', 'tastings'] as const;
export type ChildList = (typeof CHILD_LISTS)[number];

export function shown(value: unknown): string {
  if (value === undefined) return 'missing';
  if (typeof value === 'string' && value.length > 40) return `${value.length} characters long`;
  if (typeof value === 'object' && value !== null) return isRecord(value) ? 'an object' : 'a list';
  return typeof value === 'string' ? JSON.stringify(value) : String(value);
}

function valueAt(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], root);
}

/** Where in the file's own order of fields a path starts. A missing field comes last. */
function placeOf(record: unknown, key: PropertyKey | undefined): number {
  const place = isRecord(record) ? Object.keys(record).indexOf(String(key)) : 0;
  return place < 0 ? Infinity : place;
}

export function schemaFault(schema: Type, value: unknown): Fault | null {
  const errors = schema(value);
  if (!(errors instanceof type.errors)) return null;
  const first = [...errors].reduce((best, error) =>
    placeOf(value, error.path[0]) < placeOf(value, best.path[0]) ? error : best,
  );
  const expected = first.expected
    .replace(/\s*◦\s*/g, ' ')
    .replace(', undefined', '')
    .trim();
  return {
    path: [...first.path].map((key) => `.${String(key)}`).join(''),
    problem: `must be ${expected}, is ${shown(valueAt(value, first.path))}`,
  };
}

// A child at a time, as a ledger of a million bad readings would give a million errors at once.
function shapeFault(batch: unknown): Fault | null {
  if (!isRecord(batch)) return { path: '', problem: `must be a batch, is ${shown(batch)}` };
  const lists = CHILD_LISTS.filter((list) => Array.isArray(batch[list]));
  const bare = { ...batch, ...Object.fromEntries(lists.map((list) => [list, []])) };
  const own = schemaFault(batchSchema, bare);
  if (own && placeOf(batch, own.path.split('.')[1]) < placeOf(batch, lists[0])) return own;
  for (const list of lists) {
    const schema = batchSchema.get(list).exclude('null | undefined').get(0).exclude('undefined');
    const children = batch[list] as unknown[];
    const index = children.findIndex((child) => !schema.allows(child));
    const fault = index >= 0 && schemaFault(schema, children[index]);
    if (fault) return { ...fault, path: `.${list}[${index}]${fault.path}` };
  }
  return own;
}

function repeatFault<T>(list: string, items: T[], field: keyof T & string): Fault | null {
  const seen = new Set<unknown>();
  const index = items.findIndex((item) => {
    const value = item[field];
    return value !== 'none' && seen.size === seen.add(value).size;
  });
  if (index < 0) return null;
  const problem = `only one may be ${shown(items[index]?.[field])}, and this is the second`;
  return { path: `.${list}[${index}].${field}`, problem };
}

/** The ids met so far in a log, in which each may be used once. */
export class IdRegister {
  private readonly batches = new Set<string>();
  private readonly children: Record<ChildList, Set<string>> = {
    steps: new Set(),
    readings: new Set(),
    tastings: new Set(),
  };

  /** Notes the batch's ids, and names the first that was already taken. */
  claim(batch: Batch): Fault | null {
    const taken = (path: string, id: string): Fault => ({
      path,
      problem: `must be unique, but ${shown(id)} is used twice`,
    });
    if (this.batches.size === this.batches.add(batch.id).size) return taken('.id', batch.id);
    for (const list of CHILD_LISTS) {
      const ids = this.children[list];
      const children: { id: string }[] = batch[list] ?? [];
      const again = children.find(({ id }) => ids.size === ids.add(id).size);
      if (again) return taken(`.${list}[${children.indexOf(again)}].id`, again.id);
    }
    return null;
  }
}

function ownerFault(batch: Batch): Fault | null {
  const stray = (path: string, batchId?: string): Fault => ({
    path: `${path}.batchId`,
    problem: `must be its batch's id, ${JSON.stringify(batch.id)}, is ${shown(batchId)}`,
  });
  for (const list of CHILD_LISTS) {
    const children: { batchId: string }[] = batch[list] ?? [];
    const index = children.findIndex(({ batchId }) => batchId !== batch.id);
    if (index >= 0) return stray(`.${list}[${index}]`, children[index]?.batchId);
  }
  const { packaging } = batch;
  return packaging && packaging.batchId !== batch.id
    ? stray('.packaging', packaging.batchId)
    : null;
}

function readyFault({ packaging }: Batch): Fault | null {
  const { packagedAt, readyOn } = packaging ?? {};
  if (!packagedAt || !readyOn || readyOn >= packagedAt) return null;
  const problem = `must be on or after the packaged date, ${packagedAt}, is ${readyOn}`;
  return { path: '.packaging.readyOn', problem };
}

/** The first thing that keeps a value from being a batch. The store and Restore both go by it. */
export function faultIn(batch: unknown, ids = new IdRegister()): Fault | null {
  if (!batchSchema.allows(batch)) return shapeFault(batch);
  return (
    ids.claim(batch) ??
    ownerFault(batch) ??
    repeatFault('steps', batch.steps, 'kind') ??
    repeatFault('readings', batch.readings, 'role') ??
    readyFault(batch)
  );
}

/** `batches[3].readings[2].sg in "Porter 3": must be 0.990 to 1.200, is 1.25`. */
export function describeFault({ path, problem }: Fault, root: string, batch?: unknown): string {
  const name = isRecord(batch) && typeof batch.name === 'string' && batch.name.trim().slice(0, 80);
  return `${(root + path).replace(/^\./, '')}${name ? ` in "${name}"` : ''}: ${problem}`;
}
