import type { Log } from '@/store/types';
import { dismissToast, showUndo } from '@/ui/toast';

const TOPIC = 'whole log';

/** Offers an Undo that puts the whole log back. The next change ends it, or would be lost. */
export function showWholeLogUndo(message: string, undo: () => Promise<unknown>): void {
  showUndo(message, undo, TOPIC);
}

function ending<Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) {
  return async (...args: Args): Promise<Result> => {
    const result = await write(...args);
    dismissToast(TOPIC);
    return result;
  };
}

/** The log, in which every change that a snapshot would take back ends that Undo. */
export function endingWholeLogUndo(log: Log): Log {
  return {
    ...log,
    add: ending(log.add),
    update: ending(log.update),
    delete: ending(log.delete),
    undelete: ending(log.undelete),
    changeSettings: ending(log.changeSettings),
    import: ending(log.import),
    restore: ending(log.restore),
    goBack: ending(log.goBack),
  };
}
