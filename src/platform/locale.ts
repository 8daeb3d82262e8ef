import { getLocales } from 'expo-localization';

import type { Locale } from '@/domain/display';

export function deviceLocale(): Locale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  return { tag: languageTag, decimalMark: decimalSeparator === ',' ? ',' : '.' };
}
