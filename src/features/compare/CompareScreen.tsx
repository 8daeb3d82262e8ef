import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Pill } from '@/ui/Pill';
import { Footer, Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { View } from '@/ui/plain';
import { ErrorState, Loading } from '@/ui/states';
import { space, useIsCramped } from '@/ui/theme';
import { useOwnBack } from '@/ui/use-own-back';

import { useDisplay } from '../display/DisplayProvider';
import { useBatches } from '../log/queries';
import { BatchPicker } from '../picker/BatchPicker';

import { Heads } from './Heads';
import { Overlay } from './Overlay';
import { SideBySide } from './SideBySide';
import { namedApart } from './names';

const FEWEST = 2;
const MOST = 4;

function Comparison({ ids }: { ids: string[] }): ReactElement {
  const display = useDisplay();
  const isCramped = useIsCramped();
  const { data, error, refetch } = useBatches(ids);
  const batches = useMemo(() => data && namedApart(data, display), [data, display]);
  if (error) {
    return (
      <Page>
        <ErrorState title="A batch cannot be read" error={error} onRetry={refetch} />
      </Page>
    );
  }
  if (!batches) return <Loading />;
  return (
    <ScrollView stickyHeaderIndices={[1]} tabIndex={0} contentContainerStyle={styles.page}>
      <View style={styles.chart}>
        <Overlay batches={batches} />
      </View>
      <View>{!isCramped && <Heads batches={batches} />}</View>
      <SideBySide batches={batches} />
    </ScrollView>
  );
}

/** With two or more `given` batches it opens on their comparison, and Back leaves from there. */
export function CompareScreen({ given }: { given: string[] }): ReactElement {
  const [ids, setIds] = useState(() => [...new Set(given)].slice(0, MOST));
  const isEnough = ids.length >= FEWEST;
  const [step, setStep] = useState<'given' | 'picking' | 'picked'>(isEnough ? 'given' : 'picking');
  useOwnBack(step === 'picked', () => setStep('picking'));

  if (step !== 'picking') {
    const change = <Pill label="Change" name="Change batches" onPress={() => setStep('picking')} />;
    return (
      <Screen title="Compare" actions={<View style={styles.action}>{change}</View>}>
        <Comparison ids={ids} />
      </Screen>
    );
  }
  return (
    <Screen title="Compare">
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
          onPress={() => setStep('picked')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  action: { paddingRight: space.md },
  chart: { paddingTop: space.lg, paddingBottom: space.sm },
});
