import type { ComponentProps, ReactElement } from 'react';

import type { Instrument, Reading } from '@/domain/batch';
import { symbolOf } from '@/domain/units';
import { NumberField } from '@/ui/fields/TextField';
import type { Form } from '@/ui/form';
import { Pair } from '@/ui/layout';

import { useDisplay } from '../display/DisplayProvider';
import { TimeField } from '../display/date-fields';

import { type JottedValues, timeText, type VolumeValues } from './field-rules';

type Fields<Values> = Pick<Form<Values, unknown>, 'field'>;

/** A gravity in the scale of the instrument that read it. */
export function GravityField({
  instrument,
  label,
  ...props
}: Omit<ComponentProps<typeof NumberField>, 'label'> & {
  instrument: Instrument;
  /** The name of the scale, if there is none. */
  label?: string;
}): ReactElement {
  const { gravityUnit } = useDisplay().settings;
  if (instrument === 'refractometer') {
    return <NumberField label={label ?? 'Brix'} unit="°Bx" {...props} />;
  }
  if (gravityUnit === 'P') {
    return <NumberField label={label ?? 'Plato'} unit={symbolOf('P')} signed {...props} />;
  }
  return <NumberField label={label ?? 'SG'} unit={label && symbolOf('SG')} {...props} />;
}

export function TemperatureField({
  field,
  hint,
}: Fields<JottedValues> & { hint?: string | null }): ReactElement {
  const unit = symbolOf(useDisplay().settings.tempUnit);
  return <NumberField label="Temperature" unit={unit} signed {...field('temperature', hint)} />;
}

export function TakenAtField({
  field,
  startsAt,
  hint,
}: Fields<JottedValues> & { startsAt: Reading['takenAt']; hint?: string | null }): ReactElement {
  const display = useDisplay();
  const time = field('time', hint);
  const value = time.value ?? timeText(startsAt);
  return (
    <TimeField
      label="Time"
      original={startsAt}
      {...time}
      value={value}
      hint={value === '' ? display.when(startsAt) : time.hint}
    />
  );
}

export function VolumeFields({ field }: Fields<VolumeValues>): ReactElement {
  const look = { unit: symbolOf(useDisplay().settings.volumeUnit), placeholder: 'Optional' };
  return (
    <Pair>
      <NumberField label="Volume before" {...look} {...field('volumeBefore')} />
      <NumberField label="Volume after" {...look} {...field('volumeAfter')} />
    </Pair>
  );
}
