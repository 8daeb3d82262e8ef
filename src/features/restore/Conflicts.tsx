import type { ReactElement } from 'react';

import { describeConflict } from '@/domain/merge/wording';
import { counted } from '@/domain/words';
import type { RestoreMode, RestorePreview } from '@/store/types';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Footer } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { Column, Pair } from '@/ui/layout';
import { View } from '@/ui/plain';
import { space, themed } from '@/ui/theme';

import { useDisplay } from '../display/DisplayProvider';

const LONGEST = 240;
const LEAD_IN = 40;

/** Of two long texts, the stretch where they part. */
function excerpt(text: string, other: string): string {
  if (text.length <= LONGEST) return text;
  let same = 0;
  while (same < text.length && text[same] === other[same]) same++;
  const start = Math.max(0, same - LEAD_IN);
  return `${start > 0 ? '…' : ''}${text.slice(start, start + LONGEST)}${start + LONGEST < text.length ? '…' : ''}`;
}

function Value({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <Text variant="caps" color="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

function Line({ name, conflict }: RestorePreview['conflicts'][number]): ReactElement {
  const { subject, phone, file } = describeConflict(conflict, useDisplay());
  return (
    <Column gap="sm" style={useStyles().line}>
      <View>
        <Text variant="name">{name}</Text>
        <Text variant="smallStrong" color="accentInk">
          {subject}
        </Text>
      </View>
      <Pair>
        <Value label="On the phone" text={excerpt(phone, file)} />
        <Value label="In the backup" text={excerpt(file, phone)} />
      </Pair>
    </Column>
  );
}

interface Props {
  preview: RestorePreview;
  onChoose(mode: RestoreMode): void;
}

/** Every value in which the phone and the backup differ, and the one choice that settles them. */
export function Conflicts({
  preview: { conflicts, conflictCount },
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const unlisted = conflictCount - conflicts.length;
  return (
    <>
      <List
        data={conflicts}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <Line {...item} />}
        ListHeaderComponent={
          <Column gap="xs" style={styles.header}>
            <Heading>{counted(conflictCount, 'difference')}</Heading>
            <Text variant="small" color="muted">
              Choose whose values stay. Whatever only one side has is kept either way.
            </Text>
          </Column>
        }
        ListFooterComponent={
          unlisted > 0 ? <Text color="muted">{`And ${unlisted} more.`}</Text> : null
        }
      />
      <Footer>
        <Button label="Keep the phone’s" kind="secondary" onPress={() => onChoose('keepPhones')} />
        <Button
          label="Take the backup’s"
          kind="secondary"
          onPress={() => onChoose('takeBackups')}
        />
      </Footer>
    </>
  );
}

const useStyles = themed((colors) => ({
  list: { padding: space.lg },
  header: { paddingBottom: space.md },
  line: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.rule },
}));
