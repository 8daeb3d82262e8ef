import { type ReactElement, type ReactNode, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { Page } from '@/ui/Screen';

import { Shelves } from '../cellar/Shelves';
import { BatchLabel } from '../labels/BatchLabel';

import { Docket } from './Docket';
import { PackagingForm } from './PackagingForm';
import { Tastings } from './Tastings';

export function PackagingTab({ batch, header }: { batch: Batch; header: ReactNode }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);

  if (!batch.packaging || isEditing) {
    return (
      <PackagingForm batch={batch} header={header} onDone={() => setIsEditing(false)}>
        {!!batch.tastings?.length && !isEditing && <Tastings batch={batch} />}
      </PackagingForm>
    );
  }
  return (
    <Page>
      {header}
      <BatchLabel batch={batch} />
      <Shelves batch={batch} />
      <Tastings batch={batch} />
      <Docket batch={batch} packaging={batch.packaging} onEdit={() => setIsEditing(true)} />
    </Page>
  );
}
