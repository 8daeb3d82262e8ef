import type { Container } from '../batch';
import type { Display } from '../display';
import { sizeUnitOf } from '../packages';
import { isDay, isMoment } from '../time';
import type { Typed } from '../units';
import { UNKNOWN } from '../words';

import { type Fields, isDetail, isObject, isValue, type Kind, type ValueField } from './kind';
import { isUnset } from './same';

export function valueFieldOf({ fields }: Kind, key: string): ValueField {
  const field = Object.hasOwn(fields, key) && fields[key];
  return field && isValue(field) ? field : { label: key };
}

function typedFor({ fields }: Kind, record: Fields, key: string): Typed | undefined {
  const [detail] = Object.entries(fields).find(
    ([name, field]) => isDetail(field) && field.describes[0] === key && name.endsWith('Typed'),
  ) ?? [''];
  return record[detail] as Typed | undefined;
}

/** One field of any record, as the brewer reads it. */
export function valueText(kind: Kind, record: Fields, key: string, display: Display): string {
  const { measure, names, isText } = valueFieldOf(kind, key);
  const value = record[key];
  if (isUnset(value)) return UNKNOWN;
  if (typeof value === 'number') {
    if (!measure) return display.number(value);
    const { gravityUnit, tempUnit, volumeUnit, weightUnit } = display.settings;
    const units = {
      gravity: gravityUnit,
      temperature: tempUnit,
      volume: volumeUnit,
      weight: weightUnit,
      size: sizeUnitOf(record.container as Container | null, display.settings),
    };
    return display.amount(value, units[measure], typedFor(kind, record, key));
  }
  if (isObject(value)) {
    const parts = Object.values(value).filter((part) => part != null && !isObject(part));
    return parts.join(', ') || 'Yes';
  }
  const text = String(value);
  if (names) return names[text] ?? UNKNOWN;
  return !isText && (isMoment(text) || isDay(text)) ? display.when(text) : text;
}

/** "Reading, 2 Mar 2026, 20:40". */
export function recordTitle(kind: Kind, record: Fields, display: Display): string {
  const noun = (kind.noun ?? 'record').replace(/^./, (letter) => letter.toUpperCase());
  const { namedBy } = kind;
  const isNamed = namedBy && !isUnset(record[namedBy]);
  return isNamed ? `${noun}, ${valueText(kind, record, namedBy, display)}` : noun;
}
