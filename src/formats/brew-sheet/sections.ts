import {
  type Batch,
  type Ingredient,
  type Reminder,
  type Tasting,
  TOP_RATING,
} from '@/domain/batch';
import { type Stock, stocksOf, stockText } from '@/domain/cellar';
import { inOrderOfUse, timingText } from '@/domain/ingredients';
import { measurementsText } from '@/domain/measurements';
import { packageText, primingText } from '@/domain/packages';
import { ownRemindersOf } from '@/domain/reminders';
import { tastingsOf } from '@/domain/tastings';
import { HOT_STEPS, isBeer, lengthText, type TimelineRow, timelineOf } from '@/domain/timeline';
import { listed, STEP_NAMES, UNKNOWN } from '@/domain/words';

import { below, beside, type Block, cell, heading, paragraph, type Setter } from './blocks';
import { columnWidth } from './columns';
import { isShortStyle } from './head';
import { type Page, someOf } from './page';
import type { Type } from './style';

// The sections that share the two columns under the figures. Each is a heading and its blocks.

type Context = Page & { set: Setter };

const WIDTH = columnWidth(2);
const LABEL_WIDTH = 26;
const STEP_WIDTH = 14;
const QUIET = { look: 'quiet' };

const remarkOn = (shown: unknown[], all: unknown[], noun: string): string | false =>
  shown.length < all.length && someOf(shown.length, all.length, noun);

function labelled(
  label: string | null,
  text: string | null | undefined,
  { set }: Context,
): Block[] {
  const lines = set(text, WIDTH - LABEL_WIDTH);
  return text ? [beside(() => cell(label, LABEL_WIDTH, QUIET), LABEL_WIDTH, lines)] : [];
}

function ingredientRow(ingredient: Ingredient, context: Context): Block[] {
  const { text, addedAt } = ingredient;
  const added = addedAt && `(added ${context.display.when(addedAt, context.brewDate)})`;
  return labelled(timingText(ingredient) ?? 'Ingredient', listed(' ', text, added), context);
}

function plan(batch: Batch, context: Context): Block[] {
  const { style, yeast, fermenter, mashMinutes: mash, boilMinutes: boil } = batch;
  const all = inOrderOfUse(batch.ingredients);
  const shown = all.slice(0, context.items);
  const lengths = listed(
    ' · ',
    mash != null && `Mash ${mash} min`,
    boil != null && `Boil ${boil} min`,
  );
  const rows = [
    ...labelled('Style', isShortStyle(style) ? null : style, context),
    ...labelled('Yeast', yeast, context),
    ...labelled('Fermenter', fermenter, context),
    ...labelled('Lengths', lengths, context),
    ...shown.flatMap((ingredient) => ingredientRow(ingredient, context)),
  ];
  return rows.length > 0 ? [heading('Plan', remarkOn(shown, all, 'ingredient')), ...rows] : [];
}

function stepRow(row: TimelineRow, { display, brewDate, set }: Context): Block {
  const { kind, step, stampedAt, note, isOutOfOrder } = row;
  const extra = step?.extraMinutes && `${step.extraMinutes} min added`;
  const measured = listed(' · ', measurementsText(step, display), extra);
  const half = (WIDTH - STEP_WIDTH) / 2;
  const stamp = () => [
    cell(STEP_NAMES[kind], STEP_WIDTH, { face: 'bold' }),
    cell(stampedAt ? display.when(stampedAt, brewDate) : UNKNOWN, half),
    cell(isOutOfOrder ? 'out of order' : lengthText(row), half, { look: 'quiet right' }),
  ];
  const measurements = () => [cell('', STEP_WIDTH), cell(measured, WIDTH - STEP_WIDTH)];
  const rows = measured ? [stamp, measurements] : [stamp];
  return below(rows, STEP_WIDTH, set(note, WIDTH - STEP_WIDTH));
}

function brewDay(batch: Batch, context: Context): Block[] {
  const isWanted = ({ kind, stampedAt, note, step }: TimelineRow): boolean =>
    isBeer(batch) ||
    !HOT_STEPS.includes(kind) ||
    !!(stampedAt || note || measurementsText(step, context.display));
  const rows = timelineOf(batch).filter(isWanted);
  return [heading('Brew day'), ...rows.map((row) => stepRow(row, context))];
}

function packageRows(stock: Stock, context: Context): Block[] {
  const { display } = context;
  const { pack } = stock;
  const { primingInputs: inputs } = pack;
  const target =
    inputs &&
    `${display.number(inputs.targetVolumes)} volumes in ${display.volume(inputs)} at ${display.temperature(inputs)}`;
  const contents = listed(
    ' · ',
    packageText(pack, display),
    stock.takings.length > 0 && stockText(stock),
  );
  return [
    ...labelled('Container', contents, context),
    ...labelled('Priming', primingText(pack, display), context),
    ...labelled('Primed for', target, context),
  ];
}

function packaging(batch: Batch, context: Context): Block[] {
  const { display, set, items } = context;
  if (!batch.packaging)
    return [heading('Packaging'), paragraph(set('No packaging recorded.', WIDTH), 'quiet')];
  const { packagedAt, readyOn, notes } = batch.packaging;
  const all = stocksOf(batch);
  const shown = all.slice(0, items);
  return [
    heading('Packaging', remarkOn(shown, all, 'package')),
    ...labelled('Packaged', packagedAt ? display.day(packagedAt) : UNKNOWN, context),
    ...labelled('Ready to drink', readyOn && display.day(readyOn), context),
    ...shown.flatMap((stock) => packageRows(stock, context)),
    ...(notes ? [below([], 0, set(notes, WIDTH))] : []),
  ];
}

function reminderRow({ text, day, dueOn, laterOn, doneAt }: Reminder, context: Context): Block[] {
  const dayText = (when: string): string => context.display.day(when, context.brewDate);
  const due = day == null ? dueOn && dayText(dueOn) : `Day ${day}`;
  const state = doneAt
    ? `(done ${dayText(doneAt)})`
    : laterOn && `(put off to ${dayText(laterOn)})`;
  return labelled(due ?? UNKNOWN, listed(' ', text, state), context);
}

function reminders(batch: Batch, context: Context): Block[] {
  const all = ownRemindersOf(batch);
  const shown = all.slice(0, context.items);
  const rows = shown.flatMap((reminder) => reminderRow(reminder, context));
  return rows.length > 0 ? [heading('Reminders', remarkOn(shown, all, 'reminder')), ...rows] : [];
}

function tastingRow({ tastedOn, rating, note, nextTime }: Tasting, context: Context): Block {
  const stars = rating ? '★'.repeat(rating).padEnd(TOP_RATING, '☆') : null;
  const head = () => [
    cell(context.display.day(tastedOn), LABEL_WIDTH),
    cell(stars, LABEL_WIDTH, { look: 'mark' }),
  ];
  const lesson = nextTime && `Next time: ${nextTime}`;
  return below([head], 0, context.set(listed('\n', note, lesson), WIDTH));
}

function tastings(batch: Batch, context: Context): Block[] {
  const all = tastingsOf(batch);
  const shown = all.slice(-context.items);
  const remark = remarkOn(shown, all, 'tasting');
  const rows = shown.map((tasting) => tastingRow(tasting, context));
  return rows.length > 0 ? [heading('Tasting notes', remark && `Latest ${remark}`), ...rows] : [];
}

/** In the order in which things happen. A section with nothing to say is left out. */
export function sectionsOf(batch: Batch, page: Page, type: Type): Block[][] {
  const context = { ...page, set: page.setterIn(type) };
  return [plan, brewDay, reminders, packaging, tastings]
    .map((section) => section(batch, context))
    .filter((blocks) => blocks.length > 0);
}
