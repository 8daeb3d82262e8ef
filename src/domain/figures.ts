import { type Batch, type Reading, stepOf } from './batch';
import { type Gravity, gravityOf } from './gravity';
import { fgReadingOf, ledgerOf, ogReadingOf } from './ledger';
import { type Additions, type Strength, strengthOf } from './strength';
import { type Day, dayOf, daysBetween, isInOrder, type Moment } from './time';

/** Plain data that does not depend on today's date, so that it can be stored in a summary. */
export interface Figures {
  og: Gravity | null;
  /** False when the OG is only the first reading. */
  ogIsMarked: boolean;
  fg: Gravity | null;
  latest: Gravity | null;
  latestOn: Day | null;
  /** Percent, rounded once, half up: "5.3". */
  abv: string | null;
  /** Percent, rounded once, half up: "80". */
  attenuation: string | null;
  /** From the latest reading, while the batch ferments and has no FG. Never exported. */
  soFar: Pick<Strength, 'abv' | 'attenuation'> | null;
  /** Set where `abv`, or else `soFar`, includes additions. */
  additions: Additions | null;
  /** Why there is no ABV although OG and FG are known. */
  warning: Strength['warning'];
  /** `until` is null while the beer is still in the tank. */
  tank: { from: Day; until: Day | null } | null;
  brewDate: Day | null;
}

export const WARNINGS: Record<NonNullable<Figures['warning']>, string> = {
  fgAboveOg: 'FG is above OG, so there is no ABV. Check the two readings.',
  roseOverall: 'Apart from its additions the gravity rose, so there is no ABV. Check the readings.',
  ogTooLow: 'OG is at or below 1.000, so there is no ABV. Check that reading.',
};
const FUTURE_WARNING =
  'A reading is dated in the future. Tap it in the ledger to correct its time.';
const NEGATIVE_DAYS_WARNING =
  'The time in the tank ends before it starts. Check the pitch and packaging dates.';

/** Day 0 of the fermentation: that of the pitch, else of the first reading. */
export function dayZeroOf(batch: Batch): Day | null {
  const start = stepOf(batch, 'pitch')?.stampedAt ?? ledgerOf(batch)[0]?.takenAt;
  return start ? dayOf(start) : null;
}

function tankOf(batch: Batch, ledger: Reading[]): Figures['tank'] {
  const from = dayZeroOf(batch);
  if (!from) return null;
  const isPackaged = !!batch.packaging || batch.stage === 'packaged';
  if (!isPackaged && batch.stage !== 'archived') return { from, until: null };
  const end = isPackaged ? batch.packaging?.packagedAt : ledger.at(-1)?.takenAt;
  return end ? { from, until: dayOf(end) } : null;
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
  const final = strengthOf(ledger, og, fg);
  const running = !fg && batch.stage === 'fermenting' ? strengthOf(ledger, og, latest) : null;
  return {
    og: og ? gravityOf(og) : null,
    ogIsMarked: og?.role === 'og',
    fg: fg ? gravityOf(fg) : null,
    latest: latest ? gravityOf(latest) : null,
    latestOn: latest?.takenAt ? dayOf(latest.takenAt) : null,
    ...final,
    soFar: running?.abv ? { abv: running.abv, attenuation: running.attenuation } : null,
    additions: (running ?? final).additions,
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

/** A day's grace, since a record from further east can bear tomorrow's date. */
export function isAhead(when: Moment | Day | null, today: Day): boolean {
  return when !== null && when > today && daysBetween(today, when) > 1;
}

/** Why any of the figures shows as unknown although its records are there, or may be wrong. */
export function warningsOf(figures: Figures, today: Day): string[] {
  const warnings = figures.warning ? [WARNINGS[figures.warning]] : [];
  if (isAhead(figures.latestOn, today)) warnings.push(FUTURE_WARNING);
  if (daysInTank(figures, today).isNegative) warnings.push(NEGATIVE_DAYS_WARNING);
  return warnings;
}
