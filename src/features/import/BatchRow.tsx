import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { changeOf, tallyText } from '@/domain/changes';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { UNKNOWN } from '@/domain/words';
import type { Planned } from '@/formats/importers/plan';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Glass } from '@/ui/Glass';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, themed } from '@/ui/theme';

import { StageBadge } from '../batch/StageBadge';
import { useDisplay } from '../display/DisplayProvider';

import { JoinedDetails } from './JoinedDetails';

const FIGURE_LABELS = ['OG', 'FG', 'ABV'];

function figureTexts(batch: Batch, display: Display): string[] {
  const { og, fg, abv } = figuresOf(batch);
  return [display.gravity(og), display.gravity(fg), display.percent(abv)];
}

/** OG, FG and ABV as they will stand, each beside what it was if it changes. */
function Figures({ planned: { batch, before } }: { planned: Planned }): ReactElement | null {
  const styles = useStyles();
  const display = useDisplay();
  const now = figureTexts(batch, display);
  const was = before ? figureTexts(before, display) : now;
  if ([...now, ...was].every((text) => text === UNKNOWN)) return null;
  return (
    <Row wrap gap="lg" style={styles.figures}>
      {FIGURE_LABELS.map((label, at) => (
        <Text key={label} variant="heading">
          <Text variant="caps" color="muted">
            {label}{' '}
          </Text>
          {now[at]}
          {was[at] !== now[at] && (
            <Text variant="smallStrong" color="accentInk">
              {was[at] === UNKNOWN ? ' new' : ` was ${was[at]}`}
            </Text>
          )}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  planned: Planned;
  /** It is the file's only batch. */
  isAlone: boolean;
  /** Absent while the log has no batch to add to. */
  onChooseBatch?(): void;
}

/** One batch of the file, and what becomes of it. */
export function BatchRow({ planned, isAlone, onChooseBatch }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { batch, before, name, outcome } = planned;
  const { brewDate } = figuresOf(batch);
  const oldDate = before && figuresOf(before).brewDate;
  const moved = oldDate && oldDate !== brewDate ? ` (was ${display.day(oldDate)})` : '';
  const about = [
    brewDate ? display.day(brewDate) + moved : 'No brew date',
    !before && (tallyText(changeOf(null, batch)?.added ?? {}) || 'no readings'),
    name !== batch.name && `“${name}” in the file`,
  ];
  const action = before ? 'Choose another batch' : 'Add to an existing batch';
  return (
    <Column style={[styles.ruled, !onChooseBatch && styles.closed]}>
      <Column accessible gap="xs">
        <Row gap="md">
          <Glass of={batch} height={32} />
          <Column grow gap="xs">
            <Row wrap style={styles.apart}>
              <Text variant="strong">{batch.name}</Text>
              {outcome === 'added' && <StageBadge stage={batch.stage} />}
              {outcome === 'updated' && <Badge label="Adds to yours" tone="wash" />}
              {outcome === 'unchanged' && <Badge label="Already here" tone="dashed" />}
            </Row>
            <Text variant="small" color="muted">
              {about.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <Figures planned={planned} />
        {before && <JoinedDetails planned={planned} />}
      </Column>
      {onChooseBatch && (
        <Row>
          <Button
            label={action}
            name={isAlone ? action : `${action}: ${name}`}
            kind="link"
            onPress={onChooseBatch}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  ruled: { paddingTop: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  closed: { paddingBottom: space.md },
  apart: { justifyContent: 'space-between', rowGap: space.xs },
  figures: { rowGap: 0 },
}));
