import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { View } from '../../plain';
import { space, TARGET, typeScale, useColors } from '../../theme';
import { Field, useFieldStyles } from '../Field';

import type { DateFieldProps } from './types';

export function DateField({
  label,
  hint,
  error,
  withTime,
  value,
  onChange,
}: DateFieldProps): ReactElement {
  const { box, invalid } = useFieldStyles();
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box, !!error && invalid]}>
        <input
          type={withTime ? 'datetime-local' : 'date'}
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          // Without it, the year takes six digits.
          max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
          onChange={(event) => onChange(event.target.value)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: TARGET,
            padding: `0 ${space.md}px`,
            border: 0,
            background: 'none',
            color: colors.ink,
            colorScheme,
            outlineColor: colors.accentInk,
            fontFamily: typeScale.body.fontFamily,
            // The input cannot wrap, so large text stops at what the screen's width can show.
            fontSize: `min(${typeScale.body.fontSize}px, ${withTime ? 6 : 10}vw)`,
          }}
        />
      </View>
    </Field>
  );
}
