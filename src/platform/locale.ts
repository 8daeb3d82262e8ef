import { getLocales } from 'expo-localization';

import type { Locale } from '@/domain/display';

/** The device's locale as iOS spells it, with the clock that the brewer chose in the app. */
export function appleLocale(clock24: boolean): string {
  const [{ languageTag }] = getLocales();
  return `${languageTag.replace(/-/g, '_')}@hours=${clock24 ? 'h23' : 'h12'}`;
}

export function deviceLocale(): Locale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  return { tag: languageTag, decimalMark: decimalSeparator === ',' ? ',' : '.' };
}
