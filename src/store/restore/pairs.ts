import type { Batch } from '@/domain/batch';
import { partOf, type Progress } from '@/domain/progress';
import { jsonOf } from '@/formats/backup/json';
import type { Batches } from '@/formats/backup/read';

import { batchIn, eachRow, listRows, recordIn, rowsById, soundBatch } from '../rows';
import { chunksOf, type Database } from '../sql';
import { standIn } from '../summaries';

import { IdOwners } from './id-owners';

/** A batch of the file, and the log's copy of it, where their text differs. */
export interface Pair {
  file: Batch;
  /** Null where the log has none, or a damaged one. */
  phone: Batch | null;
  isInLog: boolean;
  /** The file's batch, with a new id for each record whose own is taken by another batch here. */
  fitted: Batch;
}

interface Visitor {
  pairs(pairs: Pair[]): unknown;
  onlyInLog?(batch: Batch): void;
}

/** Walks the differences between the log and some batches, holding few of either at a time. */
export async function compare(
  db: Database,
  batches: Batches,
  visitor: Visitor,
  progress: Progress,
): Promise<void> {
  const listed = await listRows(db);
  const bytesOf = new Map(listed.map(({ id, bytes }) => [id, bytes]));
  /** By id, whether the log holds a batch of the file to the letter. */
  const isSame = new Map<string, boolean>();
  const weightOf = (batch: Batch): number => jsonOf(batch).length + (bytesOf.get(batch.id) ?? 0);
  const inChunks = async (
    report: Progress,
    visit: (chunk: { file: Batch; json?: string }[]) => unknown,
  ): Promise<void> => {
    let done = 0;
    for (const chunk of chunksOf(batches, weightOf)) {
      const wanted = chunk.flatMap(({ id }) => (bytesOf.has(id) && !isSame.get(id) ? id : []));
      const rows = wanted.length > 0 ? await rowsById(db, wanted) : undefined;
      await visit(chunk.map((file) => ({ file, json: rows?.get(file.id)?.json })));
      await report((done += chunk.length) / batches.length);
    }
  };

  // The file's ids are unique, so a batch that is the same on both sides takes none from another.
  const owners = new IdOwners();
  if (listed.length > 0) {
    await inChunks(partOf(progress, 0, 0.2), (chunk) =>
      chunk.forEach(({ file, json }) => {
        isSame.set(file.id, json === jsonOf(file));
        if (!isSame.get(file.id)) owners.lookFor(file);
      }),
    );
  }

  const others = listed.filter(({ id }) => !isSame.get(id));
  await eachRow(
    db,
    others,
    (row) => {
      const record = recordIn(row.json);
      const isInFile = isSame.has(row.id);
      const hasFilesIds = isInFile || (!!record && owners.isSought(record));
      if (!hasFilesIds && !visitor.onlyInLog) return;
      const batch = soundBatch(row.id, record) ?? standIn(row.id);
      if (hasFilesIds) owners.note(batch);
      if (!isInFile) visitor.onlyInLog?.(batch);
    },
    partOf(progress, 0.2, 0.4),
  );

  await inChunks(partOf(progress, 0.4, 1), (chunk) =>
    visitor.pairs(
      chunk
        .filter(({ file }) => !isSame.get(file.id))
        .map(({ file, json }) => ({
          file,
          phone: json === undefined ? null : batchIn({ id: file.id, json }),
          isInLog: json !== undefined,
          fitted: owners.fitted(file),
        })),
    ),
  );
}
