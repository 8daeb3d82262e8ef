import type { ReactElement } from 'react';

import { type Batch, STEP_KINDS } from '@/domain/batch';
import { figuresOf } from '@/domain/figures';
import { CONTAINER_NAMES, UNKNOWN } from '@/domain/words';
import { readingCountOnSheet } from '@/formats/brew-sheet/gravity-table';
import { Fact } from '@/ui/ListRow';
import { Heading, Text } from '@/ui/Text';
import { Card, Column, DoubleRule } from '@/ui/layout';
import { themed } from '@/ui/theme';

import { useDisplay } from '../log/DisplayProvider';

/** What will be on the page. The print dialog shows the page itself. */
export function SheetPreview({ batch }: { batch: Batch }): ReactElement {
  const display = useDisplay();
  const { og, fg, abv } = figuresOf(batch);
  const stamps = batch.steps.filter(({ stampedAt }) => stampedAt).length;
  const container = batch.packaging?.container;
  return (
    <Card style={useStyles().sheet}>
      <Column gap="xs">
        <Text variant="caps" color="muted">
          One A4 page
        </Text>
        <Heading variant="title">{batch.name}</Heading>
      </Column>
      <DoubleRule />
      <Fact label="OG to FG" value={`${display.gravity(og)} to ${display.gravity(fg)}`} />
      <Fact label="ABV" value={display.percent(abv)} />
      <Fact label="Brew day" value={`${stamps} of ${STEP_KINDS.length} steps`} />
      <Fact label="Gravity" value={readingCountOnSheet(batch)} />
      <Fact label="Packaging" value={container ? CONTAINER_NAMES[container] : UNKNOWN} />
      <Fact label="Tasting notes" value={String(batch.tastings?.length ?? 0)} />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  sheet: { borderTopWidth: 6, borderTopColor: colors.accent },
}));
