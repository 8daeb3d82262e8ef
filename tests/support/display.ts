import { displayFor } from '@/domain/display';
import { DEFAULT_SETTINGS } from '@/domain/settings';

export const BRITISH = { tag: 'en-GB', decimalMark: '.' };
export const GERMAN = { tag: 'de-DE', decimalMark: ',' };

export const aDisplay = (settings = {}, locale = BRITISH) =>
  displayFor({ ...DEFAULT_SETTINGS, ...settings }, locale);
