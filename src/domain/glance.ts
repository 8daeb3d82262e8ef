import type { Batch } from './batch';
import type { Display } from './display';
import { daysInTank } from './figures';
import type { Summary } from './summary';
import { type Day, daysBetween } from './time';
import { counted, DRINK_NAMES } from './words';

/** The style, or failing that the drink, unless it is beer. */
export function styleOf({ style, drink }: Pick<Batch, 'style' | 'drink'>): string | null {
  return style || (drink && drink !== 'beer' ? DRINK_NAMES[drink] : null);
}

/** The facts for a card or a header: "Day 9", "Steady at 1.011 for 3 days", "Ready in 5 days". */
export function glanceOf(summary: Summary, today: Day, display: Display): string {
  const { stage, figures, steadyDays, readyOn, cellar } = summary;
  if (stage === 'packaged' && cellar?.isFinished) return 'Finished';
  if (stage === 'packaged' && readyOn) {
    const wait = daysBetween(today, readyOn);
    return wait > 0 ? `Ready in ${counted(wait, 'day')}` : 'Ready';
  }
  if (stage === 'planned') return 'Waiting for brew day';
  if (stage !== 'fermenting') return '';

  const facts: string[] = [];
  const { days } = daysInTank(figures, today);
  if (days !== null) facts.push(`Day ${days}`);
  if (steadyDays > 0) {
    facts.push(`Steady at ${display.gravity(figures.latest)} for ${counted(steadyDays, 'day')}`);
  }
  return facts.join(' · ');
}
