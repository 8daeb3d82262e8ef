import { Refusal } from '@/domain/refusal';

export const LAST_LINE = 'done';

// The desktop VM's JSON and console are older than the rule for half of a surrogate pair.
const inAscii = (text: string): string => text.replace(/[^ -~]+/g, escape);

// JSON alone would call `undefined`, NaN and null the same, and every Map and Set empty.
function spelledOut(_key: string, value: unknown): unknown {
  if (typeof value === 'string') return inAscii(value);
  // The language leaves the last bit of a power to the engine.
  if (typeof value === 'number') return Number.isInteger(value) ? value : value.toPrecision(12);
  if (value instanceof Uint8Array) return value.join(' ');
  if (value instanceof Map || value instanceof Set) return Array.from<unknown>(value);
  return value === undefined ? '<undefined>' : value;
}

/** Logs one line, with what the work gave or why it was refused, for the other engine to match. */
export async function report<Result>(
  label: string,
  work: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  const log = (outcome: unknown): void =>
    console.log(`${inAscii(label)}\t${JSON.stringify(outcome, spelledOut)}`);
  try {
    const result = await work();
    log(result);
    return result;
  } catch (error) {
    // Anything else is a fault in this check or in the app, however well the engines agree on it.
    if (!(error instanceof Refusal)) throw new Error(`${label}: ${(error as Error).stack}`);
    log({ refused: error.message });
    return undefined;
  }
}
