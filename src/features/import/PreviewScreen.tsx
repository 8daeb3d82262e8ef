import { type ReactElement, useEffect, useState } from 'react';

import type { Planned } from '@/formats/importers/plan';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Footer, Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ErrorState, Loading, Progress } from '@/ui/states';
import { useOwnBack } from '@/ui/use-own-back';

import { useDisplay } from '../display/DisplayProvider';
import { useStageCounts } from '../log/queries';
import { BatchPicker } from '../picker/BatchPicker';

import { Overview } from './Overview';
import { SectionedList } from './SectionedList';
import { sectionsOf } from './sections';
import { useHeadStart } from './use-head-start';
import { useImport } from './use-import';
import { type OpenedFile, usePreview } from './use-preview';

/** Shows what a file holds and lets the brewer correct it. Nothing is written before Import. */
export function PreviewScreen({
  file,
  isWriting,
  onWriting,
  onCancel,
}: {
  file: OpenedFile;
  isWriting: boolean;
  onWriting(isWriting: boolean): void;
  onCancel(): void;
}): ReactElement {
  const display = useDisplay();
  const hasBatches = !!useStageCounts()?.all;
  const preview = usePreview(file, isWriting);
  const writing = useImport(preview);
  useEffect(() => onWriting(writing.isBusy), [onWriting, writing.isBusy]);
  const [placing, setPlacing] = useState<Planned>();
  const { findings, plan, error } = preview;
  useHeadStart(writing.isBusy || preview.isWorking ? undefined : plan);
  useOwnBack(!!placing, () => setPlacing(undefined));

  if (placing) {
    const choose = (id?: string): void => {
      preview.setDestination(placing.key, id ?? null);
      setPlacing(undefined);
    };
    return (
      <Screen title="Add readings to">
        <BatchPicker
          selected={placing.before ? [placing.before.id] : []}
          onChange={(ids) => choose(ids.at(-1))}
          header={
            <Text color="muted">Tick the batch that “{placing.name}” in the file belongs to.</Text>
          }
        />
        <Footer>
          <Button label="Keep as its own batch" kind="secondary" onPress={() => choose()} />
        </Footer>
      </Screen>
    );
  }

  if (error || !findings || !plan || writing.isBusy) {
    const progress = writing.isBusy ? (
      <Progress label="Importing" fraction={writing.fraction} />
    ) : (
      <Progress label={`Looking through ${file.name}`} fraction={preview.fraction} />
    );
    const failure = !writing.isBusy && error;
    return (
      <Screen title="Import">
        <Page footer={!failure && progress}>
          {failure ? (
            <ErrorState title="This file cannot be imported" error={failure} onRetry={onCancel} />
          ) : (
            <Loading />
          )}
        </Page>
      </Screen>
    );
  }

  let obstacle: string | undefined;
  if (findings.questions.some(({ answer }) => !answer)) obstacle = 'Answer to go on';
  else if (plan.length === 0) obstacle = 'No batches found';
  else if (plan.every(({ outcome }) => outcome === 'unchanged')) obstacle = 'Nothing new to import';

  return (
    <Screen title="Import">
      <SectionedList
        sections={sectionsOf(preview, findings, plan, display, hasBatches ? setPlacing : undefined)}
        header={<Overview file={file} findings={findings} plan={plan} onCancel={onCancel} />}
      />
      <Footer>
        {writing.failure && <Notice tone="error" text={writing.failure} />}
        <Button
          label={obstacle ?? 'Import'}
          disabled={!!obstacle}
          busy={preview.isWorking}
          onPress={writing.run}
        />
      </Footer>
    </Screen>
  );
}
