import { withoutNoise } from '../values/numbers';

import type { Column } from './column';
import type { Row } from './rows';

/** A cell as a line of notes. It keeps its title, unless that only says that it is a note. */
export function noteIn({ cells }: Row, { index, title, fields }: Column): string | undefined {
  const text = cells[index];
  if (!text) return undefined;
  return fields.has('notes') ? text : `${title}: ${withoutNoise(text)}`;
}
