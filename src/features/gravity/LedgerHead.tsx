import ArrowDownUp from '@lucide/icons/icons/arrow-down-up';
import type { ReactElement } from 'react';

import { symbolOf } from '@/domain/units';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

export function LedgerHead({
  isNewestFirst,
  onFlip,
}: {
  isNewestFirst: boolean;
  onFlip(): void;
}): ReactElement {
  const styles = useStyles();
  const { gravityUnit } = useDisplay().settings;
  const isCramped = useIsCramped();
  const order = isNewestFirst ? 'Newest first' : 'Oldest first';
  return (
    <Tappable accessibilityHint="Reverses the order" onPress={onFlip} style={styles.head}>
      <Row gap="xs" grow>
        <Text variant="caps" color="accentInk">
          {order}
        </Text>
        <Icon glyph={ArrowDownUp} size={13} color="accentInk" />
      </Row>
      {!isCramped && (
        <Text variant="caps" color="muted">
          {symbolOf(gravityUnit)} · Change
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));
