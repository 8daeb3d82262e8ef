import { messageOf, Refusal } from '@/domain/refusal';

export type TroubleKind =
  'damaged' | 'missing' | 'migration' | 'newer' | 'elsewhere' | 'unavailable';

/** Why the log cannot be used at all. The message is the technical detail. */
export class Trouble extends Error {
  override readonly name = 'Trouble';

  constructor(
    readonly kind: TroubleKind,
    detail: string,
  ) {
    super(detail);
  }
}

// The phones and the browser pass on SQLite's message, but not its code.
const DAMAGE =
  /image is malformed|malformed database|file is not a database|no such (table|column)/;

export function isDamage(error: unknown): boolean {
  if (error instanceof Trouble) return error.kind === 'damaged';
  // A refusal may quote the brewer's own words.
  return !(error instanceof Refusal) && DAMAGE.test(messageOf(error));
}

export function troubleFrom(error: unknown): Trouble {
  if (error instanceof Trouble) return error;
  return new Trouble(isDamage(error) ? 'damaged' : 'unavailable', messageOf(error));
}

/** A failed write, in words for the brewer. */
export function notSaved(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const detail = messageOf(error);
  // A browser that is out of room reports only an I/O error.
  const message = detail.includes('disk is full')
    ? 'The storage is full, so nothing was changed. Free some space and try again.'
    : `The log could not be written, so nothing was changed. The storage may be full: free some space and try again. (${detail})`;
  return new Refusal(message, { cause: error });
}
