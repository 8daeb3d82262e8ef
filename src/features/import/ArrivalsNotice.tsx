import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { counted } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';

import { setArchivedArrivals, useArchivedArrivals } from './arrivals';

/** Says on the board where imported batches went, since it does not show archived ones. */
export function ArrivalsNotice({ onShow }: { onShow(): void }): ReactElement | null {
  const count = useArchivedArrivals();
  if (count === 0) return null;
  const dismiss = (): void => setArchivedArrivals(0);
  const show = (): void => {
    dismiss();
    onShow();
  };
  return (
    <Column style={styles.margin}>
      <Notice text={`${counted(count, 'finished batch')} from the import went to Archived.`}>
        <Row wrap>
          <Button label="Show archived" kind="secondary" onPress={show} />
          <Button label="Dismiss" name="Dismiss the import notice" kind="quiet" onPress={dismiss} />
        </Row>
      </Notice>
    </Column>
  );
}

const styles = StyleSheet.create({ margin: { paddingHorizontal: space.lg, paddingTop: space.md } });
