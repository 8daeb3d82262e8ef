import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';

import { useDisplay } from '../display/DisplayProvider';

import { useExportStatus } from './use-export-status';

export function BackupSettings(): ReactElement {
  const display = useDisplay();
  const { data } = useExportStatus();
  const lastExport = data?.exportedAt
    ? `Last exported ${display.when(data.exportedAt)}`
    : 'Never exported';
  return (
    <Section title="Backups">
      <Column>
        <ListRow
          label="Export a backup"
          detail={data && lastExport}
          icon={Share}
          onPress={() => router.push('/export')}
        />
        <ListRow
          label="Snapshots"
          detail="Go back to an earlier copy of your log"
          icon={History}
          onPress={() => router.push('/snapshots')}
        />
      </Column>
      <Text variant="small" color="muted">
        Only a backup that you keep somewhere else survives a lost phone.
      </Text>
    </Section>
  );
}
