import Timer from '@lucide/icons/icons/timer';
import type { ReactElement } from 'react';

import { type BrewDay, countdownAt } from '@/domain/countdown';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';

import { useNow } from './use-now';

/** A card's step and countdown. It ticks by itself, so that the card need not. */
export function CardCountdown({ brewDay }: { brewDay: BrewDay }): ReactElement {
  const { step, clock, cue } = countdownAt(brewDay, useNow(brewDay).now);
  return (
    <Column>
      <Row gap="xs">
        <Icon glyph={Timer} size={16} color="accentInk" />
        <Text variant="smallStrong" color="accentInk">
          {step} · {clock}
        </Text>
      </Row>
      {cue && (
        <Text variant="small" numberOfLines={2}>
          {cue.text} {cue.when}
        </Text>
      )}
    </Column>
  );
}
