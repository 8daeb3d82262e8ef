import type { ReactElement, ReactNode } from 'react';

import { UNKNOWN } from '@/domain/words';

import { ControlRow } from './ControlRow';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Row } from './layout';
import { space, themed } from './theme';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** A badge or an icon at the end of the row. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A ruled line that can be tapped, in a menu or a list of choices. */
export function ListRow({
  label,
  detail,
  icon,
  trailing,
  danger,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const ink = danger ? 'danger' : disabled ? 'muted' : 'ink';
  return (
    <ControlRow
      label={label}
      labelLook={{ variant: 'strong', color: ink }}
      detail={detail}
      leading={icon && <Icon glyph={icon} color={danger ? 'danger' : 'accentInk'} />}
      trailing={trailing}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    />
  );
}

/** A line of a docket: what it is on the left, its value on the right. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value?: string | number | null;
}): ReactElement {
  return (
    <Row wrap style={useStyles().fact}>
      <Text color="muted">{label}</Text>
      <Text variant="strong">{value ?? UNKNOWN}</Text>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  row: {
    gap: space.lg,
    minHeight: 56,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  fact: { justifyContent: 'space-between', rowGap: 0 },
}));
