import Info from '@lucide/icons/icons/info';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Column, Row } from './layout';
import { RADIUS, space, themed } from './theme';
import { useAnnouncement } from './use-announcement';

interface Props {
  text: string;
  tone?: 'info' | 'warning' | 'error';
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

const INKS = { info: 'muted', warning: 'accentInk', error: 'danger' } as const;

export function Notice({ text, tone = 'info', children }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone !== 'info' && text);
  return (
    <Column gap="sm" style={[styles.notice, styles[tone]]}>
      <Row style={styles.line}>
        <Icon glyph={tone === 'info' ? Info : TriangleAlert} size={19} color={INKS[tone]} />
        <Text variant="small" role={tone === 'error' ? 'alert' : undefined}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  notice: { padding: space.md, borderRadius: RADIUS },
  line: { alignItems: 'flex-start' },
  info: { borderWidth: 1, borderColor: colors.rule },
  warning: { backgroundColor: colors.accentWash },
  error: { backgroundColor: colors.dangerWash },
}));
