import type { ReactElement } from 'react';

import type { BrewDay } from '@/domain/countdown';

import { AlarmNotice } from '../alarms/AlarmNotice';

import { useNow } from './use-now';

/** Says what may keep the step's alarms from ringing, for as long as one is still to come. */
export function CountdownNotice({ underWay }: { underWay: BrewDay }): ReactElement | null {
  const { now } = useNow(underWay);
  return underWay.endsAt !== null && now < underWay.endsAt ? <AlarmNotice /> : null;
}
