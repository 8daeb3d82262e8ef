import type { ReactElement } from 'react';

import type { Batch, Reading } from '@/domain/batch';
import { ogDoubtOf } from '@/domain/cautions';
import { saveReading } from '@/domain/edits';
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

export function OgDoubt({ batch }: { batch: Batch }): ReactElement | null {
  const { open } = useSheets();
  const { edit } = useWrites();
  const display = useDisplay();
  const doubt = ogDoubtOf(batch);
  if (!doubt) return null;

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

  return (
    <Notice tone="warning" text={DOUBTS[doubt]}>
      {doubt === 'missing' ? (
        <Button label="Add the OG" kind="secondary" onPress={add} />
      ) : (
        <Button label="Mark the OG" kind="secondary" onPress={choose} />
      )}
    </Notice>
  );
}
