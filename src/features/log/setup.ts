import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { UPGRADES } from '@/formats/backup/versions';
import { env } from '@/platform/env';
import { disk } from '@/platform/sqlite';
import type { Setup } from '@/store/setup';

function deviceSettings(): Settings {
  const [{ temperatureUnit, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    ...DEFAULT_SETTINGS,
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    clock24: uses24hourClock ?? regionCode !== 'US',
    ...(regionCode === 'US' && { volumeUnit: 'usGal', weightUnit: 'oz' }),
  };
}

export function deviceSetup(): Setup {
  return { disk, env, firstSettings: deviceSettings(), upgrades: UPGRADES };
}
