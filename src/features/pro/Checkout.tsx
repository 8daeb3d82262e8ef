import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { useColors } from '@/ui/theme';

import { type Outcome, UNREACHABLE, useCheckout, useProduct } from './use-checkout';

export function OutcomeNotice({ outcome }: { outcome: Outcome }): ReactElement {
  return <Notice text={outcome.text} tone={outcome.isProblem ? 'error' : 'info'} />;
}

/** The store's price, Buy and Restore purchase. Nothing can be bought before its price shows. */
export function Checkout(): ReactElement {
  const colors = useColors();
  const { data: product, isFetching, refetch } = useProduct();
  const { start, busyWith, outcome } = useCheckout();
  const isUnreachable = !product && !isFetching;
  const notice = outcome ?? (isUnreachable ? UNREACHABLE : null);

  return (
    <Column gap="sm">
      {notice && <OutcomeNotice outcome={notice} />}
      {!isUnreachable && (
        <Row wrap style={styles.price}>
          {product ? (
            <Text variant="figure">{product.price}</Text>
          ) : (
            <ActivityIndicator aria-label="Asking the store" color={colors.accentInk} />
          )}
          <Text variant="small" color="muted" align="center">
            {product && (product.charges ? 'once' : 'Nothing is charged in a browser.')}
          </Text>
        </Row>
      )}
      {isUnreachable ? (
        <Button label="Try again" onPress={refetch} />
      ) : (
        <Button
          label="Buy"
          disabled={!product || busyWith === 'restore'}
          busy={busyWith === 'buy'}
          onPress={() => start('buy')}
        />
      )}
      <Button
        label="Restore purchase"
        kind="quiet"
        disabled={busyWith === 'buy'}
        busy={busyWith === 'restore'}
        onPress={() => start('restore')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { minHeight: 32, justifyContent: 'center', rowGap: 0 },
});
