import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactElement } from 'react';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';

const WHOLE_LINE = { width: '100%' } as const;

export function WarningLine({ text }: { text: string }): ReactElement {
  return (
    <Row style={WHOLE_LINE}>
      <Icon glyph={TriangleAlert} size={16} color="accentInk" />
      <Text variant="small" color="muted">
        {text}
      </Text>
    </Row>
  );
}
