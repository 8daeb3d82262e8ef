import { type } from 'arktype';

import { kindOf } from './kind';
import { batchId, id, note } from './values';

/** What a batch took from an imported file, in terms that no later edit changes. */
export const ORIGIN = kindOf(
  type({
    id,
    batchId,
    // The prints by which the file's batch is known again, with spaces between.
    source: note,
    // For each import, the prints of all that it brought, so that what was deleted stays deleted.
    seen: type.string.array(),
  }),
  { noun: null, key: 'source', fields: { source: 'own', seen: 'set' } },
);
