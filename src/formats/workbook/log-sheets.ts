import type { Batch } from '@/domain/batch';
import type { Progress } from '@/domain/progress';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Day } from '@/domain/time';

import { eachPaced } from '../pace';
import { joined } from '../pieces';
import { RELEASED_TITLES } from '../released-titles';

import { workbookWriter } from './log-writer';

export const SHEET_TITLES = [RELEASED_TITLES.batches, RELEASED_TITLES.readings];

export async function writeWorkbook(
  batches: Batch[],
  today: Day,
  progress: Progress,
): Promise<Uint8Array> {
  const writer = workbookWriter(today, DEFAULT_SETTINGS);
  await eachPaced(batches, progress, (batch) => writer.add(batch));
  return joined(writer.finish());
}
