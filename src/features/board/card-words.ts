import { nextThingOf } from '@/domain/agenda';
import { cellarText } from '@/domain/cellar';
import type { Display } from '@/domain/display';
import { abvSoFar } from '@/domain/figure-words';
import { WARNINGS } from '@/domain/figures';
import { glanceOf, styleOf } from '@/domain/glance';
import type { Summary } from '@/domain/summary';
import { type Day, daysBetween } from '@/domain/time';
import { counted, STAGE_NAMES } from '@/domain/words';

export interface CardWords {
  about: string;
  gravity: string | null;
  abv: string | null;
  soFar: string | null;
  additions: string | null;
  glance: string;
  next: { text: string; isDue: boolean } | null;
  /** Beside the card's buttons. */
  foot: string | null;
  /** The whole card, for a screen reader. */
  spoken: string;
}

function lastReading(on: Day | null, today: Day): string | null {
  const age = on && daysBetween(on, today);
  if (typeof age !== 'number' || age < 0) return null;
  return `Read ${['today', 'yesterday'][age] ?? `${counted(age, 'day')} ago`}`;
}

export function cardWordsOf(summary: Summary, today: Day, display: Display): CardWords {
  const { name, stage, figures, cellar, rating } = summary;
  // The style goes last, where right-to-left text cannot pull the date apart.
  const about = [figures.brewDate && display.day(figures.brewDate, today), styleOf(summary)].filter(
    Boolean,
  );
  const gravity = figures.latest && display.gravity(figures.latest);
  const abv = figures.abv && display.percent(figures.abv);
  const soFar = abvSoFar(figures, display);
  const additions = figures.additions && 'with additions';
  const glance = glanceOf(summary, today, display);
  const next = nextThingOf(summary, today);
  const left = stage === 'packaged' && cellar ? cellarText(cellar) : null;
  // In the order in which the card shows them, so that voice control can name it by what it sees.
  const spoken = [
    name,
    ...about,
    gravity,
    abv && `${abv} ABV`,
    soFar,
    additions,
    STAGE_NAMES[stage],
    glance,
    next?.text,
    rating && counted(rating, 'star'),
    left,
    figures.warning && WARNINGS[figures.warning],
  ];
  return {
    about: about.join(' · '),
    gravity,
    abv,
    soFar,
    additions,
    glance,
    next,
    foot: stage === 'fermenting' ? lastReading(figures.latestOn, today) : left,
    spoken: spoken.filter(Boolean).join(', '),
  };
}
