import { customRandom } from 'nanoid';

// No "-" or "_": a spreadsheet reads an id that starts with "-" as a formula.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function idMaker(randomBytes: (count: number) => Uint8Array): () => string {
  const next = customRandom(ALPHABET, 21, randomBytes);
  return () => next();
}

/** Wider than what `idMaker` gives, since a restored backup brings its own ids. */
export const isId = (text: string): boolean => /^[\w-]{1,64}$/.test(text);
