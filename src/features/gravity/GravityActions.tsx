import Bell from '@lucide/icons/icons/bell';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/domain/batch';
import { Button } from '@/ui/Button';
import { type Glyph, Icon } from '@/ui/Icon';
import { Footer } from '@/ui/Screen';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { space, useIsCramped } from '@/ui/theme';

import { ReminderSheet } from '../reminders/ReminderSheet';

import { EntrySheet } from './EntrySheet';
import { ReadingSheet } from './ReadingSheet';

/** Narrow, so that it shares a line with the main action. In large text only its icon shows. */
function SideAction(props: { label: string; icon: Glyph; onPress(): void }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Tappable aria-label={props.label} onPress={props.onPress} style={styles.side}>
      <Icon glyph={props.icon} size={22} color="accentInk" />
      {!isCramped && (
        <Text variant="caption" color="accentInk">
          {props.label}
        </Text>
      )}
    </Tappable>
  );
}

export function GravityActions({ batch }: { batch: Batch }): ReactElement {
  const { open } = useSheets();
  const isCramped = useIsCramped();
  return (
    <Footer>
      <Row>
        <SideAction
          label="Add note"
          icon={NotebookPen}
          onPress={() => open(<EntrySheet batch={batch} />)}
        />
        {batch.stage !== 'archived' && (
          <SideAction
            label="Remind me"
            icon={Bell}
            onPress={() => open(<ReminderSheet batch={batch} />)}
          />
        )}
        <Button
          label="Add reading"
          icon={isCramped ? undefined : Plus}
          style={styles.main}
          onPress={() => open(<ReadingSheet batch={batch} />)}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  side: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 2 },
  main: { flex: 1, paddingHorizontal: space.sm },
});
