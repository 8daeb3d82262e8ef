import { type ReactElement, useDeferredValue, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { parseName, parseNumber, readChanges, unlessBlank } from '@/domain/parse';
import { counted } from '@/domain/words';
import { closeUp, labelCountOf, labelSheets, MOST_LABELS } from '@/formats/labels';
import { DESIGN_NAMES, SHAPE_NAMES } from '@/formats/labels/designs';
import { labelOf } from '@/formats/labels/label';
import { type Layout, perSheet, SHAPES } from '@/formats/labels/sheet';
import { type Paper, PAPER_POINTS } from '@/formats/paper';
import { Fold } from '@/ui/Fold';
import { PagePreview } from '@/ui/PagePreview';
import { Page, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { NumberField, TextField } from '@/ui/fields/TextField';
import { ChoiceField } from '@/ui/fields/choices';
import { Column } from '@/ui/layout';
import { View } from '@/ui/plain';
import { showError } from '@/ui/toast';

import { useChangeSettings, useDisplay } from '../display/DisplayProvider';
import { PrintActions } from '../printing/PrintActions';

import { useLayout } from './use-layout';

const PAPER_NAMES: Record<Paper, string> = { A4: 'A4', Letter: 'US Letter' };
const COUNT_RANGE = { min: 1, max: MOST_LABELS };
const PIXELS_PER_POINT = 4 / 3;
// A cap shows narrower, so that the preview keeps its height.
const PREVIEW_WIDTHS = { bottle: '100%', cap: '69%' } as const;

interface Props {
  batch: Batch;
  layout: Layout;
  onChoose(change: Partial<Layout>): void;
}

function Labels({ batch, layout, onChoose }: Props): ReactElement {
  const display = useDisplay();
  const changeSettings = useChangeSettings();
  const { design, shape, paper } = layout;
  const [typed, setTyped] = useState<{ count?: string; brewer?: string }>({});
  const values = {
    count: typed.count ?? String(labelCountOf(batch, shape)),
    brewer: typed.brewer ?? display.settings.brewerName,
  };
  const { changes, errors } = readChanges<typeof values, { count: number; brewer: string }>(
    values,
    {},
    {
      count: (text) => ({ count: parseNumber(text, COUNT_RANGE, 0, display) }),
      brewer: (text) => ({ brewer: unlessBlank(text, () => parseName(text)) }),
    },
  );
  const { count = 1, brewer = '' } = changes;
  const shown = labelOf(batch, display, useDeferredValue(brewer));
  const { width, height } = SHAPES[shape];
  const points = PAPER_POINTS[paper];
  const sheets = counted(Math.ceil(count / perSheet(shape)), 'sheet');

  // The name is stored first, since the app may be closed from the print dialog.
  const makeHtml = async (): Promise<string> => {
    if (brewer !== display.settings.brewerName) {
      await changeSettings({ brewerName: brewer }).catch(showError);
    }
    return labelSheets({ ...shown, brewer }, count, layout);
  };

  return (
    <Page
      footer={
        <PrintActions
          title={`Labels ${batch.name}`}
          paper={paper}
          makeHtml={makeHtml}
          disabled={Object.keys(errors).length > 0}
        />
      }
    >
      <View style={{ alignSelf: 'center', width: PREVIEW_WIDTHS[shape] }}>
        <PagePreview
          html={closeUp(shown, layout)}
          size={{ width, height }}
          label={`A ${shape} label of ${batch.name}, in the design ${DESIGN_NAMES[design]}`}
        />
      </View>
      <Column gap="lg">
        <ChoiceField
          label="Design"
          options={DESIGN_NAMES}
          value={design}
          onChange={(chosen) => onChoose({ design: chosen })}
        />
        <ChoiceField
          label="Goes on"
          options={SHAPE_NAMES}
          value={shape}
          onChange={(chosen) => onChoose({ shape: chosen })}
        />
        <ChoiceField
          label="Paper"
          options={PAPER_NAMES}
          value={paper}
          onChange={(chosen) => onChoose({ paper: chosen })}
        />
        <NumberField
          label="How many"
          inputMode="numeric"
          value={values.count}
          onChange={(text) => setTyped({ ...typed, count: text })}
          hint={`${sheets}, at ${perSheet(shape)} to a sheet.`}
          error={errors.count}
        />
        <TextField
          label="Brewer’s name"
          placeholder="Optional"
          autoCapitalize="words"
          value={values.brewer}
          onChange={(text) => setTyped({ ...typed, brewer: text })}
          error={errors.brewer}
        />
        <Text variant="small" color="muted">
          Print at 100% on plain or whole-sheet sticker paper, and cut along the marks.
        </Text>
        <Fold label="Show the sheet">
          <PagePreview
            html={labelSheets(shown, Math.min(count, perSheet(shape)), layout)}
            size={{
              width: points.width * PIXELS_PER_POINT,
              height: points.height * PIXELS_PER_POINT,
            }}
            label="The first sheet"
          />
        </Fold>
      </Column>
    </Page>
  );
}

export function LabelsScreen({ batch }: { batch: Batch }): ReactElement {
  const [layout, choose] = useLayout();
  return (
    <Screen title="Labels">
      {layout && <Labels batch={batch} layout={layout} onChoose={choose} />}
    </Screen>
  );
}
