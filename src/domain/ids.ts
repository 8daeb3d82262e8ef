import { customRandom } from 'nanoid';

// No "-" or "_": a spreadsheet reads an id that starts with "-" as a formula.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

// Each draw is a call into the system, and an import needs an id for every row.
const POOL_BYTES = 8192;

export function idMaker(randomBytes: (count: number) => Uint8Array): () => string {
  let pool: Uint8Array = new Uint8Array();
  let used = 0;
  const next = customRandom(ALPHABET, 21, (count) => {
    if (used + count > pool.length) [pool, used] = [randomBytes(POOL_BYTES), 0];
    return pool.subarray(used, (used += count));
  });
  return () => next();
}

/** Wider than what `idMaker` gives, since a restored backup brings its own ids. */
const ID = /^[\w-]+$/;
const LONGEST_ID = 64;

export const isId = (text: string): boolean => text.length <= LONGEST_ID && ID.test(text);
