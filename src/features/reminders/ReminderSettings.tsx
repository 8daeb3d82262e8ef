import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';
import { Section } from '@/ui/layout';

import { AlarmNotice } from '../alarms/AlarmNotice';

import { HourField } from './HourField';

export function ReminderSettings(): ReactElement {
  return (
    <Section title="Alarms and reminders">
      <HourField />
      <Text variant="small" color="muted">
        Fermenter additions, ready dates and a batch left for three weeks remind you by themselves.
      </Text>
      <AlarmNotice />
    </Section>
  );
}
