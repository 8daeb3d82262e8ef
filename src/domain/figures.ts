import Big from 'big.js';

import { type Batch, type Reading, stepOf } from './batch';
import { type Gravity, gravityOf } from './gravity';
import { fgReadingOf, ledgerOf, ogReadingOf } from './ledger';
import { type Day, dayOf, daysBetween, isInOrder, type Moment } from './time';

/** Plain data that does not depend on today's date, so that it can be stored in a summary. */
export interface Figures {
  og: Gravity | null;
  /** False when the OG is only the first reading. */
  ogIsMarked: boolean;
  fg: Gravity | null;
  latest: Gravity | null;
  /** Percent, rounded once, half up: "5.3". */
  abv: string | null;
  /** Percent, rounded once, half up: "80". */
  attenuation: string | null;
  /** Why there is no ABV although OG and FG are known. */
  warning: keyof typeof WARNINGS | null;
  /** `until` is null while the beer is still in the tank. */
  tank: { from: Day; until: Day | null } | null;
  brewDate: Day | null;
}

export const WARNINGS = {
  fgAboveOg: 'FG is above OG, so there is no ABV. Check the two readings.',
  ogTooLow: 'OG is at or below 1.000, so there is no ABV. Check that reading.',
};
const NEGATIVE_DAYS_WARNING =
  'The time in the tank ends before it starts. Check the pitch and packaging dates.';

// Its one division rounds straight to a whole percent, which is also several times quicker.
const WholeBig = Big();
WholeBig.DP = 0;

function strengthOf(og?: Reading, fg?: Reading): Pick<Figures, 'abv' | 'attenuation' | 'warning'> {
  const unknown = { abv: null, attenuation: null };
  if (og && og.sg <= 1) return { ...unknown, warning: 'ogTooLow' };
  if (!og || !fg) return { ...unknown, warning: null };
  if (fg.sg > og.sg) return { ...unknown, warning: 'fgAboveOg' };
  const drop = WholeBig(og.sg).minus(fg.sg);
  return {
    abv: drop.times(131.25).toFixed(1),
    attenuation: drop.times(100).div(WholeBig(og.sg).minus(1)).toFixed(0),
    warning: null,
  };
}

function tankOf(batch: Batch, ledger: Reading[]): Figures['tank'] {
  const start = stepOf(batch, 'pitch')?.stampedAt ?? ledger[0]?.takenAt;
  if (!start) return null;
  const from = dayOf(start);
  const endingAt = (end?: string | null): Figures['tank'] =>
    end ? { from, until: dayOf(end) } : null;
  if (batch.packaging || batch.stage === 'packaged') return endingAt(batch.packaging?.packagedAt);
  if (batch.stage === 'archived') return endingAt(ledger.at(-1)?.takenAt);
  return { from, until: null };
}

function brewDateOf(batch: Batch, ledger: Reading[]): Day | null {
  let firstStamp: Moment | undefined;
  for (const { stampedAt } of batch.steps) {
    if (stampedAt && !(firstStamp && isInOrder(firstStamp, stampedAt))) firstStamp = stampedAt;
  }
  const earliest = firstStamp ?? batch.brewedOn ?? ledger.find(({ takenAt }) => takenAt)?.takenAt;
  return earliest ? dayOf(earliest) : null;
}

/** The one place where a batch's figures are worked out. */
export function figuresOf(batch: Batch): Figures {
  const ledger = ledgerOf(batch);
  const og = ogReadingOf(batch);
  const fg = fgReadingOf(batch);
  const latest = ledger.at(-1);
  return {
    og: og ? gravityOf(og) : null,
    ogIsMarked: og?.role === 'og',
    fg: fg ? gravityOf(fg) : null,
    latest: latest ? gravityOf(latest) : null,
    ...strengthOf(og, fg),
    tank: tankOf(batch, ledger),
    brewDate: brewDateOf(batch, ledger),
  };
}

/** A count that would be negative is unknown, and `isNegative` asks for a warning. */
export function daysInTank(
  { tank }: Pick<Figures, 'tank'>,
  today: Day,
): { days: number | null; isNegative: boolean } {
  const days = tank && daysBetween(tank.from, tank.until ?? today);
  const isNegative = days !== null && days < 0;
  return { days: isNegative ? null : days, isNegative };
}

/** Why any of the figures shows as unknown although its records are there. */
export function warningsOf(figures: Figures, today: Day): string[] {
  const warnings = figures.warning ? [WARNINGS[figures.warning]] : [];
  return daysInTank(figures, today).isNegative ? [...warnings, NEGATIVE_DAYS_WARNING] : warnings;
}
