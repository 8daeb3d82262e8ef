import Calendar from '@lucide/icons/icons/calendar';
import X from '@lucide/icons/icons/x';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dayOf, momentAt, wallClockOf, withWallClock } from '@/domain/time';
import { appleLocale } from '@/platform/locale';

import { IconButton } from '../../Button';
import { useKeptInSight } from '../../FormScroll';
import { Icon } from '../../Icon';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { View } from '../../plain';
import { space } from '../../theme';
import { Field, useFieldStyles } from '../Field';

import type { DateFieldProps } from './types';

export function DateField({
  withTime,
  value,
  text,
  clock24,
  clearable,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { box, invalid } = useFieldStyles();
  const [isSpinning, setIsSpinning] = useState(false);
  const inSight = useKeptInSight(isSpinning);
  // The pickers show the phone's current zone, which `Date` may not know. Noon is on every date.
  const shown = (): Date =>
    value ? new Date(withWallClock(null, withTime ? value : `${value}T12:00`)) : new Date();
  const choose = (date: Date): void => onChange((withTime ? wallClockOf : dayOf)(momentAt(date)));

  const pickOnAndroid = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: shown(),
      onValueChange(_event, date) {
        if (!withTime) return choose(date);
        // Android has no picker for both, so the time follows the date.
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          is24Hour: clock24,
          onValueChange: (_event, time) => choose(time),
        });
      },
    });

  const pick = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return pickOnAndroid();
    // The wheels report only a change, so the value that they open on must be taken here.
    if (!value) choose(shown());
    setIsSpinning(!isSpinning);
  };

  return (
    <Field ref={inSight} {...field}>
      <View style={[box, !!field.error && invalid]}>
        <Tappable
          aria-label={field.label}
          aria-valuetext={text || 'Not set'}
          onPress={pick}
          style={styles.value}
        >
          <Icon glyph={Calendar} size={20} color="accentInk" />
          <Text color={text ? 'ink' : 'muted'}>{text || 'Not set'}</Text>
        </Tappable>
        {clearable && value !== '' && (
          <IconButton label={`Clear ${field.label}`} icon={X} onPress={() => onChange('')} />
        )}
      </View>
      {isSpinning && value !== '' && (
        <DateTimePicker
          mode={withTime ? 'datetime' : 'date'}
          display="spinner"
          locale={clock24 === undefined ? undefined : appleLocale(clock24)}
          value={shown()}
          onValueChange={(_event, date) => choose(date)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
