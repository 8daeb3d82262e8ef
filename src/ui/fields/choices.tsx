import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import type { ReactElement, ReactNode } from 'react';

import { ControlRow } from '../ControlRow';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { View } from '../plain';
import { RADIUS, space, themed } from '../theme';

import { Field, type FieldProps } from './Field';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
}

function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="smallStrong" color={selected ? 'ink' : 'muted'} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

interface ChoiceProps<T extends string> extends FieldProps {
  /** Each value's label, in order. */
  options: Record<T, string>;
  value: T | null;
  onChange(value: T): void;
}

export function ChoiceField<T extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {(Object.keys(options) as T[]).map((option) => (
          <Chip
            key={option}
            label={options[option]}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  onChange(checked: boolean): void;
}

export function Checkbox({
  label,
  detail,
  checked,
  disabled,
  trailing,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <ControlRow
      role="checkbox"
      label={label}
      labelLook={{ variant: checked ? 'strong' : 'body', color: disabled ? 'muted' : 'ink' }}
      detail={detail}
      leading={
        <Icon
          glyph={checked ? SquareCheck : Square}
          size={26}
          color={checked ? 'accentInk' : disabled ? 'rule' : 'outline'}
        />
      }
      trailing={trailing}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    />
  );
}

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm - 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentInk,
    backgroundColor: colors.accentWash,
    boxShadow: `inset 0 0 0 1px ${colors.accentInk}`,
  },
}));
