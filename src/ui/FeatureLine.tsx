import type { ReactElement } from 'react';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Column, Row } from './layout';
import { RADIUS, space, themed, useIsCramped } from './theme';

export interface Feature {
  icon: Glyph;
  name: string;
  detail: string;
}

/** One line in a list of what a screen offers. Large text needs the icon's room. */
export function FeatureLine({ icon, name, detail }: Feature): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="lg">
      {!useIsCramped() && (
        <Column style={styles.stamp}>
          <Icon glyph={icon} size={24} color="accentInk" />
        </Column>
      )}
      <Column grow>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  stamp: { padding: space.md, borderRadius: RADIUS, backgroundColor: colors.accentWash },
}));
