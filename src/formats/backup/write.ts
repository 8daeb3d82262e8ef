import type { Batch } from '@/domain/batch';
import type { Moment } from '@/domain/time';

import { SCHEMA_VERSION } from './versions';

interface Heading {
  schemaVersion: number;
  exportedAt: Moment;
  settings?: object;
}

const PIECE_LENGTH = 250_000;

/** Joins batches that are already JSON, one to a line, so that the store's rows go out as they are. */
export class BackupWriter {
  private readonly pieces: Uint8Array[] = [];
  private text: string;
  private separator = '';

  /** `onText` hears each piece before it is encoded. */
  constructor(
    heading: Heading,
    private readonly onText?: (piece: string) => void,
  ) {
    this.text = `${JSON.stringify(heading).slice(0, -1)},"batches":[\n`;
  }

  add(json: string): void {
    this.text += this.separator + json;
    this.separator = ',\n';
    if (this.text.length > PIECE_LENGTH) this.flush();
  }

  finish(): Uint8Array[] {
    this.text += '\n]}\n';
    this.flush();
    return this.pieces;
  }

  private flush(): void {
    this.onText?.(this.text);
    this.pieces.push(new TextEncoder().encode(this.text));
    this.text = '';
  }
}

export function backupPieces({
  exportedAt,
  settings,
  batches,
}: Omit<Heading, 'schemaVersion'> & { batches: Iterable<Batch> }): Uint8Array[] {
  const writer = new BackupWriter({ schemaVersion: SCHEMA_VERSION, exportedAt, settings });
  for (const batch of batches) writer.add(JSON.stringify(batch));
  return writer.finish();
}
