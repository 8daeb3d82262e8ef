import type { Timing, Use } from './ingredients';

// The minifier cannot escape these inside a tagged template, and one would double the bundle in memory.
const DASHES = '–—';
const PRIMES = "'′’";

export interface WrittenLine extends Timing {
  text: string;
}

/** Finds a phrase at either end of a line, with the punctuation that sets it apart. */
function atEitherEnd(phrase: string): RegExp[] {
  const whole = String.raw`(?:(?:at|on|in|for) )?(?:the )?(?:${phrase})`;
  return [
    new RegExp(String.raw`(?: ?[,;:(@${DASHES}-] ?| )${whole}\)?\.?$`, 'i'),
    new RegExp(String.raw`^${whole}(?: ?[,:${DASHES}] ?| - )`, 'i'),
  ];
}

const MINUTES = String.raw`(\d{1,3}) ?(?:min(?:ute)?s?\.?|[${PRIMES}])(?: left)?`;
const PHRASES: [Use, RegExp[]][] = [
  ['fermenter', atEitherEnd(String.raw`(?:fermenter,? )?day (\d{1,3})|fermenter`)],
  ['afterBoil', atEitherEnd('after (?:the )?boil|flame[ -]?out|knock[ -]?out')],
  ['boil', atEitherEnd(`(?:boil,? (?:for )?)?${MINUTES}(?: in the boil| boil)?`)],
  ['boil', [/ ?@ ?(\d{1,3})$/, ...atEitherEnd('boil')]],
  // Not a bare last word, as in "sour mash".
  ['mash', [/(?:, ?| \(| [–—-] )mash\)?$/i, ...atEitherEnd('in (?:the )?mash|mash(?=:)')]],
];

// These say more than when, so they stay in the line. Minutes beside them are not the boil's.
const PLACES: [Use, RegExp][] = [
  ['fermenter', /\bdry[ -]?hop/i],
  ['afterBoil', /\b(?:whirlpool|hop[ -]?stand)/i],
];

// What is left of "after 15 min", "1 h 15 min" or "steep 30 min", none of which counts down.
const OTHER_SENSE =
  /\b(?:mash|sparge|steep|soak|rest|rehydrat|flame|knock|min(?:ute)?s?\b|h(?:ou)?rs?\b)|\b(?:after|before|into|until|to|of|pre|post|no|first|every|\d+ ?h)$/i;

function withoutPhrase(line: string): WrittenLine | null {
  for (const [use, patterns] of PHRASES) {
    for (const pattern of patterns) {
      const match = pattern.exec(line);
      const text = match && line.replace(pattern, '').trim();
      if (!text) continue;
      // As in "10-15 min" or "7,5 min".
      const isSplitNumber = /\d$/.test(text) && /^(?: ?[–—-] ?|,)\d/.test(match[0]);
      if (isSplitNumber || (use === 'boil' && OTHER_SENSE.test(text))) return null;
      if (match[1] === undefined) return { text, use };
      return { text, use, [use === 'boil' ? 'minutesLeft' : 'day']: Number(match[1]) };
    }
  }
  return null;
}

function readLine(line: string): WrittenLine {
  const [place] = PLACES.find(([, words]) => words.test(line)) ?? [];
  const timed = withoutPhrase(line);
  if (place && timed?.use !== place) return { text: line, use: place };
  return timed ?? { text: line };
}

const HEADINGS: [Use, RegExp][] = [
  ['mash', /^mash:?$/i],
  ['boil', /^boil:?$/i],
  ['afterBoil', /^(?:after (?:the )?boil|flame[ -]?out|whirlpool):?$/i],
  ['fermenter', /^(?:fermenter|dry[ -]?hops?):?$/i],
];

// What follows a heading in "Boil (90 min)" or "Mash at 66 °C".
const HEADING_DETAIL = / ?[(,:–—-]? ?(?:(?:at|for|@) ?)?\d[\d.,]* ?(?:min|°|[CF]\b).*$/i;
// These could be ingredients too, so they count as headings only where they end another.
const PLAIN_HEADING = /^(?:yeasts?|others?|misc\.?|extras?|priming)$/i;

const momentNamedBy = (line: string): Use | undefined =>
  HEADINGS.find(([, words]) => words.test(line))?.[0];

/**
 * Turns typed or pasted text into lines. One that says when it goes in ("25 g Citra at 15 min")
 * gets that moment. Any other takes the moment of the heading above it, if there is one.
 */
export function readLines(text: string): WrittenLine[] {
  const lines = text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .map((line) => line.replace(/^(?:[-*–] |[•·] ?)/, ''))
    .filter(Boolean);

  let heading: Use | undefined;
  return lines.flatMap((line, index) => {
    if (index < lines.length - 1) {
      const named = momentNamedBy(line);
      if (named || /^[^\d]+:$/.test(line) || (heading && PLAIN_HEADING.test(line))) {
        heading = named;
        return [];
      }
      const detailed = momentNamedBy(line.replace(HEADING_DETAIL, ''));
      if (detailed) {
        heading = detailed;
        // Its figures would be lost with it, so it stays as a line with no moment.
        return { text: line };
      }
    }
    const read = readLine(line);
    // Under "Mash" or "Whirlpool", minutes say how long, and not when.
    const isHowLong = read.minutesLeft != null && heading !== 'boil';
    return heading && (!read.use || isHowLong) ? { text: line, use: heading } : read;
  });
}
