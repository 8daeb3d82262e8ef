import { readBackupFile } from '@/formats/backup/read';
import { backupPieces } from '@/formats/backup/write';
import { fileHolding } from '@/formats/incoming-file';

export const textIn = (pieces) => pieces.map((piece) => new TextDecoder().decode(piece)).join('');

export const backupText = (contents) => textIn(backupPieces(contents));

export const exportedText = async (log) => textIn((await log.exportBackup()).pieces);

export function readBackup(text, progress, upgrades) {
  return readBackupFile(fileHolding(new TextEncoder().encode(text)), progress, upgrades);
}
