import Bell from '@lucide/icons/icons/bell';
import BellOff from '@lucide/icons/icons/bell-off';
import type { ReactElement } from 'react';

import type { Access } from '@/platform/notifications/types';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';

import { useAccess, useImproveAccess } from './use-access';

interface Limit {
  alarm: string;
  reminder: string | null;
  fix?: { label: string; name: string };
}

const SETTINGS = { label: 'Settings', name: 'Open notification settings' };
const IN_A_BROWSER = 'In a browser, reminders show on the board only.';

const LIMITS: Record<Access, Limit | null> = {
  full: null,
  unasked: {
    alarm: 'To ring, the alarm needs notifications.',
    reminder: 'Reminders show on the board. To reach you, they need notifications.',
    fix: { label: 'Allow', name: 'Allow notifications' },
  },
  refused: {
    alarm: 'Notifications are off, so the alarm will not ring.',
    reminder: 'Notifications are off, so reminders show on the board only.',
    fix: SETTINGS,
  },
  muted: { alarm: 'Its sound is off, so the alarm will not ring.', reminder: null, fix: SETTINGS },
  inexact: {
    alarm: 'The alarm may not ring on time.',
    reminder: null,
    fix: { label: 'Fix', name: 'Fix: allow exact alarms' },
  },
  pageOnly: { alarm: 'The alarm rings only while this page is open.', reminder: IN_A_BROWSER },
  untouchedPage: {
    alarm: 'The alarm rings only while this page is open, and after a tap.',
    reminder: IN_A_BROWSER,
    fix: { label: 'Sound on', name: 'Sound on' },
  },
};

/** Says what stands in the way of an alarm or a reminder, and offers to lift it. */
export function AlarmNotice({
  about = 'alarm',
}: {
  about?: 'alarm' | 'reminder';
}): ReactElement | null {
  const access = useAccess();
  const improve = useImproveAccess();
  const limit = access && LIMITS[access];
  if (!limit?.[about]) return null;
  const fix = limit[about] !== IN_A_BROWSER && limit.fix;
  return (
    <Row>
      <Icon glyph={fix ? BellOff : Bell} size={16} color={fix ? 'accentInk' : 'muted'} />
      <Column grow>
        <Text variant="small" color={fix ? 'ink' : 'muted'}>
          {limit[about]}
        </Text>
      </Column>
      {fix && <Pill {...fix} tone="wash" onPress={() => void improve(access!)} />}
    </Row>
  );
}
