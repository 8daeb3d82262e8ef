import type { Batch, Drink } from '@/domain/batch';
import { colourOf } from '@/domain/colours';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { DRINK_NAMES } from '@/domain/words';

/** What a label says, on paper and on the Packaging tab alike. What is unknown is left out. */
export interface Label {
  name: string;
  style: string | null;
  abv: string | null;
  dates: { title: string; day: string }[];
  colour: string;
  drink: Drink;
  brewer: string;
}

export function labelOf(batch: Batch, display: Display, brewer: string): Label {
  const { name, style, packaging } = batch;
  const { abv, brewDate } = figuresOf(batch);
  const drink = batch.drink ?? 'beer';
  const days = {
    [drink === 'beer' ? 'Brewed' : 'Started']: brewDate,
    Packaged: packaging?.packagedAt,
    Ready: packaging?.readyOn,
  };
  return {
    name,
    style: style || (drink === 'beer' ? null : DRINK_NAMES[drink]),
    abv: abv && display.percent(abv),
    dates: Object.entries(days).flatMap(([title, day]) =>
      day ? { title, day: display.day(day) } : [],
    ),
    colour: colourOf(batch),
    drink,
    brewer: brewer.trim(),
  };
}
