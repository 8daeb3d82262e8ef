import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/layout';

import { damageText } from '../export/damage-text';

import { useFolderBackup } from './use-folder-backup';

export function FolderFailure({ failure }: { failure: string }): ReactElement {
  const { choose, retry, isBusy } = useFolderBackup();
  return (
    <Notice tone="error" text={`Automatic backup has stopped. ${failure}`}>
      <Row wrap gap="lg">
        <Button label="Try again" kind="link" busy={isBusy} onPress={retry} />
        <Button label="Choose folder" kind="link" onPress={choose} />
      </Row>
    </Notice>
  );
}

export function FolderDamage({ damaged }: { damaged: string[] }): ReactElement {
  const { retry, isBusy } = useFolderBackup();
  return (
    <Notice tone="warning" text={`The automatic backup is not whole. ${damageText(damaged)}`}>
      <Row wrap gap="lg">
        <Button label="Snapshots" kind="link" onPress={() => router.push('/snapshots')} />
        <Button label="Try again" kind="link" busy={isBusy} onPress={retry} />
      </Row>
    </Notice>
  );
}

export function FolderOffer(): ReactElement {
  const { choose, turnOff, isBusy } = useFolderBackup();
  return (
    <Notice text="Your log is only in this app. Choose a folder, and Batch Log keeps a backup there after each day with changes.">
      <Row wrap gap="lg">
        <Button label="Choose folder" kind="link" busy={isBusy} onPress={choose} />
        <Button label="No thanks" kind="link" onPress={turnOff} />
      </Row>
    </Notice>
  );
}
