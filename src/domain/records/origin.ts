import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, id, note } from './values';

/** What a batch took from an imported file, in terms that no later edit changes. */
export const ORIGIN = kindOf(
  type({
    id,
    batchId,
    // Stands for the batch as the file gave it.
    source: note,
    // Stand for the records that came in, so that one that was deleted stays deleted.
    seen: type.string.array(),
  }),
  { noun: null, key: 'source', fields: { source: 'own', seen: 'set' } },
);
