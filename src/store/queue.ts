import { messageOf } from '@/domain/refusal';

import type { Change, Listener } from './changes';
import { isDamage, notSaved, Trouble } from './trouble';

/** Orders all work on the log, so that no two transactions ever mix, and announces each change. */
export class Queue {
  private last: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<Listener>();

  constructor(private readonly onTrouble?: (trouble: Trouble) => void) {}

  read<T>(work: () => Promise<T>): Promise<T> {
    const result = this.last.then(work);
    this.last = result.catch((error: unknown) => {
      if (isDamage(error)) this.onTrouble?.(new Trouble('damaged', messageOf(error)));
    });
    return result;
  }

  async write<T>(work: () => Promise<T>, changeOf: (result: T) => Change | Change[]): Promise<T> {
    const result = await this.read(work).catch((error: unknown) => {
      throw notSaved(error);
    });
    // A listener that throws must not make a committed write look as if it had failed.
    for (const change of [changeOf(result)].flat()) {
      [...this.listeners].forEach(async (listener) => listener(change));
    }
    return result;
  }

  listen(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
