import type { ReactNode } from 'react';
import { Button } from 'react-native';

import { useCheckout } from './useCheckout';

export function Paywall(): ReactNode {
  const { start } = useCheckout();
  return <Button title="Buy" onPress={() => start('buy')} />;
}
