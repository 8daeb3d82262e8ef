import { useRef } from 'react';
import { Alert } from 'react-native';

import { agendaOf } from '@/domain/agenda';
import type { Batch } from '@/domain/batch';
import { alarmsOf, brewDayOf } from '@/domain/countdown';
import { dayOf, instantOf, type Moment } from '@/domain/time';
import { env } from '@/platform/env';

import { useChanges } from '../log/use-changes';

import { useAccess, useImproveAccess } from './use-access';

/** A bare stamp or a ready date is not the brewer asking to be told. */
function hasAlarmSet(batch: Batch, now: Moment): boolean {
  return (
    alarmsOf(brewDayOf(batch)).some(({ at, ids }) => ids.length > 0 && at > instantOf(now)) ||
    agendaOf(batch).some(
      ({ kind, on }) => (kind === 'reminder' || kind === 'ingredient') && on >= dayOf(now),
    )
  );
}

/** Says why, and then asks for permission, when a change first sets an alarm. */
export function useAsking(): void {
  const access = useAccess();
  const improve = useImproveAccess();
  const hasAsked = useRef(false);

  useChanges((change) => {
    if (access !== 'unasked' || hasAsked.current || change.of !== 'batch') return;
    if (!change.batch || !hasAlarmSet(change.batch, env.now())) return;
    hasAsked.current = true;
    // The system's alert, since a sheet may be open or closing.
    Alert.alert(
      'Be told when it is time',
      'Alarms and reminders need notifications to reach you while Batch Log is closed. They are set on this phone, and nothing leaves it.',
      [{ text: 'Continue', onPress: () => void improve(access) }],
    );
  });
}
