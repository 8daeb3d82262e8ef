import ChartLine from '@lucide/icons/icons/chart-line';
import FileInput from '@lucide/icons/icons/file-input';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Settings from '@lucide/icons/icons/settings';
import Share from '@lucide/icons/icons/share';
import Table from '@lucide/icons/icons/table';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/ui/sheet/MenuSheet';

import { ProBadge } from '../pro/ProBadge';

const PLACES = [
  { label: 'Figures board', icon: Table, path: '/figures', trailing: <ProBadge /> },
  { label: 'Compare', icon: ChartLine, path: '/compare', trailing: <ProBadge /> },
  { label: 'Export', icon: Share, path: '/export' },
  { label: 'Import', icon: FileInput, path: '/import' },
  { label: 'Restore', icon: RotateCcw, path: '/restore', trailing: <ProBadge /> },
  { label: 'Settings', icon: Settings, path: '/settings' },
];

export function BoardMenu(): ReactElement {
  return (
    <MenuSheet
      title="Menu"
      items={PLACES.map(({ path, ...item }) => ({ ...item, onPress: () => router.push(path) }))}
    />
  );
}
