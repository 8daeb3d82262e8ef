import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WithBatch } from '@/features/batch/WithBatch';
import { LabelsScreen } from '@/features/labels/LabelsScreen';

export default function LabelsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithBatch id={id}>{(batch) => <LabelsScreen batch={batch} />}</WithBatch>;
}
