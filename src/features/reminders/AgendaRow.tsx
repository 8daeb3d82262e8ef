import Check from '@lucide/icons/icons/check';
import type { ReactElement } from 'react';

import { type AgendaItem, titleOf } from '@/domain/agenda';
import { type Answer, done, later } from '@/domain/edits/reminders';
import { env } from '@/platform/env';
import { Pill } from '@/ui/Pill';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';
import { showError, showUndo } from '@/ui/toast';

import { useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

export interface AgendaRowProps {
  batchId: string;
  /** One that has no date yet cannot be answered. */
  item: AgendaItem | Omit<AgendaItem, 'on'>;
  detail: string;
  /** What a tap on the words does, and the start of its name: "Open". */
  action?: { verb: string; run(): void };
}

/** Something to do, with Done, and once it is due, Later. */
export function AgendaRow({ batchId, item, detail, action }: AgendaRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const today = useToday();
  const { edit } = useWrites();
  const title = titleOf(item);
  const isDue = 'on' in item && item.on <= today;

  const give = (answer: Answer, message: string): void =>
    void edit(batchId, answer.edit).then(
      () => showUndo(message, () => edit(batchId, answer.undo), 'answer'),
      showError,
    );

  const words = (
    <>
      <Text variant="strong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="small" color={isDue ? 'accentInk' : 'muted'}>
        {detail}
      </Text>
    </>
  );
  const room = [styles.words, !isCramped && styles.grow];
  return (
    <Column style={!isCramped && styles.row}>
      {action ? (
        <Tappable
          aria-label={`${action.verb} ${title}, ${detail}`}
          onPress={action.run}
          style={room}
        >
          {words}
        </Tappable>
      ) : (
        <Column style={room}>{words}</Column>
      )}
      {'on' in item && (
        <Row gap="xs" wrap={isCramped}>
          {isDue && (
            <Pill
              label="Later"
              name={`Later: ${item.text}`}
              onPress={() => give(later(item, env), `Put off until tomorrow: ${title}`)}
            />
          )}
          <Pill
            label="Done"
            name={`Done: ${item.text}`}
            icon={isDue ? undefined : Check}
            tone={isDue ? 'accent' : 'plain'}
            onPress={() => give(done(item, env), `Noted in the journal: ${title}`)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themed(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { justifyContent: 'center', paddingVertical: space.sm },
  grow: { flex: 1 },
}));
