import { max } from 'd3-array';

import { isWithin, SG_RANGE } from '@/domain/units';

import type { Inquiry } from '../inquiry';
import { type Answer, type Topic, TOPICS } from '../types';
import { type GravityUnit, type Quantity, scaleOf } from '../values/numbers';
import { quoted } from '../values/parser';

import { type Column, middleOf, quantitiesOf } from './column';

const UNIT_NAMES: Record<string, string> = {
  SG: 'SG',
  P: 'Plato',
  points: 'Points (50 is 1.050)',
  C: '°C',
  F: '°F',
  L: 'Litres',
  usGal: 'US gallons',
  impGal: 'Imperial gallons',
};

/** No wort is this strong in Plato, and few are this weak in points. */
const PLATO_AT_MOST = 30;
const OG_POINTS = { min: 35, max: 100 };
/** Titles that say Plato without naming it. */
const EXTRACT = /^(stamm?w|stw|(scheinbarer)?restextra|(end)?extrakt|(original|final)extract)/;

function ask<On extends Topic>(
  inquiry: Inquiry,
  topic: On,
  column: Column,
  likely?: Answer<On>,
): Answer<On> {
  const values: readonly Answer<On>[] = TOPICS[topic];
  return inquiry.ask({
    key: `${column.key}:${topic}`,
    topic,
    text: `What unit is ${quoted(column.title)} in? It has values such as ${quoted(column.values[0] ?? '')}.`,
    options: values.map((value) => ({ value, label: UNIT_NAMES[value] ?? value })),
    likely,
  });
}

/** The numbers that do not carry their own unit. */
const bareOf = (column: Column): Quantity[] =>
  quantitiesOf(column).filter(({ unit, value }) => !unit && value !== 0);

const isNearOne = ({ value }: Quantity): boolean => isWithin(value, SG_RANGE);

/** The fewest decimals that set an SG apart from a column's Plato: "1.10" is no SG beside "11.20". */
export function sgDecimalsIn(column: Column): number {
  const plato = bareOf(column).filter((quantity) => scaleOf(quantity) === 'other');
  return Math.max(column.unit === 'P' ? 2 : 1, max(plato, ({ decimals }) => decimals) ?? 0) + 1;
}

/** What most of a column's values look like. One "12" among SGs is a slip, not a unit. */
function scaleOfColumn(column: Column): 'SG' | 'other' | undefined {
  const sgDecimals = Math.min(3, sgDecimalsIn(column));
  const scales = bareOf(column).flatMap((quantity) =>
    isNearOne(quantity) && quantity.decimals < sgDecimals ? [] : (scaleOf(quantity) ?? []),
  );
  if (scales.length === 0) return undefined;
  return scales.filter((scale) => scale === 'SG').length * 2 >= scales.length ? 'SG' : 'other';
}

function namedGravityUnit(column: Column): GravityUnit | undefined {
  const unit = column.unit ?? quantitiesOf(column).find((quantity) => quantity.unit)?.unit;
  return TOPICS.gravity.find((one) => one === unit);
}

/** `others` are the table's other gravity columns, which settle one whose values could be either. */
export function gravityUnitOf(column: Column, others: Column[], inquiry: Inquiry): GravityUnit {
  const scale = scaleOfColumn(column);
  const named = namedGravityUnit(column);
  const bare = bareOf(column);
  if (bare.length === 0 && column.unit !== 'Bx') return named ?? 'SG';
  const family = [column, ...others];
  // A title settles the unit, unless nothing in the table bears it out.
  const isBorneOut =
    named === 'SG'
      ? scale !== 'other'
      : bare.some((quantity) => scaleOf(quantity) === 'other') ||
        (!scale && family.some((one) => !bareOf(one).every(isNearOne)));
  if (named && column.unit && isBorneOut) return named;
  if (column.unit) return ask(inquiry, 'gravity', column);
  if (scale === 'SG') return 'SG';

  const besideSg = others.some((other) => scaleOfColumn(other) === 'SG');
  const besideOther = others.some((other) => scaleOfColumn(other) === 'other');
  if (!scale && !besideOther) return 'SG';
  if (EXTRACT.test(column.subject)) return 'P';
  const couldBePlato = family.every(
    (one) => middleOf(bareOf(one)) <= PLATO_AT_MOST && one.unit !== 'Bx',
  );
  const hasOgInPoints = family.some(
    (one) => one.field === 'og' && isWithin(middleOf(bareOf(one)), OG_POINTS),
  );
  const likely = couldBePlato ? 'P' : hasOgInPoints ? 'points' : undefined;
  return ask(inquiry, 'gravity', column, besideSg ? undefined : likely);
}

export function temperatureUnitOf(column: Column, inquiry: Inquiry): Answer<'temperature'> {
  if (column.unit === 'C' || column.unit === 'F') return column.unit;
  const bare = bareOf(column);
  // Beer ferments below 32 °C and above 45 °F. Between them lie both kveik and lagering.
  if (middleOf(bare) < 32) {
    // A far higher value among them is a hot sample, or one in °F.
    return bare.some(({ value }) => value > 45) ? ask(inquiry, 'temperature', column, 'C') : 'C';
  }
  const isFahrenheit = middleOf(bare) > 45 && bare.every(({ value }) => value >= 28);
  return ask(inquiry, 'temperature', column, isFahrenheit ? 'F' : undefined);
}

export function volumeUnitOf(column: Column, all: Column[], inquiry: Inquiry): Answer<'volume'> {
  if (column.unit === 'L' || column.unit === 'impGal') return column.unit;
  const inGallons =
    column.unit === 'usGal' || quantitiesOf(column).some(({ unit }) => unit === 'usGal');
  const bare = bareOf(column);
  if (!inGallons && bare.length === 0) return 'L';
  // Few home batches reach 15 gallons, and those who brew in Plato or °C measure in litres.
  const isMetric = all.some(({ unit, subject }) => unit === 'C' || EXTRACT.test(subject));
  let likely: Answer<'volume'> | undefined;
  if (inGallons) likely = 'usGal';
  else if (middleOf(bare) > 15 || isMetric) likely = 'L';
  else if (all.some(({ unit }) => unit === 'F')) likely = 'usGal';
  return ask(inquiry, 'volume', column, likely);
}
