import type { ReactElement } from 'react';

import { Fold } from '@/ui/Fold';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/layout';
import { showError } from '@/ui/toast';

import { useChangeSettings, useDisplay } from '../display/DisplayProvider';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** The one hour at which every reminder comes. A choice is saved at once. */
export function HourField(): ReactElement {
  const { settings, time } = useDisplay();
  const changeSettings = useChangeSettings();
  // A moment shows on its own clock, so any date and offset will do.
  const hourText = (hour: number): string =>
    time(`2000-01-01T${String(hour).padStart(2, '0')}:00+00:00`);
  return (
    <Fold label={`Reminders come at ${hourText(settings.reminderHour)}`}>
      <Row wrap role="radiogroup" aria-label="Hour of all reminders" style={{ rowGap: 0 }}>
        {HOURS.map((hour) => (
          <Pill
            key={hour}
            label={hourText(hour)}
            selected={hour === settings.reminderHour}
            onPress={() => void changeSettings({ reminderHour: hour }).catch(showError)}
          />
        ))}
      </Row>
    </Fold>
  );
}
