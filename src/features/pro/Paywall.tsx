import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import ChartLine from '@lucide/icons/icons/chart-line';
import Printer from '@lucide/icons/icons/printer';
import Table from '@lucide/icons/icons/table';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Feature, FeatureLine } from '@/ui/FeatureLine';
import { Page, Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { Column } from '@/ui/layout';
import { space, themed, useIsCramped } from '@/ui/theme';

import { Checkout } from './Checkout';
import { Vignette } from './Vignette';

const FEATURES: Feature[] = [
  {
    icon: Table,
    name: 'Figures board',
    detail: 'ABV, attenuation and days in tank in one sortable table.',
  },
  {
    icon: ChartLine,
    name: 'Compare',
    detail: 'Up to four batches side by side, with their curves overlaid.',
  },
  {
    icon: Printer,
    name: 'Brew sheet',
    detail: 'A whole batch on one A4 page, to print or share as a PDF.',
  },
  { icon: ArchiveRestore, name: 'Restore', detail: 'Bring a JSON backup onto any phone.' },
];

export function Paywall(): ReactElement {
  const styles = useStyles();
  // In large text a pinned checkout would leave no room for what it sells.
  const isCramped = useIsCramped();
  const isTall = useWindowDimensions().height > 800;
  return (
    <Screen title="Batch Log Pro">
      <Page footer={!isCramped && <Checkout />}>
        {isTall && !isCramped && <Vignette />}
        <Column gap="xs">
          <Heading variant={isCramped ? 'heading' : 'title'}>See every batch at once</Heading>
          <Text color="muted">Pay once. No subscription, no account.</Text>
        </Column>
        <Column gap="lg">
          {FEATURES.map((feature) => (
            <FeatureLine key={feature.name} {...feature} />
          ))}
        </Column>
        <Text variant="small" color="muted" style={styles.promise}>
          The log, import and export are always free.
        </Text>
        {isCramped && <Checkout />}
      </Page>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  promise: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.rule },
}));
