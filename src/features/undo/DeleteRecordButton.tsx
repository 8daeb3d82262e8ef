import type { ReactElement } from 'react';

import type { Edit } from '@/domain/edits';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showUndo } from '@/ui/toast';
import { useAction } from '@/ui/use-action';

import { useWrites } from '../log/queries';

interface Props {
  /** "reading" gives "Delete reading". */
  noun: string;
  /** Tells this record's toast from another's: "1.012, 5 Jan, 14:00". */
  which?: string;
  record: { id: string; batchId: string };
  remove: Edit;
  putBack: Edit;
}

/** In a record's sheet: deletes it at once, closes the sheet and offers Undo. */
export function DeleteRecordButton({ noun, which, record, remove, putBack }: Props): ReactElement {
  const { close } = useSheets();
  const { edit } = useWrites();
  const { run, isBusy, failure } = useAction(async () => {
    await edit(record.batchId, remove);
    close();
    const message = which ? `Deleted the ${noun}: ${which}` : `Deleted the ${noun}`;
    showUndo(message, () => edit(record.batchId, putBack), record.id);
  });
  return (
    <>
      {failure && <Notice tone="error" text={`Not deleted. ${failure}`} />}
      <Button label={`Delete ${noun}`} kind="danger" busy={isBusy} onPress={run} />
    </>
  );
}
