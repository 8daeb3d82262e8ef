import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Use, USE_NAMES, USES } from '@/domain/ingredients';
import { Pill } from '@/ui/Pill';
import { NumberField } from '@/ui/fields/TextField';
import { Column } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

import { type LineValues, readLine } from './ingredients-form';

const COUNTS: Partial<Record<Use, { label: string; placeholder: string }>> = {
  boil: { label: 'Minutes left', placeholder: 'Empty for the start of the boil' },
  fermenter: { label: 'Day', placeholder: 'Optional, for a reminder' },
};

interface Props {
  line: LineValues;
  /** Whether to offer the mash and the boil. */
  isHot: boolean;
  onChange(line: LineValues): void;
  onSubmit(): void;
  /** The field for its text. */
  children: ReactNode;
}

/** An ingredient's text, and when it goes in. */
export function LineFields({ line, isHot, onChange, onSubmit, children }: Props): ReactElement {
  const { errors } = readLine(line, useDisplay());
  const uses = USES.filter((use) => isHot || use === 'fermenter' || use === line.use);
  const count = line.use && COUNTS[line.use];
  return (
    <Column gap="xs">
      {children}
      <View role="radiogroup" aria-label="When" style={styles.uses}>
        {[null, ...uses].map((use) => (
          <Pill
            key={use}
            label={use ? USE_NAMES[use] : 'Any time'}
            selected={use === line.use}
            onPress={() => use !== line.use && onChange({ ...line, use, count: '' })}
          />
        ))}
      </View>
      {count && (
        <NumberField
          {...count}
          inputMode="numeric"
          value={line.count}
          error={errors.count}
          onChange={(text) => onChange({ ...line, count: text })}
          onSubmitEditing={onSubmit}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  uses: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
