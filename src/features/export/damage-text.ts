import { counted } from '@/domain/words';

const NAMES_SHOWN = 5;

/** What to say of a file that had to leave out the batches with these names. */
export function damageText(names: string[]): string {
  const shown = names
    .slice(0, NAMES_SHOWN)
    .map((name) => `“${name}”`)
    .join(', ');
  const list = names.length > NAMES_SHOWN ? `${shown} and more` : shown;
  return `Left out because of damage: ${counted(names.length, 'batch')} (${list}). The file holds the rest. A snapshot in Settings may have a sound copy.`;
}
