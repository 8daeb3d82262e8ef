import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { additionsNote } from '@/domain/figure-words';
import { figuresOf, warningsOf } from '@/domain/figures';
import { UNKNOWN } from '@/domain/words';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { WarningLine } from '../figures/WarningLine';

import { type Line, linesOf } from './lines';
import { useFits } from './use-fits';

/** A column for each batch. Where there is no room for that, each gets a line. */
function Values({ batches, line }: { batches: Batch[]; line: Line }): ReactElement {
  const styles = useStyles();
  const fits = useFits(batches.length);
  const values = line.values.map((value) => value || UNKNOWN);
  const areStacked = useIsCramped() || !values.every((value) => fits(value, 4));
  const spoken = values.map((value, index) => `${batches[index]?.name} ${value}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${line.name}: ${spoken.join(', ')}`}
      style={styles.line}
    >
      <Text variant="caption" color="muted">
        {line.name}
      </Text>
      <Column gap="sm" style={!areStacked && styles.columns}>
        {values.map((value, index) =>
          areStacked ? (
            <Row key={index} wrap style={styles.stacked}>
              <Text variant="small" color="muted">
                {batches[index]?.name}
              </Text>
              <Text variant="smallStrong">{value}</Text>
            </Row>
          ) : (
            <Column key={index} grow>
              <Text variant={line.isFigure ? 'heading' : 'small'}>{value}</Text>
            </Column>
          ),
        )}
      </Column>
    </View>
  );
}

export function SideBySide({ batches }: { batches: Batch[] }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const lines = linesOf(batches, useDisplay(), today);
  return (
    <View>
      {lines.map((line) => (
        <Values key={line.name} batches={batches} line={line} />
      ))}
      <Column gap="sm" style={styles.warnings}>
        {batches.flatMap((batch) => {
          const figures = figuresOf(batch);
          const note = (figures.abv ?? figures.soFar?.abv) && additionsNote(figures);
          return [...warningsOf(figures, today), ...(note ? [note] : [])].map((remark) => (
            <WarningLine key={batch.id + remark} text={`${batch.name}: ${remark}`} />
          ));
        })}
      </Column>
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { paddingVertical: space.sm - 2, borderBottomWidth: 1, borderColor: colors.rule },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  stacked: { justifyContent: 'space-between', rowGap: 0 },
  warnings: { marginTop: space.md },
}));
