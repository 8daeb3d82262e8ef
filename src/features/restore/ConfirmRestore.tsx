import type { ReactElement } from 'react';

import type { RestoreMode, RestorePreview } from '@/store/types';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';

import { Losses } from '../changes/Losses';
import { outcomeText } from '../changes/words';

import { Obstacles } from './Obstacles';
import { losesAnything, outcomeOf } from './ways';

interface Props {
  preview: RestorePreview;
  mode: RestoreMode;
  onConfirm(): void;
}

export function ConfirmRestore({ preview, mode, onConfirm }: Props): ReactElement {
  const { changes, obstacles } = outcomeOf(preview, mode);
  return (
    <ConfirmSheet
      title={mode === 'replace' ? 'Replace your whole log?' : 'Merge this backup?'}
      text={`${outcomeText(changes)} A snapshot is taken first, so you can undo this.`}
      confirmLabel="Confirm"
      danger={mode === 'replace' || losesAnything(changes)}
      onConfirm={onConfirm}
    >
      <Losses changes={changes} />
      <Obstacles obstacles={obstacles} />
    </ConfirmSheet>
  );
}
