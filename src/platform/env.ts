import { getRandomValues } from 'expo-crypto';

import type { Env } from '@/domain/batch';
import { idMaker } from '@/domain/ids';
import { momentAt } from '@/domain/time';

import { followZone } from './time-zone';

export const env: Env = {
  now() {
    followZone();
    return momentAt(Date.now());
  },
  newId: idMaker((count) => getRandomValues(new Uint8Array(count))),
};
