import { DAY_MS, HOUR_MS } from '@/domain/time';

import type { DraftReading } from '../types';

import { gapBetween, isBeyondError, isSudden, riseFrom } from './neighbours';

const DROPOUT = 'A sensor writes zero when it has no reading';
const WATER = 'The hydrometer seems to have been in water, or out of the beer';
const GLITCH = 'It jumps away from the steady readings beside it';

export const WATER_AT_MOST = 1.003;
// In gravity points. A beer that is really drying out passes zero by smaller steps.
const FALL_TO_ZERO = 6;
const RISE_FROM_ZERO = 3;
const CALM_READINGS = 3;

type Suspects = Map<DraftReading, string>;

const isZero = ({ sg, sgTyped }: DraftReading): boolean => sg === 1 && Number(sgTyped?.text) === 0;

/** Visits each unbroken run of readings that pass the test, with its neighbours. */
function eachRun(
  ledger: DraftReading[],
  test: (reading: DraftReading) => boolean,
  visit: (run: DraftReading[], before?: DraftReading, after?: DraftReading) => void,
): void {
  for (let first = 0; first < ledger.length; first++) {
    let end = first;
    while (end < ledger.length && test(ledger[end]!)) end++;
    if (end > first) visit(ledger.slice(first, end), ledger[first - 1], ledger[end]);
    first = end;
  }
}

function findDropouts(ledger: DraftReading[], suspects: Suspects): void {
  eachRun(ledger, isZero, (run, before, after) => {
    const above = (other?: DraftReading): number => (other ? riseFrom(run[0]!, other) : 0);
    const isDropout = above(after) >= RISE_FROM_ZERO || above(before) >= FALL_TO_ZERO;
    if (isDropout && above(after) >= 0) for (const zero of run) suspects.set(zero, DROPOUT);
  });
}

function findWater(ledger: DraftReading[], suspects: Suspects): void {
  const isThin = ({ sg, role }: DraftReading): boolean => sg <= WATER_AT_MOST && role === 'none';
  eachRun(ledger, isThin, (run, before, after) => {
    const last = run.at(-1)!;
    const isBeforeWort =
      after && isBeyondError(riseFrom(last, after)) && gapBetween(last, after) <= 2 * DAY_MS;
    if (before ? isSudden(before, run[0]!) : isBeforeWort)
      for (const reading of run) suspects.set(reading, WATER);
  });
}

/** `inwards` starts at an end of the ledger, where a glitch would become the OG or the FG. */
function findGlitch([edge, ...others]: DraftReading[], suspects: Suspects): void {
  const [next] = others;
  if (!edge || !next || edge.role !== 'none' || others.length < CALM_READINGS) return;
  const isCalm = others.every((reading, at) => at === 0 || !isSudden(others[at - 1]!, reading));
  if (isCalm && isSudden(edge, next) && gapBetween(edge, next) <= 12 * HOUR_MS)
    suspects.set(edge, GLITCH);
}

/** The readings of a ledger that are unlikely to be the beer's, each with the reason. */
export function suspectsIn(ledger: DraftReading[]): Suspects {
  const suspects: Suspects = new Map();
  const rest = (): DraftReading[] =>
    suspects.size === 0 ? ledger : ledger.filter((reading) => !suspects.has(reading));
  findDropouts(ledger, suspects);
  findWater(rest(), suspects);
  findGlitch(rest().slice(0, CALM_READINGS + 1), suspects);
  findGlitch(
    rest()
      .slice(-CALM_READINGS - 1)
      .reverse(),
    suspects,
  );
  return suspects;
}
