import Minus from '@lucide/icons/icons/minus';
import type { ReactElement } from 'react';

import { isKeg } from '@/domain/cellar';
import type { Summary } from '@/domain/summary';
import { Pill } from '@/ui/Pill';

import { useCellar } from './use-cellar';

/** The pills at the foot of a packaged batch's card. */
export function CellarActions({ summary }: { summary: Summary }): ReactElement | null {
  const { id, name, stage, cellar } = summary;
  const { takeOne, finish } = useCellar(id);
  if (stage !== 'packaged' || !cellar || cellar.isFinished) return null;
  return (
    <>
      <Pill label="Finished" name={`Finished: ${name}`} onPress={() => finish(() => true)} />
      {!!cellar.left && (
        <Pill
          label="One drunk"
          name={`One drunk: ${name}`}
          icon={Minus}
          tone="wash"
          onPress={() => takeOne((stock) => !isKeg(stock) && stock.left !== null)}
        />
      )}
    </>
  );
}
