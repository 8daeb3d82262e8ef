import Minus from '@lucide/icons/icons/minus';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { isKeg, type Stock, stocksOf, stockText } from '@/domain/cellar';
import { putBack } from '@/domain/edits';
import { sizeText } from '@/domain/packages';
import { CONTAINER_NAMES } from '@/domain/words';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Column, Row, Section } from '@/ui/layout';
import { View } from '@/ui/plain';
import { useSheets } from '@/ui/sheet/SheetHost';
import { space, themed } from '@/ui/theme';
import { showError } from '@/ui/toast';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { RecountSheet } from './RecountSheet';
import { useCellar } from './use-cellar';

function Shelf({ batch, stock }: { batch: Batch; stock: Stock }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { open } = useSheets();
  const { edit } = useWrites();
  const { takeOne, finish } = useCellar(batch.id);
  const { pack, takings, total, left, isFinished } = stock;
  const name = [CONTAINER_NAMES[pack.container ?? 'other'], sizeText(pack, display)]
    .filter(Boolean)
    .join(', ');
  const isThis = (other: Stock): boolean => other.pack.id === pack.id;
  const finished = !isFinished && <Pill label="Finished" onPress={() => finish(isThis)} />;
  const words = (
    <Column grow style={styles.words}>
      <Text variant="figure">{stockText(stock)}</Text>
      {!!batch.packages?.length && (
        <Text variant="small" color="muted">
          {name}
        </Text>
      )}
    </Column>
  );

  if (!total || total === 1) {
    const reopen = (): void => void edit(batch.id, putBack(takings)).catch(showError);
    return (
      <Row wrap role="group" aria-label={name}>
        {words}
        {finished || <Pill label="Not finished" onPress={reopen} />}
      </Row>
    );
  }
  return (
    <Column role="group" aria-label={name} gap="xs">
      <Row wrap>
        {words}
        <Pill label="Recount" onPress={() => open(<RecountSheet stock={stock} />)} />
      </Row>
      <View style={styles.gauge}>
        <View style={[styles.level, { flex: (left ?? 0) / total }]} />
      </View>
      {!isFinished && (
        <Row wrap style={styles.pills}>
          {finished}
          <Pill
            label={isKeg(stock) ? 'One empty' : 'One drunk'}
            icon={Minus}
            tone="accent"
            onPress={() => takeOne(isThis)}
          />
        </Row>
      )}
    </Column>
  );
}

/** What is left of each package. */
export function Shelves({ batch }: { batch: Batch }): ReactElement {
  return (
    <Section title="Cellar">
      {stocksOf(batch).map((stock) => (
        <Shelf key={stock.pack.id ?? ''} batch={batch} stock={stock} />
      ))}
    </Section>
  );
}

const useStyles = themed((colors) => ({
  words: { minWidth: '55%' },
  gauge: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: colors.rule,
  },
  level: { backgroundColor: colors.copper },
  pills: { justifyContent: 'flex-end', rowGap: 0 },
}));
