import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompareScreen } from '@/features/compare/CompareScreen';
import { ProGate } from '@/features/pro/ProGate';

export default function CompareRoute(): ReactElement {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  return (
    <ProGate>
      <CompareScreen given={ids ? String(ids).split(',') : []} />
    </ProGate>
  );
}
