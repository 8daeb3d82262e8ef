import { folded } from '@/domain/text';
import type { Day } from '@/domain/time';

const LONGEST_SUBJECT = 60;

/** "kitchen-pale-2026-03-02.csv", in letters that every receiving app takes. */
export function fileName(subject: string | undefined, today: Day, extension: string): string {
  const words = folded(subject ?? '').match(/[a-z\d]+/g) ?? ['batch', 'log'];
  return `${words.join('-').slice(0, LONGEST_SUBJECT)}-${today}.${extension}`;
}
