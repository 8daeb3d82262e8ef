import Big from 'big.js';

import type { Reading } from './batch';
import { remembered } from './remembered';

/** For how many of the additions the volumes were given, so that dilution is allowed for. */
export type Additions = 'allVolumes' | 'someVolumes' | 'noVolumes';

export interface Strength {
  /** Percent, rounded once, half up: "5.3". */
  abv: string | null;
  /** Percent, rounded once, half up: "80". */
  attenuation: string | null;
  additions: Additions | null;
  warning: 'fgAboveOg' | 'roseOverall' | 'ogTooLow' | null;
}

const UNKNOWN = { abv: null, attenuation: null, additions: null };

// Its one division rounds straight to a whole percent, which is also several times quicker.
const WholeBig = Big();
WholeBig.DP = 0;
// Reading a number's digits takes longer than the sums on them.
const exact = remembered((value: number) => WholeBig(value));

/**
 * The gravity that has fermented away, as a fraction, since a dilution by a third has no decimal
 * and would tip a figure that ends in exactly a half.
 */
interface Drop {
  top: Big;
  bottom: Big;
  additions: Additions | null;
}

// Exact for any real batch, and it keeps a file with thousands of additions quick.
const DIGITS = 60;

function dropBetween(ledger: Reading[], og: Reading, end: Reading): Drop {
  let top = exact(og.sg);
  let bottom = exact(1);
  const withVolumes = new Set<boolean>();
  for (let place = ledger.indexOf(og) + 1, last = ledger.lastIndexOf(end); place <= last; place++) {
    const { addition, sg } = ledger[place]!;
    if (!addition) continue;
    const { beforeL, afterL } = addition;
    top = top.minus(bottom.times(exact(ledger[place - 1]!.sg)));
    if (beforeL && afterL) {
      top = top.times(exact(beforeL)).prec(DIGITS);
      bottom = bottom.times(exact(afterL)).prec(DIGITS);
    }
    top = top.plus(bottom.times(exact(sg)));
    withVolumes.add(!!(beforeL && afterL));
  }
  const given = withVolumes.has(false) ? 'someVolumes' : 'allVolumes';
  return {
    top: top.minus(bottom.times(exact(end.sg))),
    bottom,
    additions: withVolumes.size === 0 ? null : withVolumes.has(true) ? given : 'noVolumes',
  };
}

function strengthAfter({ top, bottom, additions }: Drop, endSg: number): Strength {
  if (top.lt(exact(0))) return { ...UNKNOWN, warning: additions ? 'roseOverall' : 'fgAboveOg' };
  const sugar = top.plus(bottom.times(exact(endSg))).minus(bottom);
  const tenths = top.times(exact(1312.5));
  return {
    abv: (additions ? tenths.div(bottom) : tenths).times(exact(0.1)).toFixed(1),
    attenuation: sugar.gt(exact(0)) ? top.times(exact(100)).div(sugar).toFixed(0) : null,
    additions,
    warning: null,
  };
}

// A log of any size has only a few hundred pairs of gravities, and decimal arithmetic is slow.
const plainStrength = remembered((og: number) =>
  remembered((end: number) =>
    strengthAfter({ top: exact(og).minus(exact(end)), bottom: exact(1), additions: null }, end),
  ),
);

/** ABV and attenuation from the OG to another reading. With no addition, the plain formulas. */
export function strengthOf(ledger: Reading[], og?: Reading, end?: Reading): Strength {
  if (og && og.sg <= 1) return { ...UNKNOWN, warning: 'ogTooLow' };
  if (!og || !end || og === end) return { ...UNKNOWN, warning: null };
  if (!ledger.some(({ addition }) => addition)) return plainStrength(og.sg)(end.sg);
  return strengthAfter(dropBetween(ledger, og, end), end.sg);
}
