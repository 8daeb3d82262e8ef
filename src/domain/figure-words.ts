import type { Display } from './display';
import type { Figures } from './figures';
import type { Additions } from './strength';
import { type Day, daysBetween } from './time';
import { counted } from './words';

/** For a beginner, where they first meet each figure. */
export const FIGURE_MEANINGS = {
  og: 'OG is the original gravity: the sugar there was before the yeast went in.',
  fg: 'FG is the final gravity: what is left once the readings stop falling.',
};

const ADDITION_NOTES: Record<Additions, string> = {
  allVolumes: 'ABV includes additions and their dilution.',
  someVolumes: 'ABV includes additions, and dilution where volumes were given.',
  noVolumes: 'ABV includes additions, but not dilution.',
};

/** Goes with an ABV, final or so far, wherever there is room for a line. */
export function additionsNote({ additions }: Pick<Figures, 'additions'>): string | null {
  return additions && ADDITION_NOTES[additions];
}

/** "3.9% so far". */
export function abvSoFar({ soFar }: Pick<Figures, 'soFar'>, display: Display): string | null {
  return soFar && `${display.percent(soFar.abv)} so far`;
}

/** "5 days ago", once the latest reading is too old to pass for today's. */
export function ageOfLatest({ latestOn }: Pick<Figures, 'latestOn'>, today: Day): string | null {
  const days = latestOn ? daysBetween(latestOn, today) : 0;
  return days >= 2 ? `${counted(days, 'day')} ago` : null;
}
