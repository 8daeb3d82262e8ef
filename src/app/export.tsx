import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WithBatch } from '@/features/batch/WithBatch';
import { ExportScreen } from '@/features/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { batch: id } = useLocalSearchParams<{ batch?: string }>();
  if (!id) return <ExportScreen />;
  return <WithBatch id={id}>{(batch) => <ExportScreen batch={batch} />}</WithBatch>;
}
