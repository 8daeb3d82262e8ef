import { type ReactElement, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { changeOf, tallyText } from '@/domain/changes';
import { UNDO_MS } from '@/domain/edits';
import { confirmsName } from '@/domain/text';
import { TextField } from '@/ui/fields/TextField';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { showUndo } from '@/ui/toast';

import { useWrites } from '../log/queries';

export function DeleteSheet({ batch }: { batch: Batch }): ReactElement {
  const { remove, undelete } = useWrites();
  const [typed, setTyped] = useState('');
  const records = tallyText(changeOf(batch, null)!.removed);

  const confirm = async (): Promise<void> => {
    await remove(batch.id);
    showUndo(`Deleted “${batch.name}”`, () => undelete(batch.id), batch.id);
  };

  return (
    <ConfirmSheet
      title="Delete batch"
      text={`This deletes “${batch.name}”${records && ` and its ${records}`}. You have ${UNDO_MS / 1000} seconds to undo it.`}
      confirmLabel="Delete"
      danger
      disabled={!confirmsName(typed, batch.name)}
      onConfirm={confirm}
    >
      <TextField
        label="Batch name"
        hint="Type the name to confirm."
        autoFocus
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
    </ConfirmSheet>
  );
}
