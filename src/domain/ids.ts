import { customRandom } from 'nanoid';

// No "-" or "_": a spreadsheet reads an id that starts with "-" as a formula.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

export function idMaker(randomBytes: (count: number) => Uint8Array): () => string {
  const next = customRandom(ALPHABET, 21, randomBytes);
  return () => next();
}
