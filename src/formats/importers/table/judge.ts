import { isEpochTime, spellingOf } from '../values/dates';
import { quantityIn, scaleOf } from '../values/numbers';
import { markerNamed, parseStage } from '../values/words';

import { middleOf, mostly, quantitiesOf, type Unmapped } from './column';
import { type Field, GRAVITY_FIELDS } from './fields';

// What a column's values say of it, where its title is not one that we know.

/** A known title always ranks above this. */
const JUDGED_RANK = 1000;
/** Words that make a gravity, a temperature or a date something other than the beer's own. */
const OF_SOMETHING_ELSE =
  /^((pre|post)(boil)?|boil|mash|sparge|strike|runnings?|velocity|rate|change|delta|diff|drop|min|max|recipe|style|kit|ambient|room|fridge|air|outside|ext|set|setpoint|offset|hops?|best|expiry|tasted|updated|modified)$/;
const DAY_COUNT =
  /^(?:gravity)?(?:(?:day|tag|dag|d)(\d{1,3})|(\d{1,3})days?|(?:week|wk|woche)(\d\d?))(?:gravity)?$/;

const isNumber = (text: string): boolean => quantityIn(text) !== undefined;
export const isWords = (text: string): boolean =>
  /\p{L}/u.test(text) && !isNumber(text) && !spellingOf(text);

export const holdsDates = (column: Unmapped): boolean => mostly(column, spellingOf);

export const holdsSg = (column: Unmapped): boolean =>
  mostly(column, (text) => /^(1[.,][01]\d\d|0?[.,]99\d)/.test(text));

const REFRACTOMETER = /\brefra[ck]/i;
const CORRECTED = /corr|korr|adj/i;

/** Whether a text speaks of a refractometer's reading as it stood, which alcohol raises. */
export const isUncorrected = (text: string): boolean =>
  REFRACTOMETER.test(text) && !CORRECTED.test(text);

/** The days after brewing that a title such as "Day 7" or "Week 2" stands for. */
export function daysIn({ subject }: Unmapped): number | undefined {
  const [, day, days, weeks] = DAY_COUNT.exec(subject) ?? [];
  return (day ?? days ?? weeks) ? Number(day ?? days ?? Number(weeks) * 7) : undefined;
}

const isBelow = (column: Unmapped, og?: Unmapped): boolean =>
  !!og && middleOf(quantitiesOf(column)) <= middleOf(quantitiesOf(og));

/** A column of "done" is about something else, but one that tells planned from brewed is a status. */
function holdsStages(column: Unmapped): boolean {
  const stageIn = (text: string): string | undefined => {
    const stage = text.length <= 20 && parseStage(text);
    return typeof stage === 'string' ? stage : undefined;
  };
  const stages = new Set(column.values.slice(0, 20).map(stageIn));
  return mostly(column, stageIn) && stages.has('planned') && stages.size > 1;
}

function fieldJudged(column: Unmapped, og?: Unmapped): Field | undefined {
  const { title, words, unit, subject } = column;
  const says = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  if (says(OF_SOMETHING_ELSE)) return undefined;
  const mayBeDate = (text: string): boolean =>
    !/^[\d.,]+$/.test(text) || /\..*\./.test(text) || isEpochTime(text) || /time|dat/.test(subject);
  if (mostly(column, (text) => mayBeDate(text) && spellingOf(text))) return 'takenAt';
  if (column.values.some((text) => /^[of]g$/i.test(text)) && mostly(column, markerNamed))
    return 'role';
  if (holdsStages(column)) return 'stage';
  if (!mostly(column, isNumber)) return undefined;
  if (unit === 'C' || unit === 'F' || says(/^temp/)) return 'temperature';

  const isInSg = mostly(column, (text) => isNumber(text) && scaleOf(quantityIn(text)!) === 'SG');
  const isGravity = unit === 'P' || holdsSg(column) || (isInSg && (unit === 'SG' || says(/^grav/)));
  if (daysIn(column) !== undefined || spellingOf(title))
    return isGravity || isInSg || isBelow(column, og) ? 'laterSg' : undefined;
  if (!isGravity) return undefined;
  if (says(/^(og|original|starting|start|initial)$/)) return 'og';
  return says(/^(fg|final|finishing|end)$/) ? 'fg' : 'sg';
}

/** Gives each column of an unknown title the field that it seems to hold, at the lowest rank. */
export function judgeColumns(columns: Unmapped[]): void {
  const og = columns.find(({ fields }) => fields.has('og'));
  const judged = columns.map((one) => (one.fields.size ? undefined : fieldJudged(one, og)));
  const hasAny = (...fields: Field[]): boolean =>
    fields.some((field) => judged.includes(field) || columns.some((one) => one.fields.has(field)));
  // Of two nameless gravities in one unit, neither is known to be the readings.
  const isOnlyLedger = ({ unit }: Unmapped): boolean =>
    !hasAny('og', 'fg', 'laterSg') &&
    hasAny('takenAt') &&
    columns.filter((one, at) => judged[at] === 'sg' && (one.unit === 'P') === (unit === 'P'))
      .length === 1;
  columns.forEach((column, at) => {
    const field = judged[at];
    if (!field || (field === 'sg' && !isOnlyLedger(column))) return;
    if (field !== 'og' && GRAVITY_FIELDS.includes(field) && isUncorrected(column.title)) return;
    column.fields = new Map([[field, JUDGED_RANK]]);
    column.isJudged = true;
  });
}
