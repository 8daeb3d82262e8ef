import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { isKeg, type Stock, stocksOf, stockText } from '@/domain/cellar';
import { colourOf } from '@/domain/colours';
import { putBack } from '@/domain/edits';
import { sizeText } from '@/domain/packages';
import { CONTAINER_NAMES } from '@/domain/words';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Column, Row, Section } from '@/ui/layout';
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
  const isCounted = !!total && total > 1;

  return (
    <Column role="group" aria-label={name} gap="xs">
      <Row wrap style={styles.line}>
        <Text variant="figure">{stockText(stock)}</Text>
        {pack.container && <Text color="muted">{name}</Text>}
      </Row>
      {isCounted && (
        <View style={styles.gauge}>
          <View style={{ flex: (left ?? 0) / total, backgroundColor: colourOf(batch) }} />
        </View>
      )}
      <Row wrap style={styles.pills}>
        {isCounted && !isFinished && (
          <Pill
            label={isKeg(stock) ? 'One empty' : 'One drunk'}
            icon={Minus}
            tone="accent"
            onPress={() => takeOne(isThis)}
          />
        )}
        {!isFinished && <Pill label="Finished" onPress={() => finish(isThis)} />}
        {isCounted && <Pill label="Recount" onPress={() => open(<RecountSheet stock={stock} />)} />}
        {!isCounted && isFinished && (
          <Pill
            label="Not finished"
            onPress={() => void edit(batch.id, putBack(takings)).catch(showError)}
          />
        )}
      </Row>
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
  line: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
  gauge: {
    flexDirection: 'row',
    height: space.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: space.md / 2,
    borderColor: colors.outline,
  },
  pills: { rowGap: 0 },
}));
