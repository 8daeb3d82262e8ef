import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { View } from './plain';
import { space, themed, useIsCramped } from './theme';

interface Props<T extends string> {
  tabs: readonly { value: T; label: string; icon: Glyph }[];
  selected: T;
  onSelect(value: NoInfer<T>): void;
}

export function TabBar<T extends string>({ tabs, selected, onSelect }: Props<T>): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ value, label, icon }) => {
        const isSelected = value === selected;
        const ink = isSelected ? 'ink' : 'muted';
        return (
          <Tappable
            key={value}
            // iOS has no tab trait, and VoiceOver would not call it a control.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.tab,
              isCramped && !isSelected && styles.iconOnly,
              isSelected && styles.selected,
            ]}
          >
            {!(isCramped && isSelected) && (
              <Icon glyph={icon} color={isSelected ? 'accentInk' : 'muted'} />
            )}
            {(!isCramped || isSelected) && (
              <Text variant={isSelected ? 'smallStrong' : 'small'} color={ink}>
                {label}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -1,
    paddingVertical: space.xs + 2,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  iconOnly: { flexGrow: 0, flexBasis: 64 },
  selected: { borderColor: colors.accent },
}));
