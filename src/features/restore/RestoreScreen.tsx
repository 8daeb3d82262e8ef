import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import CircleCheck from '@lucide/icons/icons/circle-check';
import FolderOpen from '@lucide/icons/icons/folder-open';
import Undo from '@lucide/icons/icons/undo-2';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Page, Screen } from '@/ui/Screen';
import { EmptyState, Progress } from '@/ui/states';

import { outcomeText } from '../changes/words';

import { Obstacles } from './Obstacles';
import { Preview } from './Preview';
import { useRestore } from './use-restore';
import { outcomeOf } from './ways';

export function RestoreScreen(): ReactElement {
  return (
    <Screen title="Restore">
      <Steps />
    </Screen>
  );
}

function Steps(): ReactElement {
  const { chosen, restored, work, failure, choose, restore, undo } = useRestore();
  const failed = failure && <Notice tone="error" text={failure} />;

  if (work) {
    return (
      <Page key="work">
        <EmptyState
          icon={ArchiveRestore}
          title="One moment"
          text="Your log changes all at once, or not at all."
        >
          <Progress {...work} />
        </EmptyState>
      </Page>
    );
  }

  if (restored) {
    const { changes, obstacles } = outcomeOf(restored.preview, restored.mode);
    const kept = restored.before.isHeld
      ? ' The log as it was stays under Snapshots in Settings, until you clear it.'
      : '';
    const footer = (
      <>
        <Button label="Undo" kind="secondary" icon={Undo} onPress={() => undo(restored)} />
        <Button label="Go to the board" onPress={() => router.dismissTo('/')} />
      </>
    );
    return (
      <Page footer={footer}>
        {failed}
        <EmptyState icon={CircleCheck} title="Backup restored" text={outcomeText(changes) + kept} />
        <Obstacles obstacles={obstacles} />
      </Page>
    );
  }

  if (chosen) {
    return (
      <Preview
        chosen={chosen}
        failure={failed}
        onRestore={(mode) => restore(chosen, mode)}
        onChooseAnother={choose}
      />
    );
  }

  return (
    <Page footer={<Button label="Choose file" icon={FolderOpen} onPress={choose} />}>
      <EmptyState
        icon={ArchiveRestore}
        title={failure ? 'Nothing was changed' : 'Restore a backup'}
        text={
          failure
            ? 'That file cannot be restored.'
            : 'Choose a JSON file that Export made, on this phone or another. You will see what it holds before anything changes.'
        }
      >
        {failed}
      </EmptyState>
    </Page>
  );
}
