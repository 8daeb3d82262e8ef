import Diff from '@lucide/icons/icons/diff';
import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '../Button';
import { useKeptInSight } from '../FormScroll';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { View } from '../plain';
import { useColors } from '../theme';

import { Field, type FieldProps, useFieldStyles } from './Field';

interface Props
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'autoFocus'
      | 'multiline'
      | 'inputMode'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'onSubmitEditing'
    > {
  value: string;
  onChange(text: string): void;
  /** Large numerals, for the one figure that a sheet is about. */
  hero?: boolean;
  trailing?: ReactNode;
}

function InputBox({
  label,
  error,
  onChange,
  hero,
  leading,
  isRound,
  trailing,
  focus: [isFocused, setIsFocused],
  ...input
}: Omit<Props, 'hint'> & {
  leading?: ReactNode;
  isRound?: boolean;
  focus: [isFocused: boolean, setIsFocused: (isFocused: boolean) => void];
}): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        isFocused && styles.focused,
        !!error && styles.invalid,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? undefined}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accentInk}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, hero && styles.hero, input.multiline && styles.multiline]}
        {...input}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, ...props }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const field = useKeptInSight(isFocused);
  return (
    <Field ref={field} label={props.label} hint={hint} error={props.error}>
      <InputBox {...props} focus={[isFocused, setIsFocused]} />
    </Field>
  );
}

/** `signed` adds a key for the minus sign, which the iPhone's decimal pad lacks. */
export function NumberField({
  unit,
  signed,
  ...props
}: Props & { unit?: string; signed?: boolean }): ReactElement {
  const styles = useFieldStyles();
  const { value, onChange, label } = props;
  const flipSign = (): void =>
    onChange(/^\s*[-−]/.test(value) ? value.trim().slice(1) : `-${value.trim()}`);
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      trailing={
        <>
          {unit && (
            <Text color="muted" style={styles.unit}>
              {unit}
            </Text>
          )}
          {signed && (
            <IconButton
              label={`Change the sign of ${label}`}
              icon={Diff}
              color="accentInk"
              onPress={flipSign}
            />
          )}
        </>
      }
      {...props}
    />
  );
}

export function SearchField(
  props: Pick<Props, 'value' | 'onChange' | 'placeholder'>,
): ReactElement {
  const focus = useState(false);
  return (
    <InputBox
      focus={focus}
      isRound
      label="Search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon glyph={Search} size={20} color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton label="Clear search" icon={X} onPress={() => props.onChange('')} />
        )
      }
      {...props}
    />
  );
}
