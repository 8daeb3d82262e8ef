import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { IncomingFile } from '@/formats/incoming-file';

// The ticket is in the route, so a file waits behind the paywall, but not for a later visit.
let waiting: { ticket: string; file: IncomingFile } | null = null;
let lastTicket = 0;

/** Keeps a file for the screen at `route`, and gives the address that opens it there. */
export function routeWithFile(route: '/restore' | '/import', file: IncomingFile): string {
  waiting = { ticket: String(++lastTicket), file };
  return `${route}?opened=${waiting.ticket}`;
}

/** Hands a screen, once, the file that it was opened with. It waits while the screen is busy. */
export function useOpenedFile(open: (file: IncomingFile) => void, isBusy: boolean): void {
  const { opened } = useLocalSearchParams<{ opened?: string }>();
  const handOver = useEffectEvent(() => {
    if (!waiting || waiting.ticket !== opened) return;
    const { file } = waiting;
    waiting = null;
    open(file);
  });
  useEffect(() => {
    if (!isBusy) handOver();
  }, [opened, isBusy]);
}
