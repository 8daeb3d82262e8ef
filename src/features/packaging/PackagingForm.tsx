import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch, Packaging } from '@/domain/batch';
import { savePackaging } from '@/domain/edits';
import { addDays, isDay } from '@/domain/time';
import { symbolOf } from '@/domain/units';
import { CONTAINER_NAMES, counted, PRIMING_NAMES } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Screen';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { SaveButton, useForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { useSheets } from '@/ui/sheet/SheetHost';
import { useAskBeforeLeaving } from '@/ui/sheet/use-ask-before-leaving';
import { space } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { DayField } from '../display/date-fields';
import { useWrites } from '../log/queries';

import { PrimingSheet } from './PrimingSheet';
import { packagingValuesOf, readPackaging } from './packaging-form';

const READY_WEEKS = [1, 2, 4];

interface Props {
  batch: Batch;
  header: ReactNode;
  onDone(): void;
  children: ReactNode;
}

export function PackagingForm({ batch, header, onDone, children }: Props): ReactElement {
  const display = useDisplay();
  const today = useToday();
  const { open } = useSheets();
  const { edit } = useWrites();
  const original: Packaging = batch.packaging ?? {
    batchId: batch.id,
    container: 'bottles',
    priming: 'none',
    packagedAt: today,
  };
  const form = useForm(
    packagingValuesOf(original, display),
    (values) => readPackaging(values, original, display),
    ({ packaging }) => edit(batch.id, savePackaging(packaging)).then(onDone),
  );
  const { values, draft, field, set } = form;
  const askFirst = useAskBeforeLeaving(form.isDirty);
  const sugar = display.priming(draft.packaging);

  return (
    <Page footer={<SaveButton form={form} />}>
      {header}
      <Column gap="lg">
        <ChoiceField label="Container" options={CONTAINER_NAMES} {...field('container')} />
        <NumberField label="Count" placeholder="Optional" inputMode="numeric" {...field('count')} />
        <ChoiceField label="Priming" options={PRIMING_NAMES} {...field('priming')} />
        {values.priming === 'sugar' && (
          <Column gap="sm">
            <NumberField
              label="Priming sugar"
              unit={symbolOf(display.settings.weightUnit)}
              {...field('sugar', sugar ? `Reads as ${sugar}` : 'Needed when you prime with sugar.')}
            />
            <Button
              label="Work out the sugar"
              kind="secondary"
              icon={Calculator}
              onPress={() =>
                open(<PrimingSheet batch={batch} onUse={(amount) => set('sugar', amount)} />)
              }
            />
          </Column>
        )}
        <DayField label="Packaged" isPast {...field('packagedAt')} />
        <Column gap="sm">
          <DayField label="Ready to drink" clearable {...field('readyOn')} />
          <Row wrap>
            {READY_WEEKS.map((weeks) => (
              <Button
                key={weeks}
                kind="secondary"
                label={counted(weeks, 'week')}
                name={`Ready in ${counted(weeks, 'week')}`}
                disabled={!isDay(values.packagedAt)}
                onPress={() => set('readyOn', addDays(values.packagedAt, weeks * 7))}
                style={styles.shortcut}
              />
            ))}
          </Row>
        </Column>
        <TextField label="Notes" placeholder="Optional" multiline {...field('notes')} />
        {batch.packaging && <Button label="Cancel" kind="quiet" onPress={() => askFirst(onDone)} />}
      </Column>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, paddingHorizontal: space.sm } });
