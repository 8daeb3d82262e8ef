import FolderOpen from '@lucide/icons/icons/folder-open';
import FolderSync from '@lucide/icons/icons/folder-sync';
import History from '@lucide/icons/icons/rotate-ccw-clock';
import Share from '@lucide/icons/icons/share';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Column, Section } from '@/ui/layout';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import { FolderFailure } from './FolderNotices';
import { useExportStatus } from './use-export-status';
import { CAN_KEEP_FOLDER, useFolderBackup } from './use-folder-backup';

function AutomaticBackup(): ReactElement {
  const display = useDisplay();
  const { open } = useSheets();
  const { backup, choose, turnOff, isBusy } = useFolderBackup();
  const savedAt = backup?.files[0]?.savedAt;

  let detail = 'Off. Choose a folder for a backup after each day with changes';
  if (backup)
    detail = `To “${backup.folder.name}”${savedAt ? `, last ${display.when(savedAt)}` : ''}`;
  const items = [
    { label: 'Choose another folder', icon: FolderOpen, onPress: choose },
    { label: 'Turn off', detail: 'The backups stay in the folder', icon: X, onPress: turnOff },
  ];
  return (
    <ListRow
      label="Automatic backup"
      detail={detail}
      icon={FolderSync}
      disabled={isBusy}
      onPress={backup ? () => open(<MenuSheet title="Automatic backup" items={items} />) : choose}
    />
  );
}

export function BackupSettings(): ReactElement {
  const display = useDisplay();
  const { data } = useExportStatus();
  const failure = useFolderBackup().backup?.failure;
  const lastExport = data?.exportedAt
    ? `Last exported ${display.when(data.exportedAt)}`
    : 'Never exported';
  return (
    <Section title="Backups">
      {failure && <FolderFailure failure={failure} />}
      <Column>
        <ListRow
          label="Export a backup"
          detail={data && lastExport}
          icon={Share}
          onPress={() => router.push('/export')}
        />
        {CAN_KEEP_FOLDER && <AutomaticBackup />}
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
