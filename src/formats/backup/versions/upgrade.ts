import type { Batch } from '@/domain/batch';
import { faultIn } from '@/domain/checks';
import { describeFault, type Fault } from '@/domain/checks/fault';
import type { IdRegister } from '@/domain/checks/id-register';
import { type Fields, isObject } from '@/domain/records/kind';

import type { Upgrade } from '.';

type Checked = { batch: Batch; fault?: undefined } | { batch?: undefined; fault: Fault };

function checked(batch: unknown, ids?: IdRegister): Checked {
  const fault = faultIn(batch, ids);
  return fault ? { fault } : { batch: batch as Batch };
}

/** The path of the first value in `old` that `next` does not hold in the same place. */
function firstLoss(old: unknown, next: unknown, path = ''): string | null {
  if (old == null || old === next) return null;
  if (typeof old !== 'object' || typeof next !== 'object' || next === null) return path;
  for (const [key, value] of Object.entries(old)) {
    const at = Array.isArray(old) ? `${path}[${key}]` : `${path}.${key}`;
    const loss = firstLoss(value, (next as Fields)[key], at);
    if (loss !== null) return loss;
  }
  return null;
}

/** A version only adds, so a step that drops or alters any value at all is a faulty one. */
function stepped(old: Fields, steps: readonly Upgrade[]): Fields {
  if (!steps.some((step) => step.batch)) return old;
  const copy = JSON.parse(JSON.stringify(old)) as Fields;
  const next = steps.reduce((batch, step) => step.batch?.(batch) ?? batch, copy);
  const path = firstLoss(old, next);
  if (path === null) return next;
  throw new Error(describeFault({ path, problem: 'the upgrade would have lost it' }, '', old));
}

/**
 * A stored batch in the current version, or the fault of one that was damaged already. A sound one
 * must come out sound and whole, or this throws. One that needs no change comes back as it is.
 */
export function upgraded(old: unknown, steps: readonly Upgrade[], ids?: IdRegister): Checked {
  const [first] = steps;
  const asItIs = steps.some((step) => step.batch) ? null : checked(old, ids);
  if (asItIs && (asItIs.batch || !first || !faultIn(old))) return asItIs;
  if (!isObject(old) || !first?.accepts(old)) {
    return { fault: faultIn(old) ?? { path: '', problem: 'does not fit its data version' } };
  }
  let batch = stepped(old, steps);
  if (first.makeRoom && faultIn(batch)) batch = stepped(first.makeRoom(old), steps);
  const fault = faultIn(batch);
  if (fault) throw new Error(`The upgrade would have spoilt ${describeFault(fault, '', batch)}`);
  return checked(batch, ids);
}
