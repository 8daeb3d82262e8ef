import AppWindow from '@lucide/icons/icons/app-window';
import CircleArrowUp from '@lucide/icons/icons/circle-arrow-up';
import LifeBuoy from '@lucide/icons/icons/life-buoy';

import type { TroubleKind } from '@/store/trouble';
import type { Glyph } from '@/ui/Icon';

interface Explanation {
  icon: Glyph;
  title: string;
  text: string;
  /** What is offered beside Try again. */
  ways: ('export' | 'replace' | 'empty')[];
}

export const TROUBLES: Record<TroubleKind, Explanation> = {
  damaged: {
    icon: LifeBuoy,
    title: 'Your log is damaged',
    text: 'Part of its file cannot be read. Nothing has been deleted. Export what is left, then go back to a snapshot.',
    ways: ['export', 'replace', 'empty'],
  },
  missing: {
    icon: LifeBuoy,
    title: 'Your log is missing',
    text: 'There was a log on this phone, and its file is now empty or gone. A snapshot or a backup can bring it back.',
    ways: ['replace', 'empty'],
  },
  migration: {
    icon: LifeBuoy,
    title: 'The upgrade did not finish',
    text: 'Your log could not be upgraded for this version of the app, so it was left exactly as it was.',
    ways: ['export', 'replace'],
  },
  unavailable: {
    icon: LifeBuoy,
    title: 'Your log will not open',
    text: 'Nothing has been deleted. If the phone’s storage is full, free some space and try again.',
    ways: ['export', 'replace'],
  },
  newer: {
    icon: CircleArrowUp,
    title: 'Update Batch Log',
    text: 'Your log was saved by a newer version of the app. It is untouched, and will open once you update.',
    ways: ['export'],
  },
  elsewhere: {
    icon: AppWindow,
    title: 'Your log is open elsewhere',
    text: 'Only one tab can use it at a time. Close the other tab, then try again.',
    ways: [],
  },
};
