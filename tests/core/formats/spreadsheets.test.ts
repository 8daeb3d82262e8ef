import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { faultIn } from '@/domain/checks';
import { daysInTank, figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import { hasTime, instantOf } from '@/domain/time';

import { aBatch, testEnv } from '../../support/batches';
import { imported, TODAY } from '../../support/import/files';
import { actions, play } from '../../support/safety/actions';
import { threeBatches } from '../../support/safety/full-batch';
import { csvOf, workbookOf } from '../../support/spreadsheets';
import { testLog, testSetup } from '../../support/sqlite';

test('the CSV has a mark, the fixed header, CRLF, UTC and a row for a batch with no readings', () => {
  const pale = aBatch({
    style: 'APA',
    method: 'extract',
    readings: [
      { sg: 1.018, takenAt: '2026-03-02T20:40:00+01:00', tempC: -1.5, note: 'dry hop, "lots"' },
      { sg: 1.05, takenAt: null, role: 'og' },
      { sg: 1.01, takenAt: '2026-03-09', role: 'fg' },
    ],
  });
  const planned = aBatch({ name: '=1+1', style: '@home', method: null });
  expect(csvOf([pale, planned])).toBe(
    [
      '\uFEFFbatch_id,batch_name,style,method,stage,reading_time,sg,temp_c,role,note,og,fg,abv,attenuation',
      `${pale.id},Kitchen Pale,APA,extract,fermenting,,1.050,,og,,1.050,1.010,5.3,80`,
      `${pale.id},Kitchen Pale,APA,extract,fermenting,2026-03-02T19:40:00Z,1.018,-1.5,none,"dry hop, ""lots""",1.050,1.010,5.3,80`,
      `${pale.id},Kitchen Pale,APA,extract,fermenting,2026-03-09,1.010,,fg,,1.050,1.010,5.3,80`,
      `${planned.id},'=1+1,'@home,,planned,,,,,,,,,`,
      '',
    ].join('\r\n'),
  );
});

test('the workbook holds real numbers and dates, and text that is never a formula', () => {
  const batch = aBatch({
    name: '=A1<b>',
    readings: [{ sg: 1.05, takenAt: '2024-02-19T18:00:00-05:00' }],
  });
  const parts = unzipSync(workbookOf([batch]));
  const sheet = strFromU8(parts['xl/worksheets/sheet2.xml']);
  expect(sheet).toMatch(/<c r="A2" s="\d" t="s">/);
  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('<t>=A1&lt;b&gt;</t>');
  expect(sheet).toMatch(/<c r="B2" s="\d"><v>45341.75<\/v>.*<c r="D2" s="\d"><v>1.05<\/v>/);
});

test('a row of totals that someone added to our CSV is not a batch', async () => {
  const file = `${csvOf(threeBatches())}Total,,,,,,7.3,,,,,,,`;
  const { batches, said } = await imported(file);
  expect([batches.length, said]).toEqual([3, [expect.stringContaining('a row of totals')]]);
});

const toTheSecond = (when) =>
  when && hasTime(when) ? Math.floor(instantOf(when) / 1000) : (when ?? null);

function inCsv(batch) {
  const { og, fg, abv, attenuation } = figuresOf(batch);
  const readings = ledgerOf(batch).map(({ takenAt, sg, tempC, note }) => [
    toTheSecond(takenAt),
    sg,
    tempC ?? null,
    note || null,
  ]);
  const { id, name, style, method, stage } = batch;
  return {
    id,
    name,
    style: style || null,
    method,
    stage,
    readings,
    og: og?.sg,
    fg: fg?.sg,
    abv,
    attenuation,
  };
}

function inWorkbook(batch) {
  const { container, count, priming, primingGrams, packagedAt, readyOn, notes } =
    batch.packaging ?? {};
  return {
    ...inCsv(batch),
    days: daysInTank(figuresOf(batch), TODAY),
    plan: [batch.volumeL ?? null, batch.targetOg ?? null, batch.notes || null],
    steps: batch.steps.map(({ kind, stampedAt, note }) => [
      kind,
      toTheSecond(stampedAt),
      note || null,
    ]),
    packaging: [container, count, priming, primingGrams, packagedAt, readyOn, notes || null].map(
      (value) => value ?? null,
    ),
  };
}

describe.each([
  ['CSV', csvOf, inCsv],
  ['workbook', workbookOf, inWorkbook],
])('our own %s', (_format, write, held) => {
  async function expectRoundTrip(batches) {
    const file = write(batches);
    const back = await imported(file);
    expect([back.said, back.questions]).toEqual([[], []]);
    expect(back.batches.map(held)).toEqual(batches.map(held));
    expect(back.batches.map((batch) => faultIn(batch)).filter(Boolean)).toEqual([]);
    const { plan } = await imported(file, { log: batches });
    expect(plan.filter(({ outcome }) => outcome !== 'unchanged')).toEqual([]);
  }

  test('comes back with awkward text, and with the FG of an archived batch', () => {
    const texts = [
      "'=1",
      '-5',
      '\tx',
      '\ra\r\nb\n',
      ' pad ',
      'Total',
      '_x000D_\u0001',
      '&amp;',
      'a, "b"',
      '1.050',
      'e\u0301',
    ];
    return expectRoundTrip([
      ...threeBatches(),
      ...texts.map((text) =>
        aBatch({ name: text, style: text, notes: text, readings: [{ sg: 1, note: text }] }),
      ),
      aBatch({
        stage: 'archived',
        readings: [{ sg: 1.05 }, { sg: 1.01 }, { sg: 1.01 }],
        packaging: { container: null, packagedAt: null },
      }),
    ]);
  });

  test('comes back after any run of a brewer’s actions', () =>
    fc.assert(
      fc.asyncProperty(actions, async (list) => {
        const env = testEnv();
        const log = await testLog([], testSetup({ env }));
        await play(log, env, list);
        const { batches } = await log.readAll();
        // No spreadsheet can say that a late Brix reading is no OG; the import reports those.
        await expectRoundTrip(
          batches.filter((batch) => figuresOf(batch).og || ledgerOf(batch)[0]?.role !== 'none'),
        );
      }),
      { seed: 6, numRuns: 40 },
    ));
});
