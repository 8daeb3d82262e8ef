import type { Display } from '../display';
import { BATCH_KIND } from '../records';
import { type Fields, isValue } from '../records/kind';
import { recordTitle, valueFieldOf, valueText } from '../records/wording';

import type { Both, Conflict } from './types';

/** What a conflict is about, and each side's value. */
export function describeConflict(
  { kind, field, marker, phone, file }: Conflict,
  display: Display,
): Both<string> & { subject: string } {
  const { label, names } = valueFieldOf(kind, field);
  if (marker) {
    const [measured] =
      Object.entries(kind.fields).find(([, one]) => isValue(one) && one.measure) ?? [];
    const holder = (record: Fields): string =>
      [measured, kind.namedBy]
        .flatMap((key) => (key ? valueText(kind, record, key, display) : []))
        .join(', ');
    return {
      subject: `${names?.[marker] ?? marker} marker`,
      phone: holder(phone),
      file: holder(file),
    };
  }
  return {
    subject: kind === BATCH_KIND ? label : `${recordTitle(kind, phone, display)}: ${label}`,
    phone: valueText(kind, phone, field, display),
    file: valueText(kind, file, field, display),
  };
}
