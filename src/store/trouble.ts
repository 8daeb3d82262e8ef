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
export function isDamage(error: unknown): boolean {
  return /malformed|not a database|no such (table|column)/i.test(messageOf(error));
}

export function troubleFrom(error: unknown): Trouble {
  if (error instanceof Trouble) return error;
  return new Trouble(isDamage(error) ? 'damaged' : 'unavailable', messageOf(error));
}

/** A failed write, in words for the brewer. */
export function notSaved(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const message = /disk is full|quota/i.test(messageOf(error))
    ? 'This device’s storage is full, so nothing was changed. Free some space and try again.'
    : `The log could not be written, so nothing was changed. (${messageOf(error)})`;
  return new Refusal(message, { cause: error });
}
