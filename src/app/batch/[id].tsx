import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BatchScreen } from '@/features/batch/BatchScreen';
import { WithBatch } from '@/features/batch/WithBatch';

export default function BatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBatch id={id}>{(batch) => <BatchScreen key={id} batch={batch} />}</WithBatch>;
}
