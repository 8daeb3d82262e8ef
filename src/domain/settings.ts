import type { settingsSchema } from './schema';

export const INSTRUMENTS = ['hydrometer', 'refractometer'] as const;
export const WORT_FACTOR_RANGE = { min: 0.9, max: 1.2 };

export type Instrument = (typeof INSTRUMENTS)[number];
export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = {
  tempUnit: 'C',
  clock24: true,
  gravityUnit: 'SG',
  volumeUnit: 'L',
  weightUnit: 'g',
  instrument: 'hydrometer',
  calibration: '20C',
  wortFactor: 1.04,
};
