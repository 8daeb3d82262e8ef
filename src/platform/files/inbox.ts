import { File, FileMode } from 'expo-file-system';

import { messageOf, Refusal } from '@/domain/refusal';
import { type IncomingFile, PIECE_BYTES } from '@/formats/incoming-file';
import { checkFileSize } from '@/formats/limits';

import { emptied, withHandle } from './cache';

// iOS hands over a copy that is ours to delete. Android lends the file itself.
const isOurCopy = (address: string): boolean => /^file:.*Inbox\/[^/]+$/.test(address);

export const isHandedOver = (address: string): boolean =>
  address.startsWith('content://') || isOurCopy(address);

let arrivals = 0;

/** Brings a file into the cache, unless it is too large. Only there can Android read it in pieces. */
export async function takeIn(source: File): Promise<File> {
  const isOurs = isOurCopy(source.uri);
  try {
    checkFileSize(source.size);
  } catch (error) {
    if (isOurs) source.delete();
    throw error;
  }
  const copy = new File(emptied('inbox'), String(++arrivals));
  try {
    await (isOurs ? source.move(copy) : source.copy(copy));
  } catch (error) {
    emptied('inbox');
    throw new Refusal(
      `This file could not be opened. It may have moved, or the storage may be full. (${messageOf(error)})`,
    );
  }
  return copy;
}

/** Reading it deletes the copy. One that is never read goes when the next file arrives. */
export function incoming(name: string, size: number, arriving: Promise<File>): IncomingFile {
  // The reader hears of a failure, however late it asks.
  arriving.catch(() => {});
  return {
    name,
    size,
    async read(take) {
      const copy = await arriving;
      try {
        // A provider may not have known the size.
        const total = copy.size;
        checkFileSize(total);
        await withHandle(copy, FileMode.ReadOnly, async (handle) => {
          for (let start = 0; start < total; start += PIECE_BYTES) {
            await take(handle.readBytes(PIECE_BYTES), Math.min(1, (start + PIECE_BYTES) / total));
          }
        });
      } finally {
        if (copy.exists) copy.delete();
      }
    },
  };
}
