import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

interface Props {
  name: string;
  detail: string;
  isLoss?: boolean;
  action?: ReactNode;
}

export function BatchLine({ name, detail, isLoss, action }: Props): ReactElement {
  return (
    <Row style={useStyles().line}>
      <Column grow>
        <Text variant="name">{name}</Text>
        <Text variant="small" color={isLoss ? 'danger' : 'muted'}>
          {detail}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.rule },
}));
