import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';

import { type Batch, TOP_RATING } from '@/domain/batch';
import { tastingsOf } from '@/domain/tastings';
import { Button } from '@/ui/Button';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Stars } from '@/ui/fields/rating';
import { Row, Section } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';

import { useDisplay } from '../display/DisplayProvider';

import { TastingSheet } from './TastingSheet';

export function Tastings({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const { open } = useSheets();
  const tastings = tastingsOf(batch);

  return (
    <Section title="Tasting notes">
      {tastings.length === 0 && <Text color="muted">Open one, and note how it turned out.</Text>}
      {tastings.map((tasting) => {
        const { id, rating, note, nextTime } = tasting;
        const day = display.day(tasting.tastedOn);
        const spoken = [
          `Edit tasting of ${day}`,
          note,
          nextTime && `Next time: ${nextTime}`,
          rating && `${rating} of ${TOP_RATING} stars`,
        ];
        return (
          <Tappable
            key={id}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => open(<TastingSheet batchId={batch.id} tasting={tasting} />)}
          >
            <Row wrap style={{ justifyContent: 'space-between' }}>
              <Text variant="strong">{day}</Text>
              {!!rating && <Stars rating={rating} />}
            </Row>
            {!!note && <Text>{note}</Text>}
            {!!nextTime && (
              <Text>
                <Text variant="strong" color="accentInk">
                  Next time:
                </Text>{' '}
                {nextTime}
              </Text>
            )}
          </Tappable>
        );
      })}
      <Button
        label="Add tasting note"
        kind="secondary"
        icon={Plus}
        onPress={() => open(<TastingSheet batchId={batch.id} />)}
      />
    </Section>
  );
}
