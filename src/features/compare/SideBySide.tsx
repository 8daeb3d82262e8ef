import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Batch } from '@/domain/batch';
import { figuresOf, warningsOf } from '@/domain/figures';
import { METHOD_NAMES, UNKNOWN } from '@/domain/words';
import { Text } from '@/ui/Text';
import { Swatch } from '@/ui/chart/Swatch';
import { PENS } from '@/ui/chart/pens';
import { Column, Row } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { WarningLine } from '../figures/WarningLine';
import { FIGURE_COLUMNS, headOf } from '../figures/columns';

/** A column for each batch. In large text there is no room for that, so each gets a line. */
export function SideBySide({ batches }: { batches: Batch[] }): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const isCramped = useIsCramped();
  const figures = batches.map(figuresOf);

  const lines = [
    ...FIGURE_COLUMNS.map((column) => ({
      name: headOf(column.name, column, display),
      isFigure: true,
      values: figures.map((each) => column.show(each, display, today)),
    })),
    ...Object.entries({
      Brewed: figures.map(({ brewDate }) => brewDate && display.day(brewDate, today)),
      Method: batches.map(({ method }) => method && METHOD_NAMES[method]),
      Volume: batches.map(display.volume),
    }).map(([name, values]) => ({ name, isFigure: false, values })),
  ];

  return (
    <View>
      {!isCramped && (
        <Row aria-hidden style={styles.names}>
          {batches.map(({ id, name }, index) => (
            <Column key={id} grow gap="xs">
              <Swatch pen={PENS[index]!} />
              <Text variant={batches.length > 2 ? 'smallStrong' : 'name'} numberOfLines={4}>
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {lines.map(({ name, isFigure, values }) => {
        const spoken = values.map((value, index) => `${batches[index]?.name} ${value ?? UNKNOWN}`);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${spoken.join(', ')}`}
            style={styles.line}
          >
            <Text variant="caps" color="muted">
              {name}
            </Text>
            <Column gap="sm" style={!isCramped && styles.columns}>
              {values.map((value, index) =>
                isCramped ? (
                  <Row key={index}>
                    <Column grow>
                      <Text variant="small" color="muted" numberOfLines={2}>
                        {batches[index]?.name}
                      </Text>
                    </Column>
                    <Text variant="smallStrong">{value ?? UNKNOWN}</Text>
                  </Row>
                ) : (
                  <Column key={index} grow>
                    <Text variant={isFigure ? 'heading' : 'small'}>{value ?? UNKNOWN}</Text>
                  </Column>
                ),
              )}
            </Column>
          </View>
        );
      })}
      <Column gap="sm" style={styles.warnings}>
        {batches.flatMap(({ id, name }, index) =>
          warningsOf(figures[index]!, today).map((warning) => (
            <WarningLine key={id + warning} text={`${name}: ${warning}`} />
          )),
        )}
      </Column>
    </View>
  );
}

const useStyles = themed((colors) => ({
  names: {
    alignItems: 'flex-start',
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  line: { paddingVertical: space.sm - 2, borderBottomWidth: 1, borderColor: colors.rule },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  warnings: { marginTop: space.md },
}));
