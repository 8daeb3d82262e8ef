import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Heading } from './Text';
import { View } from './plain';
import { RADIUS, space, stylesFrom, themed, useIsCramped } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

const flow = StyleSheet.create({
  ...stylesFrom(space, (gap) => ({ gap })),
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export function Column({ gap, grow, style, ...props }: Props): ReactElement {
  return <View style={[gap && flow[gap], grow && flow.grow, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View style={[flow.row, flow[gap], grow && flow.grow, wrap && flow.wrap, style]} {...props} />
  );
}

/** Two things side by side in equal halves, or one above the other in large text. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Column gap="md" style={!isCramped && styles.pair}>
      {children.map(
        (child, index) =>
          child && (
            <Column key={index} grow={!isCramped}>
              {child}
            </Column>
          ),
      )}
    </Column>
  );
}

export function Card({ gap = 'md', style, ...props }: Props): ReactElement {
  return <Column gap={gap} style={[useStyles().card, style]} {...props} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      <Heading style={useStyles().sectionHead}>{title}</Heading>
      {children}
    </Column>
  );
}

/** The account book's mark for the end of a heading. */
export function DoubleRule(): ReactElement {
  return <View style={useStyles().doubleRule} />;
}

const useStyles = themed((colors) => ({
  pair: { flexDirection: 'row' },
  card: {
    padding: space.lg,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  sectionHead: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  doubleRule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.outline },
}));
