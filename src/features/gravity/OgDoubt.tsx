import type { ReactElement } from 'react';

import type { Batch, Reading } from '@/domain/batch';
import type { OgDoubt as Doubt } from '@/domain/cautions';
import { redateOg, saveReading } from '@/domain/edits';
import { ledgerOf } from '@/domain/ledger';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { MenuSheet } from '@/ui/sheet/MenuSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { showError } from '@/ui/toast';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

import { ReadingSheet } from './ReadingSheet';

const DOUBTS = {
  missing: 'This batch has no OG yet, so it has no ABV.',
  beforeBoil: 'The first reading stands as the OG, but it was taken before the boil.',
  datedLate: 'The OG is dated after readings that were taken while it fermented.',
  afterPitch: 'The first reading stands as the OG, but it was taken over 24 hours after the pitch.',
};

// The OG is among the first few. Any other reading can be marked in its own sheet.
const CANDIDATES = 8;

export function OgDoubt({ batch, doubt }: { batch: Batch; doubt: Doubt }): ReactElement {
  const { open } = useSheets();
  const { edit } = useWrites();
  const display = useDisplay();

  const mark = (reading: Reading): void =>
    void edit(batch.id, saveReading({ ...reading, role: 'og' })).catch(showError);
  const add = (): void => open(<ReadingSheet batch={batch} role="og" />);
  const choose = (): void => {
    const candidates = ledgerOf(batch)
      .slice(0, CANDIDATES)
      .map((reading) => ({
        // What a Brix reading comes to depends on which one is the OG.
        label: (reading.refractometer && display.uncorrected(reading)) ?? display.gravity(reading),
        detail: display.when(reading.takenAt),
        onPress: () => mark(reading),
      }));
    open(
      <MenuSheet
        title="Which reading is the OG?"
        items={[...candidates, { label: 'None of these: add it', onPress: add }]}
      />,
    );
  };

  const redate = (): void => void edit(batch.id, redateOg).catch(showError);
  const remedies = {
    missing: { label: 'Add the OG', onPress: add },
    beforeBoil: { label: 'Mark the OG', onPress: choose },
    afterPitch: { label: 'Mark the OG', onPress: choose },
    datedLate: { label: 'Move it to the start', onPress: redate },
  };

  return (
    <Notice tone="warning" text={DOUBTS[doubt]}>
      <Button kind="secondary" {...remedies[doubt]} />
    </Notice>
  );
}
