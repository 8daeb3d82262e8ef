import type { ReactElement } from 'react';

import { FiguresScreen } from '@/features/figures/FiguresScreen';
import { ProGate } from '@/features/pro/ProGate';

export default function FiguresRoute(): ReactElement {
  return (
    <ProGate>
      <FiguresScreen />
    </ProGate>
  );
}
