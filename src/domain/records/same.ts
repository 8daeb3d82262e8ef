import { isObject } from './kind';

/** Absent, null and empty text all say that nothing was entered. */
export const isUnset = (value: unknown): boolean => value == null || value === '';

const isEmpty = (value: unknown): boolean =>
  isUnset(value) || (Array.isArray(value) && value.length === 0);

/** Equal in meaning, whatever the order of fields and the spelling of an unset one. */
export function isSame(one: unknown, other: unknown): boolean {
  if (one === other) return true;
  if (Array.isArray(one) && Array.isArray(other)) {
    return one.length === other.length && one.every((item, at) => isSame(item, other[at]));
  }
  if (!isObject(one) || !isObject(other)) return isEmpty(one) && isEmpty(other);
  for (const key in one) if (!isSame(one[key], other[key])) return false;
  for (const key in other) if (!Object.hasOwn(one, key) && !isEmpty(other[key])) return false;
  return true;
}
