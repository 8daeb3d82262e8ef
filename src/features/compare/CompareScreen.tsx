import { type ReactElement, useMemo, useState } from 'react';

import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { Button } from '@/ui/Button';
import { Footer, Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ErrorState, Loading } from '@/ui/states';
import { useOwnBack } from '@/ui/use-own-back';

import { BatchPicker } from '../board/BatchPicker';
import { useDisplay } from '../display/DisplayProvider';
import { useBatches } from '../log/queries';

import { Overlay } from './Overlay';
import { SideBySide } from './SideBySide';

const FEWEST = 2;
const MOST = 4;

/** Brew again keeps a batch's name, so namesakes are told apart by their brew dates. */
function namedApart(batches: Batch[], display: Display): Batch[] {
  return batches.map((batch) => {
    const hasNamesake = batches.some(({ id, name }) => name === batch.name && id !== batch.id);
    const brewDate = hasNamesake && figuresOf(batch).brewDate;
    return brewDate ? { ...batch, name: `${batch.name} (${display.day(brewDate)})` } : batch;
  });
}

function Comparison({ ids, onChange }: { ids: string[]; onChange(): void }): ReactElement {
  const display = useDisplay();
  const { data, error, refetch } = useBatches(ids);
  const batches = useMemo(() => data && namedApart(data, display), [data, display]);
  return (
    <Page footer={<Button label="Change batches" kind="secondary" onPress={onChange} />}>
      {error ? (
        <ErrorState title="A batch cannot be read" error={error} onRetry={refetch} />
      ) : batches ? (
        <>
          <Overlay batches={batches} />
          <SideBySide batches={batches} />
        </>
      ) : (
        <Loading />
      )}
    </Page>
  );
}

export function CompareScreen(): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(true);
  const isEnough = ids.length >= FEWEST;
  useOwnBack(!isPicking, () => setIsPicking(true));

  return (
    <Screen title="Compare">
      {isPicking ? (
        <>
          <BatchPicker
            selected={ids}
            onChange={setIds}
            limit={MOST}
            header={<Text color="muted">{`Pick ${FEWEST} to ${MOST} batches.`}</Text>}
          />
          <Footer>
            <Button
              label={isEnough ? `Compare ${ids.length} batches` : 'Compare'}
              disabled={!isEnough}
              onPress={() => setIsPicking(false)}
            />
          </Footer>
        </>
      ) : (
        <Comparison ids={ids} onChange={() => setIsPicking(true)} />
      )}
    </Screen>
  );
}
