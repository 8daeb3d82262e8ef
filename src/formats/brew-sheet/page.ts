import type { Display } from '@/domain/display';
import type { Day } from '@/domain/time';
import { counted } from '@/domain/words';

import type { Setter } from './blocks';
import type { Type } from './style';

/** What each part of a batch's sheet is set with. */
export interface Page {
  display: Display;
  /** Times in the year of the brew date, which heads the page, go without their year. */
  brewDate: Day | undefined;
  /** How many records of one list there is room for. */
  items: number;
  setterIn(type: Type): Setter;
}

/** "12 readings", or "60 of 200 readings". */
export const someOf = (shown: number, all: number, noun: string): string =>
  `${shown < all ? `${shown} of ` : ''}${counted(all, noun)}`;
