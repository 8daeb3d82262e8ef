import type { ReactElement } from 'react';

import { CompareScreen } from '@/features/compare/CompareScreen';
import { ProGate } from '@/features/pro/ProGate';

export default function CompareRoute(): ReactElement {
  return (
    <ProGate>
      <CompareScreen />
    </ProGate>
  );
}
