import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/Button';
import { Footer, Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ErrorState, Loading } from '@/ui/states';

import { BatchPicker } from '../board/BatchPicker';
import { useBatches } from '../log/queries';

import { Overlay } from './Overlay';
import { SideBySide } from './SideBySide';

const FEWEST = 2;
const MOST = 4;

function Comparison({ ids, onChange }: { ids: string[]; onChange(): void }): ReactElement {
  const { data: batches, error, refetch } = useBatches(ids);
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
