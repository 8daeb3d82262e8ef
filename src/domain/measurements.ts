import type { Step, StepKind } from './batch';
import type { Display } from './display';
import { listed } from './words';

export type Measured = 'tempC' | 'ph' | 'sg' | 'volumeL';

/** What each step can measure, and what it is called there. */
export const MEASURED: Record<StepKind, Partial<Record<Measured, string>>> = {
  mash: { tempC: 'Mash temperature', ph: 'Mash pH' },
  sparge: {},
  boil: { sg: 'Pre-boil gravity', tempC: 'Sample temperature', volumeL: 'Pre-boil volume' },
  chill: { volumeL: 'Volume into the fermenter' },
  pitch: { tempC: 'Pitch temperature' },
  clean: {},
};

export interface Measurement {
  field: Measured;
  /** "Mash temperature". */
  label: string;
  /** "66.5 °C". */
  value: string;
}

function valueOf(step: Step, field: Measured, display: Display): string | null {
  const { ph, sg } = step;
  switch (field) {
    case 'tempC':
      return display.temperature(step);
    case 'ph':
      return ph == null ? null : display.number(ph);
    case 'sg':
      return sg == null ? null : display.gravity({ ...step, sg });
    case 'volumeL':
      return display.volume(step);
  }
}

/** What was measured in a step, in the brewer's units. */
export function measurementsOf(step: Step | undefined, display: Display): Measurement[] {
  if (!step) return [];
  return (Object.entries(MEASURED[step.kind]) as [Measured, string][]).flatMap(([field, label]) => {
    const value = valueOf(step, field, display);
    return value === null ? [] : { field, label, value };
  });
}

/** For a step's row: "66.5 °C · pH 5.4", "Pre-boil 1.030 at 65 °C · 27 L", "21 L into the fermenter". */
export function measurementsText(step: Step | undefined, display: Display): string | null {
  const measurements = measurementsOf(step, display);
  if (!step || measurements.length === 0) return null;
  const { tempC, ph, sg, volumeL }: Partial<Record<Measured, string>> = Object.fromEntries(
    measurements.map(({ field, value }) => [field, value]),
  );

  if (step.kind === 'chill') return `${volumeL} into the fermenter`;
  if (step.kind !== 'boil') return listed(' · ', tempC, ph && `pH ${ph}`);
  // A gravity that was corrected for its temperature no longer holds at that temperature.
  const sample = step.hydrometer ? sg : listed(' at ', sg, tempC);
  return `Pre-boil ${listed(' · ', sample, volumeL)}`;
}
