import { type AgendaItem, agendaOf } from './agenda';
import type { Batch, Drink, Stage } from './batch';
import { type Cellar, cellarOf } from './cellar';
import { type BrewDay, brewDayOf } from './countdown';
import { type Figures, figuresOf } from './figures';
import { type Sketch, sketchOf } from './sketch';
import { steadyDaysOf } from './steady';
import { ratingOf } from './tastings';
import type { Day } from './time';

/** All that a list shows of a batch, so that no list has to read the batches themselves. */
export interface Summary {
  id: string;
  name: string;
  style: string | null;
  drink: Drink | null;
  colour: string | null;
  stage: Stage;
  figures: Figures;
  /** While it ferments: days from the first to the last of the equal readings that end the ledger. */
  steadyDays: number;
  readyOn: Day | null;
  readingCount: number;
  rating: number | null;
  sketch: Sketch | null;
  brewDay: BrewDay | null;
  cellar: Cellar | null;
  agenda: AgendaItem[];
}

export function summaryOf(batch: Batch): Summary {
  const figures = figuresOf(batch);
  return {
    id: batch.id,
    name: batch.name,
    style: batch.style ?? null,
    drink: batch.drink ?? null,
    colour: batch.colour ?? null,
    stage: batch.stage,
    figures,
    steadyDays: batch.stage === 'fermenting' ? steadyDaysOf(batch) : 0,
    readyOn: batch.packaging?.readyOn ?? null,
    readingCount: batch.readings.length,
    rating: ratingOf(batch),
    sketch: sketchOf(batch),
    brewDay: brewDayOf(batch),
    cellar: cellarOf(batch),
    agenda: agendaOf(batch, figures),
  };
}
