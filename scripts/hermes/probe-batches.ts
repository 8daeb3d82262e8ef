import { agendaOf, nextThingOf } from '@/domain/agenda';
import type { Batch } from '@/domain/batch';
import { ogDoubtOf } from '@/domain/cautions';
import { restOf, stocksOf, stockText } from '@/domain/cellar';
import { changeOf } from '@/domain/changes';
import { faultIn } from '@/domain/checks';
import { describeFault } from '@/domain/checks/fault';
import { alarmsOf, brewDayOf, countdownAt } from '@/domain/countdown';
import { curveOf, dayAxis, gravityAxis, temperatureAxis } from '@/domain/curve';
import type { Display } from '@/domain/display';
import * as edits from '@/domain/edits';
import { done, later } from '@/domain/edits/reminders';
import { abvSoFar, additionsNote } from '@/domain/figure-words';
import { figuresOf, warningsOf } from '@/domain/figures';
import { glanceOf } from '@/domain/glance';
import { journalOf } from '@/domain/journal';
import { ledgerOf } from '@/domain/ledger';
import { brewAgain, splitOff } from '@/domain/lineage';
import { measurementsText } from '@/domain/measurements';
import { mergeBatch } from '@/domain/merge';
import { describeConflict } from '@/domain/merge/wording';
import { pendingOf } from '@/domain/notifications';
import { packagesOf, packageText } from '@/domain/packages';
import { lateOgTimeOf } from '@/domain/placing';
import { doseText, excessText, primingCautionText, workingText } from '@/domain/priming';
import { searchTextOf } from '@/domain/records/search';
import { openRisesOf } from '@/domain/rises';
import { summaryOf } from '@/domain/summary';
import { lessonsOf } from '@/domain/tastings';
import { nameSortKey } from '@/domain/text';
import { instantOf, MINUTE_MS } from '@/domain/time';
import { lengthText, timelineOf } from '@/domain/timeline';
import { brewSheets } from '@/formats/brew-sheet';
import { labelSheets } from '@/formats/labels';
import { type Design, DESIGN_NAMES } from '@/formats/labels/designs';
import { labelOf } from '@/formats/labels/label';

import { report } from './report';
import { envAt, NOW, TODAY } from './setting';

const withoutTypefaces = (page: string): string => page.replace(/base64,[\w+/=]+/g, '');

/** What the app works out from a batch, by the topic that a difference is reported under. */
const TOPICS: Record<string, (batch: Batch, display: Display) => unknown> = {
  checks: (batch) =>
    [batch, { ...batch, volumeL: -1 }, { ...batch, steps: [{}] }].map((one) => {
      const fault = faultIn(one);
      return fault && describeFault(fault, 'batches[0]', one);
    }),
  summary(batch, display) {
    const summary = summaryOf(batch);
    const words = [glanceOf(summary, TODAY, display), nextThingOf(summary, TODAY)];
    return [summary, words, searchTextOf(batch), nameSortKey(batch.name)];
  },
  figures: (batch, display) => [
    figuresOf(batch),
    [additionsNote(figuresOf(batch)), abvSoFar(figuresOf(batch), display)],
    warningsOf(figuresOf(batch), TODAY),
    [ogDoubtOf(batch), openRisesOf(batch), lateOgTimeOf(batch)],
  ],
  ledger: (batch, display) => [
    journalOf(batch),
    ledgerOf(batch).map((reading, at, all) => [
      display.when(reading.takenAt, TODAY),
      display.gravity(reading),
      display.change(all[at - 1], reading),
      display.temperature(reading),
    ]),
  ],
  curve(batch, display) {
    const curve = curveOf(batch, display);
    if (curve.gravity.length === 0) return curve;
    const up = gravityAxis(curve.gravity, display);
    return [curve, up, dayAxis(curve.gravity), temperatureAxis(curve.temperature, up, display)];
  },
  'brew day'(batch, display) {
    const brewDay = brewDayOf(batch);
    return [
      timelineOf(batch).map((row) => [row, lengthText(row)]),
      batch.steps.map((step) => measurementsText(step, display)),
      brewDay &&
        [0, 7, 500].map((minutes) => countdownAt(brewDay, brewDay.startedAt + minutes * MINUTE_MS)),
    ];
  },
  schedule(batch) {
    const of = { batchId: batch.id, name: batch.name };
    const alarms = alarmsOf(brewDayOf(batch)).map((alarm) => ({ ...alarm, ...of }));
    const items = agendaOf(batch).map((item) => ({ ...item, ...of }));
    const answers = items.flatMap((item) => [done(item, envAt(NOW)), later(item, envAt(NOW))]);
    const pending = pendingOf(alarms, items, 2, instantOf('2026-01-01'));
    return [pending, answers.map(({ edit }) => agendaOf(edit(batch)))];
  },
  cellar: (batch, display) => [
    [primingCautionText(batch), lessonsOf(batch)],
    stocksOf(batch).map((stock) => [stockText(stock), restOf(stock, envAt(NOW))]),
    packagesOf(batch).map((pack) => [
      [packageText, doseText, workingText].map((text) => text(pack, display)),
      excessText(pack, batch, display),
    ]),
  ],
  lineage: (batch) => [
    brewAgain(batch, [batch.name], envAt(NOW)),
    splitOff(batch, { name: 'Cherry half', volumeL: 5, takesTasks: true }, envAt(NOW)),
  ],
  edits: (batch) =>
    [
      edits.changeStep('pitch', { stampedAt: NOW }, envAt(NOW)),
      edits.extendStep('boil', envAt(NOW)),
      edits.saveReading({ id: 'new', batchId: batch.id, takenAt: NOW, sg: 1.061, role: 'og' }),
      edits.redateOg,
      edits.removePackaging,
      edits.unarchive,
    ].map((edit) => changeOf(batch, edit(batch))),
  'brew sheet': (batch, display) => withoutTypefaces(brewSheets([batch], display, TODAY)),
  labels(batch, display) {
    const label = labelOf(batch, display, display.settings.brewerName);
    return (Object.keys(DESIGN_NAMES) as Design[]).flatMap((design) =>
      (['bottle', 'cap'] as const).map((shape) =>
        withoutTypefaces(labelSheets(label, 1, { design, shape, paper: 'A4' })),
      ),
    );
  },
};

export async function probeBatch(name: string, batch: Batch, display: Display): Promise<void> {
  for (const [topic, work] of Object.entries(TOPICS)) {
    await report(`${name}: ${topic}`, () => work(batch, display));
  }
}

export async function probeMerge(phone: Batch, file: Batch, display: Display): Promise<void> {
  for (const winner of ['phone', 'file'] as const) {
    await report(`${phone.id}: merged, keeping the ${winner}'s`, () => {
      const { batch, conflicts } = mergeBatch(phone, file, winner);
      const words = conflicts.map((conflict) => describeConflict(conflict, display));
      return [batch, words, changeOf(phone, batch)];
    });
  }
}
