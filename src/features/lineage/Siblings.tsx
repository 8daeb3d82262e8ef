import Split from '@lucide/icons/icons/split';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Batch } from '@/domain/batch';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/layout';

import { useBatch } from '../log/queries';

function Sibling({ id, relation }: { id: string; relation: string }): ReactElement | null {
  const { data: sibling } = useBatch(id);
  if (!sibling) return null;
  return (
    <Pill
      label={`${relation} ${sibling.name}`}
      icon={Split}
      onPress={() => router.push(`/batch/${id}`)}
    />
  );
}

/** Links to the other halves of a split batch. */
export function Siblings({ batch }: { batch: Batch }): ReactElement | null {
  const { splitFrom, splitInto } = batch;
  if (!splitFrom && !splitInto?.length) return null;
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {splitFrom && <Sibling id={splitFrom} relation="Split from" />}
      {splitInto?.map((id) => (
        <Sibling key={id} id={id} relation="Split into" />
      ))}
    </Row>
  );
}
