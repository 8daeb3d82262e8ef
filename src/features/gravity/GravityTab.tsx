import FlaskConical from '@lucide/icons/icons/flask-conical';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Batch } from '@/domain/batch';
import { ogDoubtOf } from '@/domain/cautions';
import { FIGURE_MEANINGS } from '@/domain/figure-words';
import { openRisesOf } from '@/domain/rises';
import { useTextScale } from '@/platform/text-scale';
import { Page } from '@/ui/Screen';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/states';

import { Siblings } from '../lineage/Siblings';
import { BatchReminders } from '../reminders/BatchReminders';

import { GravityActions } from './GravityActions';
import { GravityCurve } from './GravityCurve';
import { Ledger } from './Ledger';
import { OgDoubt } from './OgDoubt';
import { RiseQuestion } from './RiseQuestion';

// On a lower screen anything above the ledger would push its newest row out of sight.
const TALL = 840;

/** One at a time, and the OG first, since a rise is measured from it. */
function questionFor(batch: Batch): ReactElement | null {
  const doubt = ogDoubtOf(batch);
  if (doubt) return <OgDoubt batch={batch} doubt={doubt} />;
  const rises = openRisesOf(batch);
  return rises.length > 0 ? <RiseQuestion batchId={batch.id} rises={rises} /> : null;
}

export function GravityTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const height = useWindowDimensions().height / useTextScale();
  const question = questionFor(batch);
  const curve = <GravityCurve batch={batch} />;
  const isTall = height >= TALL;

  return (
    <>
      {batch.readings.length === 0 && !batch.journal?.length ? (
        <Page>
          {header}
          <BatchReminders batch={batch} />
          <EmptyState
            icon={FlaskConical}
            title="No readings yet"
            text={`Take the first one just before you pitch the yeast.\n\n${FIGURE_MEANINGS.og} ${FIGURE_MEANINGS.fg}`}
          />
        </Page>
      ) : (
        <Ledger
          batch={batch}
          header={
            <Column gap="md">
              {header}
              {isTall && (question ?? curve)}
            </Column>
          }
          urgent={!isTall && question}
          aside={
            <>
              {(!isTall || question) && curve}
              <BatchReminders batch={batch} />
              <Siblings batch={batch} />
            </>
          }
        />
      )}
      <GravityActions batch={batch} />
    </>
  );
}
