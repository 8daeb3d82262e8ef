import { remembered } from '@/domain/remembered';
import { folded } from '@/domain/text';

import type { DateOrder } from '../values/dates';
import { type FileUnit, unitNamed } from '../values/numbers';
import { lookup } from '../values/words';

import { type Field, fieldsTitled } from './fields';

/** What a column's title says, once its unit and qualifier are taken off: "Est. OG (°P)". */
export interface Heading {
  title: string;
  /** The rest of the title: "og". */
  subject: string;
  /** The same, word by word. */
  words: string[];
  fields: Map<Field, number>;
  unit?: FileUnit;
  qualifier?: 'estimate' | 'measured';
  dateOrder?: DateOrder;
  isUtc: boolean;
}

const qualifierNamed = lookup({
  estimate:
    'est, estimate, estimated, target, targets, expected, exp, predicted, planned, plan, projected, proj, calc, calculated, theoretical, goal, soll, ziel, geplant, geplante, geplanter, erwartet, erwartete, berechnet, geschätzt, doel, verwacht, verwachte, beoogd, beoogde, berekend, berekende, geschat, gepland',
  measured:
    'measured, meas, actual, actuals, act, corrected, hydrometer, ist, gemessen, gemessene, gemessener, gemeten, werkelijk, werkelijke',
});

const DATE_PATTERN =
  /\b(dd?|tt|mm?|yyyy|jjjj)[./-](dd?|mm?)[./-](yy|yyyy|jj|jjjj|dd|tt)\b|hh:mm(:ss)?/g;
const ORDER_BY_INITIAL: Record<string, DateOrder> = { d: 'dmy', t: 'dmy', m: 'mdy' };

/** The field of a title that is nothing but a unit, such as "°P". */
const SUBJECT_OF_UNIT: Partial<Record<FileUnit, string>> = {
  SG: 'sg',
  P: 'gravity',
  Bx: 'gravity',
  C: 'temp',
  F: 'temp',
  L: 'volume',
  usGal: 'volume',
  impGal: 'volume',
};

/** Callers share the result, so none may change it. */
export const headingOf = remembered(readHeading);

function readHeading(title: string): Heading {
  const text = folded(
    title
      .slice(0, 100)
      .replace('º', '°')
      .replace(/pH\b/g, 'Ph')
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  );
  const words = text
    .replace(DATE_PATTERN, ' ')
    .replace(/(\/|out of|\b[01] ?[-–]) ?(5|10|50|100)\W*$/, (scale) =>
      /^\d/.test(text) ? scale : '',
    )
    .replace(/(@|\bat\b|\bbei\b)? ?\d+ ?°? ?[cf]\b/g, ' ')
    .replace(/\b([ofs])\. ?g\b/g, '$1g')
    .replace(/\b(us|uk|imp|imperial)\.? (gal)/g, '$1$2')
    .replace(/(\w) ?#|^#$/g, '$1 number')
    .split(/[^a-z\d\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);

  const isUtc = words.includes('utc');
  const heading: Heading = { title, subject: '', words: [], fields: new Map(), isUtc };
  heading.dateOrder = ORDER_BY_INITIAL[text.match(DATE_PATTERN)?.[0]?.charAt(0) ?? ''];
  for (const word of words) {
    const [unit, qualifier] = [unitNamed(word), qualifierNamed(word)];
    if (unit) heading.unit = heading.unit && unit === 'SG' ? heading.unit : unit;
    else if (qualifier)
      heading.qualifier = heading.qualifier === 'estimate' ? 'estimate' : qualifier;
    else if (!/^(in|deg|degrees|utc|local)$/.test(word)) heading.words.push(word);
  }
  heading.subject = heading.words.join('');
  // "SG" is a unit in "OG (SG)", and part of the name in "Start SG" and "SG eind".
  const { subject, unit } = heading;
  const withSg = words.includes('sg') ? [`${subject}sg`, `sg${subject}`] : [];
  const spellings = subject ? [subject, ...withSg] : [(unit && SUBJECT_OF_UNIT[unit]) ?? text];
  heading.fields = spellings.map(fieldsTitled).find(({ size }) => size > 0) ?? saidTwice(text);
  return heading;
}

/** The fields of a title that says one thing in two ways, as "Original gravity (OG)" does. */
function saidTwice(text: string): Heading['fields'] {
  const parts = /^([^(/]+)[(/]([^(/]+)/.exec(text)?.slice(1) ?? [];
  const [one = [], other] = parts.map((part) => headingOf(part).fields);
  return new Map([...one].filter(([field]) => other?.has(field)));
}

/** Whether a cell above or below a title only adds to it, as "°P" and "Target" do. */
export function isRemark({ subject, unit, qualifier, dateOrder }: Heading): boolean {
  return subject === '' && Boolean(unit ?? qualifier ?? dateOrder);
}
