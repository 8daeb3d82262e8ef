import { UNDO_MS } from '@/domain/edits/edit';
import type { Log } from '@/store/types';
import { dismissToast, showUndo } from '@/ui/toast';

const TOPIC = 'whole log';

/** Offers an Undo that puts the whole log back. The next change ends it, or would be lost. */
export function showWholeLogUndo(log: Log, message: string, undo: () => Promise<unknown>): void {
  showUndo(message, undo, TOPIC);
  const stopListening = log.onChange(({ of }) => {
    if (of === 'backups') return;
    dismissToast(TOPIC);
    stopListening();
  });
  setTimeout(stopListening, UNDO_MS);
}
