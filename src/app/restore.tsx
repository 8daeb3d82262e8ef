import type { ReactElement } from 'react';

import { ProGate } from '@/features/pro/ProGate';
import { RestoreScreen } from '@/features/restore/RestoreScreen';

export default function RestoreRoute(): ReactElement {
  return (
    <ProGate>
      <RestoreScreen />
    </ProGate>
  );
}
