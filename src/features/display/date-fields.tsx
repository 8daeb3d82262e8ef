import type { ReactElement } from 'react';

import { type Day, foreignOffsetOf, isDay, isMoment, type Moment } from '@/domain/time';
import { DateField } from '@/ui/fields/DateField';
import type { DateFieldProps } from '@/ui/fields/DateField/types';

import { useDisplay, useToday } from './DisplayProvider';

type Props = Omit<DateFieldProps, 'text' | 'withTime' | 'clock24'>;

/** With `isPast`, a date after today is pointed out. It can still be saved. */
export function DayField({ isPast, ...props }: Props & { isPast?: boolean }): ReactElement {
  const display = useDisplay();
  const isAhead = props.value > useToday() && isPast;
  return (
    <DateField
      {...props}
      text={isDay(props.value) ? display.day(props.value) : ''}
      hint={isAhead ? 'That is after today.' : props.hint}
    />
  );
}

export function TimeField({
  original,
  ...props
}: Props & { original?: Moment | Day | null }): ReactElement {
  const display = useDisplay();
  const offset = foreignOffsetOf(original);
  // A moment shows on its own clock, so any offset leaves these digits as they are.
  const moment = `${props.value}+00:00`;
  return (
    <DateField
      {...props}
      label={offset ? `${props.label} (UTC${offset})` : props.label}
      withTime
      clock24={display.settings.clock24}
      text={isMoment(moment) ? display.when(moment) : ''}
    />
  );
}
