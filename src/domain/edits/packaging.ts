import type { Packaging } from '../batch';

import type { Edit } from './edit';
import { advanced, restaged } from './stage';

export const savePackaging =
  (packaging: Packaging): Edit =>
  (batch) =>
    advanced({ ...batch, packaging });

export const removePackaging: Edit = (batch) => restaged({ ...batch, packaging: null });
