import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import type { ReactElement } from 'react';

import type { Batch, Packaging } from '@/domain/batch';
import { removePackaging } from '@/domain/edits';
import { daysInTank, figuresOf } from '@/domain/figures';
import { type Package, packagesOf, packageText, primingText } from '@/domain/packages';
import { doseText, excessText, workingText } from '@/domain/priming';
import { IconButton } from '@/ui/Button';
import { Fact } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Heading, Text } from '@/ui/Text';
import { Card, Column, Row } from '@/ui/layout';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { useSheets } from '@/ui/sheet/SheetHost';
import { space, themed } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

interface Props {
  batch: Batch;
  packaging: Packaging;
  onEdit(): void;
}

function PackageFacts({ batch, pack }: { batch: Batch; pack: Package }): ReactElement {
  const display = useDisplay();
  const excess = excessText(pack, batch, display);
  const working = [doseText(pack, display), workingText(pack, display)].filter(Boolean);
  return (
    <Column gap="sm" style={useStyles().package}>
      <Fact label="Container" value={packageText(pack, display)} />
      <Fact label="Priming" value={primingText(pack, display)} />
      {working.length > 0 && (
        <Text variant="small" color="muted">
          {working.join('. ')}.
        </Text>
      )}
      {excess && <Notice tone="warning" text={excess} />}
    </Column>
  );
}

export function Docket({ batch, packaging, onEdit }: Props): ReactElement {
  const display = useDisplay();
  const { open } = useSheets();
  const { edit } = useWrites();
  const { packagedAt, readyOn, notes } = packaging;
  const { days } = daysInTank(figuresOf(batch), useToday());

  const askToRemove = (): void =>
    open(
      <ConfirmSheet
        title="Remove packaging"
        text="This erases the docket and the count of what was drunk. Stamps, readings and tasting notes stay, and the stage follows them."
        confirmLabel="Remove"
        danger
        onConfirm={() => edit(batch.id, removePackaging)}
      />,
    );

  return (
    <Card gap="sm">
      <Row style={{ gap: 0, marginTop: -space.md, marginRight: -space.md }}>
        <Heading style={{ flex: 1 }}>Docket</Heading>
        <IconButton label="Remove packaging" icon={Trash} color="muted" onPress={askToRemove} />
        <IconButton label="Edit packaging" icon={Pencil} color="accentInk" onPress={onEdit} />
      </Row>
      {packagesOf(batch).map((pack) => (
        <PackageFacts key={pack.id ?? ''} batch={batch} pack={pack} />
      ))}
      <Fact label="Packaged" value={packagedAt && display.day(packagedAt)} />
      <Fact label="Ready to drink" value={readyOn && display.day(readyOn)} />
      <Fact label="Days in tank" value={days} />
      {!!notes && <Text selectable>{notes}</Text>}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  package: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
}));
