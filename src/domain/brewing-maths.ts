export const CALIBRATIONS = ['20C', '60F'] as const;
export type Calibration = (typeof CALIBRATIONS)[number];

export type Sugar = 'table' | 'corn';

export const WORT_FACTOR_RANGE = { min: 0.9, max: 1.2 };
/** Where the hydrometer correction holds. */
export const SAMPLE_RANGE_C = { min: 0, max: 60 };
/** Above this, the curve for the CO₂ left in beer turns wrong. */
export const WARMEST_PRIMING_C = 35;
/** Above this many volumes of CO₂, ordinary bottles may burst. */
export const BOTTLE_SAFE_VOLUMES = 3;

const CALIBRATION_F: Record<Calibration, number> = { '20C': 68, '60F': 60 };
const GRAMS_PER_LITRE_VOLUME: Record<Sugar, number> = { table: 3.82, corn: 4.42 };

const fahrenheit = (celsius: number): number => celsius * 1.8 + 32;

/** The ASBC polynomial. */
export function platoOf(sg: number): number {
  return -616.868 + 1111.14 * sg - 630.272 * sg ** 2 + 135.997 * sg ** 3;
}

/** Inverts `platoOf` by Newton's method, so that the two can never disagree. */
export function sgOfPlato(plato: number): number {
  let sg = 1 + plato / 250;
  for (let round = 0; round < 4; round++) {
    sg -= (platoOf(sg) - plato) / (1111.14 - 1260.544 * sg + 407.991 * sg ** 2);
  }
  return sg;
}

function waterDensityTerm(tempF: number): number {
  return (
    1.00130346 -
    0.000134722124 * tempF +
    0.00000204052596 * tempF ** 2 -
    0.00000000232820948 * tempF ** 3
  );
}

export function correctedForTemperature(
  sg: number,
  sampleC: number,
  calibration: Calibration,
): number {
  return (
    (sg * waterDensityTerm(fahrenheit(sampleC))) / waterDensityTerm(CALIBRATION_F[calibration])
  );
}

/** Novotný's quadratic for one original °P, as SG = a f² + b f + c. */
function novotny(first: number): { a: number; b: number; c: number } {
  return {
    a: 2.916e-5,
    b: 6.219e-3 - 3.239e-5 * first,
    c: 1 + 1.335e-5 * first ** 2 - 2.421e-3 * first,
  };
}

/** Given the OG, corrects for alcohol. Without it, reads plain wort. */
export function sgOfBrix(brix: number, wortFactor: number, og?: number): number {
  const now = brix / wortFactor;
  if (og === undefined) return sgOfPlato(now);
  const { a, b, c } = novotny(platoOf(og));
  return a * now ** 2 + b * now + c;
}

/** What a refractometer with a wort factor of 1 would show for a fermenting drink. */
export function brixOfSg(sg: number, og: number): number {
  const { a, b, c } = novotny(platoOf(og));
  return (Math.sqrt(b ** 2 - 4 * a * (c - sg)) - b) / (2 * a);
}

export function primingGrams(beer: {
  litres: number;
  warmestC: number;
  targetVolumes: number;
  sugar: Sugar;
}): number {
  const tempF = fahrenheit(beer.warmestC);
  const volumesLeft = 3.0378 - 0.050062 * tempF + 0.00026555 * tempF ** 2;
  const volumesNeeded = Math.max(0, beer.targetVolumes - volumesLeft);
  return GRAMS_PER_LITRE_VOLUME[beer.sugar] * beer.litres * volumesNeeded;
}
