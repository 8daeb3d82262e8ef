import Plus from '@lucide/icons/icons/plus';
import Trash from '@lucide/icons/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import type { Batch, Packaging } from '@/domain/batch';
import { savePackaging } from '@/domain/edits';
import { addDays, isDay } from '@/domain/time';
import { counted } from '@/domain/words';
import { env } from '@/platform/env';
import { Button, IconButton } from '@/ui/Button';
import { Pill } from '@/ui/Pill';
import { Page } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { TextField } from '@/ui/fields/TextField';
import { SaveButton, useForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { useAskBeforeLeaving } from '@/ui/sheet/use-ask-before-leaving';
import { themed } from '@/ui/theme';

import { useDisplay, useToday } from '../display/DisplayProvider';
import { DayField } from '../display/date-fields';
import { useWrites } from '../log/queries';

import { PackageFields } from './PackageFields';
import type { PackageValues } from './package-form';
import { blankFurtherValues, packagingValuesOf, readPackaging } from './packaging-form';

const READY_WEEKS = [1, 2, 4];

interface Props {
  batch: Batch;
  header: ReactNode;
  onDone(): void;
  children: ReactNode;
}

export function PackagingForm({ batch, header, onDone, children }: Props): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const today = useToday();
  const { edit } = useWrites();
  const original: Packaging = batch.packaging ?? {
    batchId: batch.id,
    container: 'bottles',
    priming: 'none',
    packagedAt: today,
  };
  const form = useForm(
    packagingValuesOf(original, display, batch.packages),
    (values) => readPackaging(values, original, display, batch.packages),
    ({ packaging, further }) => {
      const packages = further.map(({ pack }) => pack);
      return edit(batch.id, savePackaging(packaging, packages)).then(onDone);
    },
  );
  const { values, draft, field, set } = form;
  const askFirst = useAskBeforeLeaving(form.isDirty);

  const changeFirst = (changed: Partial<PackageValues>): void => {
    for (const key of Object.keys(changed) as (keyof PackageValues)[]) set(key, changed[key]!);
  };
  const furtherPackages = values.further.map((typed, index) => {
    const name = `Package ${index + 2}`;
    const replaceWith = (...others: typeof values.further): void =>
      set(
        'further',
        values.further.flatMap((each) => (each === typed ? others : each)),
      );
    return (
      <Column key={typed.id} role="group" aria-label={name} gap="lg">
        <Row style={styles.packageHead}>
          <Heading style={styles.grow}>{name}</Heading>
          <IconButton
            label={`Remove ${name.toLowerCase()}`}
            icon={Trash}
            color="muted"
            onPress={() => replaceWith()}
          />
        </Row>
        <PackageFields
          batch={batch}
          values={typed}
          draft={draft.further[index]!}
          onChange={(changed) => replaceWith({ ...typed, ...changed })}
        />
      </Column>
    );
  });
  const addPackage = (): void =>
    set('further', [...values.further, blankFurtherValues(env.newId(), batch.id, display)]);

  return (
    <Page footer={<SaveButton form={form} />}>
      {header}
      <Column gap="lg">
        <PackageFields
          batch={batch}
          values={values}
          draft={{ pack: draft.packaging, errors: draft.errors }}
          onChange={changeFirst}
        />
        {furtherPackages}
        <Column>
          <Button label="Add another package" kind="link" icon={Plus} onPress={addPackage} />
          {batch.stage === 'fermenting' && (
            <Text variant="small" color="muted">
              Packaging only part of it? Choose Split in the menu first.
            </Text>
          )}
        </Column>
        <DayField label="Packaged" isPast {...field('packagedAt')} />
        <Column gap="xs">
          <DayField label="Ready to drink" clearable {...field('readyOn')} />
          <Row wrap style={styles.shortcuts}>
            {READY_WEEKS.map((weeks) => (
              <Pill
                key={weeks}
                label={counted(weeks, 'week')}
                name={`Ready in ${counted(weeks, 'week')}`}
                disabled={!isDay(values.packagedAt)}
                onPress={() => set('readyOn', addDays(values.packagedAt, weeks * 7))}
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

const useStyles = themed((colors) => ({
  packageHead: { borderBottomWidth: 1, borderColor: colors.rule },
  grow: { flex: 1 },
  shortcuts: { rowGap: 0 },
}));
