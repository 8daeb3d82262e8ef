import Check from '@lucide/icons/icons/check';
import type { ReactElement } from 'react';

import type { Drink } from '@/domain/batch';
import { colourName, inkOn, PALETTES } from '@/domain/colours';
import { Glass } from '@/ui/Glass';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Field } from '@/ui/fields/Field';
import { Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space, TARGET, themed } from '@/ui/theme';

const SWATCH = TARGET - space.md;

interface Props {
  drink: Drink;
  value: string | null;
  onChange(hex: string): void;
}

export function ColourField({ drink, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const chosen = value && colourName(value);
  return (
    <Field label={chosen ? `Colour: ${chosen}` : 'Colour'}>
      <Row gap="md">
        <Glass of={{ drink, colour: value }} height={72} />
        <View role="radiogroup" aria-label="Colour" style={styles.palette}>
          {PALETTES[drink].map(({ name, hex }) => (
            <Tappable
              key={hex}
              role="radio"
              aria-label={name}
              aria-checked={name === chosen}
              onPress={() => onChange(hex)}
              style={[styles.target, name === chosen && styles.chosen]}
            >
              <View aria-hidden style={[styles.swatch, { backgroundColor: hex }]}>
                {name === chosen && <Icon glyph={Check} size={20} ink={inkOn(hex)} />}
              </View>
            </Tappable>
          ))}
        </View>
      </Row>
    </Field>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET } as const;

const useStyles = themed((colors) => ({
  palette: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', maxWidth: 4.5 * TARGET },
  target: { ...CENTRED, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.ink },
  swatch: {
    ...CENTRED,
    width: SWATCH,
    height: SWATCH,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
