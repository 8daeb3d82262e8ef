import { File, FileMode } from 'expo-file-system';

import type { IncomingFile } from '@/formats/incoming-file';

import { withHandle } from './cache';
import { incoming, isHandedOver, takeIn } from './inbox';

const START_BYTES = 256;

// Android's address often ends in the file's name, but may end in a number.
function nameOf(source: File): string {
  const [name] = /[^/:]+\.\w{1,5}$/.exec(source.name) ?? ['Opened file'];
  return name;
}

/**
 * Takes in the file that another app opened this one with, at once, since Android's loan of it is
 * short. `start` is empty if it cannot be read. Null for an address that is not such a file.
 */
export async function receiveFile(
  address: string,
): Promise<{ file: IncomingFile; start: Uint8Array } | null> {
  if (!isHandedOver(address)) return null;
  const source = new File(address);
  const [name, size] = [nameOf(source), source.size ?? 0];
  const arriving = takeIn(source);
  const start = await arriving
    .then((copy) => withHandle(copy, FileMode.ReadOnly, (handle) => handle.readBytes(START_BYTES)))
    .catch(() => new Uint8Array());
  return { file: incoming(name, size, arriving), start };
}
