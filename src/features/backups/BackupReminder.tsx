import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { showError } from '@/ui/toast';

import { useLog } from '../log/LogProvider';
import { useStageCounts } from '../log/queries';

import { FolderDamage, FolderFailure, FolderOffer } from './FolderNotices';
import { useExportStatus } from './use-export-status';
import { useFolderBackup } from './use-folder-backup';

/** What the board says about backups: the most pressing thing, if there is any. */
export function BackupReminder(): ReactElement {
  const { backup, isUndecided } = useFolderBackup();
  const counts = useStageCounts();
  let notice: ReactElement | undefined;
  if (backup?.failure) notice = <FolderFailure failure={backup.failure} />;
  else if (backup?.damaged?.length) notice = <FolderDamage damaged={backup.damaged} />;
  else if (isUndecided && counts?.packaged) notice = <FolderOffer />;
  return notice ? <Column style={styles.notice}>{notice}</Column> : <Overdue />;
}

/** One quiet line, after 30 days with changes that no backup holds. */
function Overdue(): ReactElement | null {
  const log = useLog();
  const { data, refetch } = useExportStatus();
  if (!data?.needsReminder) return null;
  return (
    <Row gap="xs" style={styles.line}>
      <Column grow>
        <Text variant="small" color="muted">
          No backup in 30 days
        </Text>
      </Column>
      <Button
        label="Export"
        name="Export a backup"
        kind="quiet"
        onPress={() => router.push('/export')}
      />
      <IconButton
        label="Dismiss the backup reminder"
        icon={X}
        color="muted"
        onPress={() => log.dismissReminder().then(() => refetch(), showError)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md, marginBottom: space.sm },
  line: { marginLeft: space.lg, marginRight: space.xs },
});
