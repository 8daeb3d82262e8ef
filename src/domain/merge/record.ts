import { type Field, type Fields, isDetail, isObject, isValue, type Kind } from '../records/kind';
import { isSame, isUnset } from '../records/same';
import { instantOf, isMoment } from '../time';

import { type Both, type Merging, otherSide, type Side } from './types';

function isSameValue(one: unknown, other: unknown): boolean {
  const isTime = (value: unknown): value is string => typeof value === 'string' && isMoment(value);
  return isTime(one) && isTime(other) ? instantOf(one) === instantOf(other) : isSame(one, other);
}

/** The phone's items, and then those that only the file has. */
function unionOf(phone: unknown[], file: unknown[]): unknown[] {
  const spelt = (item: unknown): unknown => (isObject(item) ? JSON.stringify(item) : item);
  const held = new Set(phone.map(spelt));
  return [...phone, ...file.filter((item) => !held.has(spelt(item)))];
}

/** A field that this app does not know is still the brewer's, and is merged like any other. */
function fieldOf({ fields }: Kind, key: string, { phone, file }: Both<Fields>): Field {
  if (key === 'id' || key === 'batchId') return 'own';
  if (Object.hasOwn(fields, key)) return fields[key]!;
  return Array.isArray(phone[key]) && Array.isArray(file[key]) ? 'set' : { label: key };
}

/** Whose account of a value stands: one that has an account, and whose value is the merged one. */
function describerOf(kind: Kind, value: string, sides: Both<Fields>, merged: Fields, winner: Side) {
  const details = Object.entries(kind.fields).flatMap(([key, field]) =>
    isDetail(field) && field.describes[0] === value ? [{ key, ...field }] : [],
  );
  return [sides[winner], sides[otherSide(winner)]].find((record) => {
    const held = details.filter(({ key }) => !isUnset(record[key]));
    const isCurrent = (key: string): boolean => isSame(record[key], merged[key]);
    return held.length > 0 && held.every(({ describes }) => describes.every(isCurrent));
  });
}

/** Two copies of one record. What only one side holds stays, and the winner settles the rest. */
export function mergeRecord(kind: Kind, sides: Both<Fields>, merging: Merging): Fields {
  const { phone, file } = sides;
  if (isSame(phone, file)) return phone;
  const { winner, conflicts } = merging;
  const merged = { ...phone };
  const put = (key: string, value: unknown): void => {
    if (value === undefined) delete merged[key];
    // Plain assignment would take a field named "__proto__" for the prototype.
    else
      Object.defineProperty(merged, key, {
        value,
        enumerable: true,
        writable: true,
        configurable: true,
      });
  };
  const fields = Object.keys({ ...phone, ...file }).map(
    (key) => [key, fieldOf(kind, key, sides)] as const,
  );
  const disputed = new Set<string | undefined>();
  const dispute = (field: string): void => {
    if (!disputed.has(field)) conflicts.push({ kind, field, phone, file });
    disputed.add(field);
  };

  for (const [key, field] of fields) {
    const lacks = (record: Fields): boolean =>
      isUnset(record[key]) || (key === kind.marker && record[key] === 'none');
    if (isDetail(field) || lacks(file)) continue;
    if (lacks(phone)) put(key, file[key]);
    else if (field === 'set') put(key, unionOf(phone[key] as unknown[], file[key] as unknown[]));
    else if (isValue(field) && !isSameValue(phone[key], file[key])) {
      const { derivedFrom: source } = field;
      const isDerived = source && phone[source] && isSame(phone[source], file[source]);
      if (!isDerived) dispute(key);
      put(key, sides[winner][key]);
    }
  }

  const drop = (key: string): void => {
    dispute(key);
    put(key, sides[winner][key]);
  };
  for (const [key, field] of fields) {
    const isOrphan = isValue(field) && field.needs && disputed.has(field.needs);
    if (isOrphan && isUnset(sides[winner][key]) && !isUnset(merged[key])) drop(key);
  }
  const fault = kind.faultIn?.(merged);
  if (fault) {
    // Each side keeps the rule by itself, so it is a value of the loser's that breaks it.
    const mends = (key: string): boolean =>
      !kind.faultIn?.({ ...merged, [key]: sides[winner][key] });
    drop([fault.field, ...Object.keys(merged)].find(mends) ?? fault.field);
  }

  for (const [key, field] of fields) {
    if (!isDetail(field)) continue;
    const detail = describerOf(kind, field.describes[0], sides, merged, winner)?.[key];
    if (!isSame(detail, merged[key])) put(key, detail ?? undefined);
  }
  return merged;
}
