import type { Display } from '@/domain/display';
import { daysInTank, type Figures } from '@/domain/figures';
import type { Day } from '@/domain/time';
import { UNKNOWN } from '@/domain/words';
import type { FigureColumn } from '@/store/types';

interface Column {
  column: FigureColumn;
  name: string;
  /** For a narrow column head. */
  short: string;
  /** In the brewer's gravity unit, which its head gives. */
  isGravity?: boolean;
  show(figures: Figures, display: Display, today: Day): string;
}

/** "OG", or "OG °P": a gravity in SG needs no unit to be recognised. */
export function headOf(
  text: string,
  { isGravity }: Pick<Column, 'isGravity'>,
  { settings }: Display,
): string {
  return isGravity && settings.gravityUnit === 'P' ? `${text} °P` : text;
}

/** The figures by which batches are ranked and compared. */
export const FIGURE_COLUMNS: Column[] = [
  {
    column: 'og',
    name: 'OG',
    short: 'OG',
    isGravity: true,
    show: ({ og }, display) => display.gravityNumber(og),
  },
  {
    column: 'fg',
    name: 'FG',
    short: 'FG',
    isGravity: true,
    show: ({ fg }, display) => display.gravityNumber(fg),
  },
  { column: 'abv', name: 'ABV', short: 'ABV', show: ({ abv }, display) => display.percent(abv) },
  {
    column: 'attenuation',
    name: 'Attenuation',
    short: 'Att.',
    show: ({ attenuation }, display) => display.percent(attenuation),
  },
  {
    column: 'days',
    name: 'Days in tank',
    short: 'Days',
    show: (figures, _display, today) => String(daysInTank(figures, today).days ?? UNKNOWN),
  },
];
