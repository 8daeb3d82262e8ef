import type { ReactElement } from 'react';

import { isDay, isMoment } from '@/domain/time';
import { DateField } from '@/ui/fields/DateField';
import type { DateFieldProps } from '@/ui/fields/DateField/types';

import { useDisplay } from './DisplayProvider';

type Props = Omit<DateFieldProps, 'text' | 'withTime' | 'clock24'>;

export function DayField(props: Props): ReactElement {
  const display = useDisplay();
  return <DateField text={isDay(props.value) ? display.day(props.value) : ''} {...props} />;
}

export function TimeField(props: Props): ReactElement {
  const display = useDisplay();
  // A moment shows on its own clock, so any offset leaves these digits as they are.
  const moment = `${props.value}+00:00`;
  return (
    <DateField
      withTime
      clock24={display.settings.clock24}
      text={isMoment(moment) ? display.when(moment) : ''}
      {...props}
    />
  );
}
