import type { Type } from 'arktype';

import { PALETTES } from '@/domain/colours';
import { sizeUnitOf } from '@/domain/packages';
import {
  type Fields,
  isValue,
  type Kind,
  type Measure,
  type ValueField,
} from '@/domain/records/kind';
import type { Settings } from '@/domain/settings';
import {
  GRAVITY_UNITS,
  symbolOf,
  TEMP_UNITS,
  type Unit,
  VOLUME_UNITS,
  WEIGHT_UNITS,
} from '@/domain/units';

/** A field of a record, as a column holds it. */
export interface CellField extends Omit<Wording, 'isText'> {
  key: string;
  /** The field of the record that holds this one, if it is not the record's own. */
  within?: string;
  form: 'text' | 'number' | 'day' | 'moment' | 'flag' | 'group' | 'list';
  schema: Type;
  isRequired: boolean;
  /** The field that says how the value was typed. */
  typedKey?: string;
}

type Wording = Pick<ValueField, 'label' | 'names' | 'isText' | 'measure'>;

const COLOURS = Object.values(PALETTES).flat();

/** What the declaration has no words for, and the few fields that read better another way. */
const WORDING: Record<string, Wording> = {
  colour: {
    label: 'Colour',
    names: Object.fromEntries(COLOURS.map(({ name, hex }) => [hex, `${name} ${hex}`])),
  },
  rebrewOf: { label: 'Brewed again from' },
  splitFrom: { label: 'Split from' },
  splitInto: { label: 'Split into' },
  packageId: { label: 'Package ID' },
  isLast: { label: 'Finished' },
  about: { label: 'About' },
  'addition.beforeL': { label: 'Volume before', measure: 'volume' },
  'addition.afterL': { label: 'Volume after', measure: 'volume' },
  'primingInputs.volumeL': { label: 'Volume primed', measure: 'volume' },
  'primingInputs.tempC': { label: 'Warmest before priming', measure: 'temperature' },
  'primingInputs.targetVolumes': { label: 'Volumes of CO₂' },
};

const QUANTITIES: Record<Measure, [units: readonly Unit[], chosen: (of: Settings) => Unit]> = {
  gravity: [GRAVITY_UNITS, ({ gravityUnit }) => gravityUnit],
  temperature: [TEMP_UNITS, ({ tempUnit }) => tempUnit],
  volume: [VOLUME_UNITS, ({ volumeUnit }) => volumeUnit],
  weight: [WEIGHT_UNITS, ({ weightUnit }) => weightUnit],
  size: [['mL', 'flOz'], (settings) => sizeUnitOf('bottles', settings)],
};

export const unitOf = ({ measure }: CellField, settings: Settings): Unit | undefined =>
  measure && QUANTITIES[measure][1](settings);

/** Each unit that the field's column can be in. */
export const unitsOf = ({ measure }: CellField): readonly (Unit | undefined)[] =>
  measure ? QUANTITIES[measure][0] : [undefined];

export const titleOf = ({ label }: CellField, unit?: Unit): string =>
  unit ? `${label} (${symbolOf(unit)})` : label;

// Trying a value has arktype compile the schema, which is slow, so only plain strings are tried.
function formOf(schema: Type, { isText }: Wording): CellField['form'] {
  const { expression } = schema;
  if (expression.startsWith('{')) return 'group';
  if (expression.includes('[]')) return 'list';
  if (expression.startsWith('number')) return 'number';
  if (expression.endsWith('true')) return 'flag';
  if (isText || !expression.startsWith('string') || schema.allows('word')) return 'text';
  if (schema.allows('2026-03-02T20:40:00Z')) return 'moment';
  return schema.allows('2026-03-02') ? 'day' : 'text';
}

function fieldsIn(
  record: Type,
  wordingOf: (key: string) => Wording | undefined,
  within?: string,
): Map<string, CellField> {
  const { props } = record as Type<Fields>;
  const fields = props.flatMap(({ key, kind, value: schema }): [string, CellField][] => {
    const wording = wordingOf(key);
    if (!wording) return [];
    const typedKey = `${key.replace(/(L|C|Grams)$/, '')}Typed`;
    const field: CellField = {
      ...wording,
      key,
      within,
      schema,
      form: formOf(schema, wording),
      isRequired: kind === 'required',
      typedKey: props.some((prop) => prop.key === typedKey) ? typedKey : undefined,
    };
    return [[key, field]];
  });
  return new Map(fields);
}

/** The fields of a kind that have columns, in the order of its declaration. */
export function cellFieldsOf({ schema, fields }: Kind, without: readonly string[]): CellField[] {
  const own = fieldsIn(schema as Type, (key) => {
    const field = fields[key];
    return WORDING[key] ?? (field && isValue(field) ? field : undefined);
  });
  return Object.keys(fields)
    .filter((key) => !without.includes(key))
    .flatMap((key) => {
      const inner = Object.keys(WORDING).filter((path) => path.startsWith(`${key}.`));
      const group = inner[0] && (schema.get(key) as Type).extract('object');
      const parts = group && fieldsIn(group, (part) => WORDING[`${key}.${part}`], key);
      const ordered = parts ? inner.map((path) => parts.get(path.slice(key.length + 1))!) : [];
      return own.has(key) ? [own.get(key)!, ...ordered] : ordered;
    });
}
