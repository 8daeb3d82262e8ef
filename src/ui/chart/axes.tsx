import type { ReactElement } from 'react';
import { type DimensionValue } from 'react-native';

import type { Axis } from '@/domain/curve';

import { Text } from '../Text';
import { View } from '../plain';
import { type Colors, themed } from '../theme';

import { INSET } from './pens';

export const fractionOn = ({ min, max }: Axis, value: number): number =>
  (value - min) / (max - min);

const percentOn = (axis: Axis, value: number): DimensionValue =>
  `${fractionOn(axis, value) * 100}%`;

const LABEL_BOX = 80;

export function ValueLabels({
  axis,
  color = 'muted',
}: {
  axis: Axis;
  color?: keyof Colors;
}): ReactElement {
  const styles = useStyles();
  const widest = Math.max(...axis.ticks.map(({ label }) => label.length));
  return (
    <View style={styles.values}>
      <Text variant="caps" style={styles.spacer}>
        {'0'.repeat(widest)}
      </Text>
      {axis.ticks.map(({ value, label }) => (
        <View key={value} style={[styles.value, { bottom: percentOn(axis, value) }]}>
          <Text variant="caps" color={color} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The ruled lines behind a plot, with the labels of the horizontal axis hanging below them. */
export function Grid({ across, up }: { across: Axis; up: Axis }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {up.ticks.map(({ value }) => (
        <View key={value} style={[styles.rule, { bottom: percentOn(up, value) }]} />
      ))}
      {across.ticks.map(({ value, label }) => (
        <View key={value} style={[styles.tick, { left: percentOn(across, value) }]}>
          <View style={styles.notch} />
          <Text variant="caps" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  values: { marginVertical: INSET },
  spacer: { opacity: 0 },
  value: {
    position: 'absolute',
    left: -INSET,
    right: -INSET,
    height: LABEL_BOX / 2,
    marginBottom: -LABEL_BOX / 4,
    justifyContent: 'center',
  },
  grid: { position: 'absolute', top: INSET, right: INSET, bottom: INSET, left: INSET },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.rule },
  tick: {
    position: 'absolute',
    top: '100%',
    width: LABEL_BOX,
    marginLeft: -LABEL_BOX / 2,
    alignItems: 'center',
  },
  notch: { width: 1, height: INSET - 2, marginBottom: 2, backgroundColor: colors.outline },
}));
