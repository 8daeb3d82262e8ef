import { receiveFile } from '@/platform/files/opened';

import { routeWithFile } from './opened-file';

// Whatever else it is, Import says so, and leads on to Restore for a backup that starts otherwise.
const BACKUP_START = /^\s*\{\s*"(schemaVersion|exportedAt|settings|batches)"/;

/** Takes in a file from "Open with", and gives the screen that previews it. Never rejects. */
export async function routeFor(address: string): Promise<string> {
  const received = await receiveFile(address).catch(() => null);
  if (!received) return '/';
  const isBackup = BACKUP_START.test(new TextDecoder().decode(received.start));
  return routeWithFile(isBackup ? '/restore' : '/import', received.file);
}
