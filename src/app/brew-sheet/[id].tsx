import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WithBatch } from '@/features/batch/WithBatch';
import { BrewSheetScreen } from '@/features/brew-sheet/BrewSheetScreen';
import { ProGate } from '@/features/pro/ProGate';

export default function BrewSheetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProGate>
      <WithBatch id={id}>{(batch) => <BrewSheetScreen batch={batch} />}</WithBatch>
    </ProGate>
  );
}
