import { getRandomBytes } from 'expo-crypto';

import type { Env } from '@/domain/batch';
import { idMaker } from '@/domain/ids';
import { momentAt } from '@/domain/time';

export const env: Env = {
  now: () => momentAt(Date.now()),
  newId: idMaker(getRandomBytes),
};
