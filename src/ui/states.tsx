import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { messageOf } from '@/domain/refusal';

import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Heading, Text } from './Text';
import { Column } from './layout';
import { View } from './plain';
import { space, themed, useColors } from './theme';

interface EmptyProps {
  icon?: Glyph;
  /** In the icon's place. */
  picture?: ReactNode;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, picture, title, text, children }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.centre}>
      {picture}
      {icon && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Icon glyph={icon} size={36} color="accentInk" />
          </View>
        </View>
      )}
      <Heading variant="title" align="center" style={styles.title}>
        {title}
      </Heading>
      <Text color="muted" align="center" style={styles.text}>
        {text}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry(): void;
}): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title={title} text={messageOf(error)}>
      <Button label="Try again" kind="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function Loading(): ReactElement {
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().accentInk} />
    </View>
  );
}

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xl,
  },
  outerRing: {
    padding: 5,
    borderRadius: 48,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  innerRing: { padding: 20, borderRadius: 40, backgroundColor: colors.accentWash },
  title: { paddingHorizontal: space.sm },
  text: { maxWidth: 352, paddingHorizontal: space.lg },
  actions: { width: '100%', maxWidth: 288, marginTop: space.sm },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.rule },
  done: { height: 8, backgroundColor: colors.accent },
}));
