import type { ReactElement, ReactNode } from 'react';

import type { BatchChange } from '@/domain/changes';

import { useDisplay } from '../display/DisplayProvider';

import { BatchLine } from './BatchLine';
import { changeText } from './words';

/** What a restore, or going back to a snapshot, would do to one batch. */
export function ChangeLine({
  change,
  action,
}: {
  change: BatchChange;
  action?: ReactNode;
}): ReactElement {
  const detail = changeText(change, useDisplay());
  return <BatchLine name={change.name} detail={detail} isLoss={change.loses} action={action} />;
}
