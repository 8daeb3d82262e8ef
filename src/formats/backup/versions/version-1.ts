// Frozen: what release 1 took for a batch. It uses nothing from the rest of the app, so that no later
// change can move it.
import { type } from 'arktype';

type Fields = Record<string, unknown>;

const UNSET = 'null | undefined';
const DATE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const DAY = new RegExp(`^${DATE}$`);
const MOMENT = new RegExp(
  String.raw`^${DATE}T${TIME}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${TIME})$`,
);

const text = (test: (value: string) => boolean) => type.string.narrow((value) => test(value));
const number = (test: (value: number) => boolean) => type.number.narrow((value) => test(value));
const between = (min: number, max: number) => number((value) => value >= min && value <= max);
const fits = (value: string, limit: number) => value.length <= limit || [...value].length <= limit;
const dated = (pattern: RegExp) =>
  text(
    (value) =>
      pattern.test(value) &&
      new Date(value.slice(0, 10)).getUTCDate() === Number(value.slice(8, 10)),
  );

const id = text((value) => /^[\w-]{1,64}$/.test(value));
const note = text((value) => fits(value, 10_000)).or(UNSET);
const day = dated(DAY);
const moment = dated(MOMENT);
const sg = between(0.99, 1.2).and(number((value) => Math.round(value * 1000) / 1000 === value));
const amount = number((value) => value >= 0 && Number.isFinite(value));
const typed = type({
  text: text((value) => /^-?\d{1,9}(\.\d{1,9})?$/.test(value)),
  unit: "'SG' | 'P' | 'C' | 'F' | 'L' | 'usGal' | 'impGal' | 'g' | 'oz'",
}).or(UNSET);

const RECORDS = {
  steps: type({
    id,
    batchId: 'string',
    kind: "'mash' | 'sparge' | 'boil' | 'chill' | 'pitch' | 'clean'",
    'stampedAt?': moment.or(UNSET),
    'note?': note,
  }),
  readings: type({
    id,
    batchId: 'string',
    takenAt: text((value) => moment.allows(value) || day.allows(value)).or('null'),
    sg,
    'tempC?': between(-5, 105).or(UNSET),
    'note?': note,
    role: "'none' | 'og' | 'fg'",
    'sgTyped?': typed,
    'tempTyped?': typed,
    'hydrometer?': type({ rawSg: sg, calibration: "'20C' | '60F'" }).or(UNSET),
    'refractometer?': type({ brix: amount, wortFactor: between(0.9, 1.2) }).or(UNSET),
  }),
  packaging: type({
    batchId: 'string',
    container: "'bottles' | 'keg' | 'cans' | 'other' | null",
    'count?': number((value) => Number.isSafeInteger(value) && value >= 0).or(UNSET),
    priming: "'sugar' | 'co2' | 'none' | null",
    'primingGrams?': amount.or(UNSET),
    'primingTyped?': typed,
    packagedAt: day.or('null'),
    'readyOn?': day.or(UNSET),
    'notes?': note,
  }),
  tastings: type({
    id,
    batchId: 'string',
    tastedOn: day,
    'rating?': '1 | 2 | 3 | 4 | 5 | null | undefined',
    'note?': note,
  }),
};

const schema = type({
  id,
  name: text((value) => value.trim() !== '' && fits(value, 80)),
  'style?': note,
  method: "'extract' | 'partial' | 'allgrain' | null",
  'volumeL?': amount.or(UNSET),
  'volumeTyped?': typed,
  'targetOg?': sg.or(UNSET),
  'targetOgTyped?': typed,
  'notes?': note,
  stage: "'planned' | 'brewing' | 'fermenting' | 'packaged' | 'archived'",
  'brewedOn?': day.or(UNSET),
  createdAt: moment,
  updatedAt: moment,
  'deletedAt?': moment.or(UNSET),
  steps: RECORDS.steps.array(),
  readings: RECORDS.readings.array(),
  'packaging?': RECORDS.packaging.or(UNSET),
  'tastings?': RECORDS.tastings.array().or(UNSET),
});

const areDistinct = (values: unknown[]): boolean => new Set(values).size === values.length;

export function isVersion1(batch: unknown): boolean {
  if (!schema.allows(batch)) return false;
  const { steps, readings, packaging } = batch;
  const lists = [steps, readings, batch.tastings ?? []];
  const { packagedAt, readyOn } = packaging ?? {};
  return (
    lists.every((list) => areDistinct(list.map((record) => record.id))) &&
    [...lists.flat(), ...(packaging ? [packaging] : [])].every(
      ({ batchId }) => batchId === batch.id,
    ) &&
    areDistinct(steps.map(({ kind }) => kind)) &&
    areDistinct(readings.map(({ role }) => role).filter((role) => role !== 'none')) &&
    !(packagedAt && readyOn && readyOn < packagedAt)
  );
}

function renamed(record: Fields, { props }: { props: readonly { key: PropertyKey }[] }): Fields {
  const isKnown = (key: string): boolean => props.some((prop) => prop.key === key);
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [isKnown(key) ? key : `v1_${key}`, value]),
  );
}

/** Version 1 kept fields that it did not know. This moves them out of the way of later ones. */
export function withStrangersAside(old: Fields): Fields {
  const batch = renamed(old, schema);
  for (const [place, records] of Object.entries(RECORDS)) {
    const held = batch[place] as Fields[] | Fields | null | undefined;
    if (Array.isArray(held)) batch[place] = held.map((record) => renamed(record, records));
    else if (held) batch[place] = renamed(held, records);
  }
  return batch;
}
