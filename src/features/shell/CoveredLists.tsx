import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { coverLists } from '../log/refresh';

/** Tells the lists whether a batch covers them. */
export function CoveredLists(): null {
  const client = useQueryClient();
  const isCovered = usePathname().startsWith('/batch/');
  useEffect(() => coverLists(client, isCovered), [client, isCovered]);
  return null;
}
