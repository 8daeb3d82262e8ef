import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { faultIn } from '@/domain/checks';
import { IdRegister } from '@/domain/checks/id-register';
import { Refusal } from '@/domain/refusal';

import { beerXml, imported } from '../../support/import/files';
import { threeBatches } from '../../support/safety/full-batch';
import { csvOf, workbookOf } from '../../support/spreadsheets';

const RUNS = Number(process.env.MUTATIONS ?? 300);

const SCRAPS = [
  ...',;"\n\r\t<>&{}[]-.:0 \0é',
  ...[
    '1e99',
    '9'.repeat(25),
    '1e-9',
    '-0',
    'null',
    '[]',
    '{}',
    'og',
    'fg',
    '°P',
    '°F',
    'gal',
    '__proto__',
    '24:61',
    '+99:00',
    '9999',
    '&#xD800;',
  ],
];
const edits = fc.array(
  fc.tuple(fc.nat(), fc.nat(12), fc.constantFrom('', ...SCRAPS), fc.boolean()),
  { minLength: 1, maxLength: 4 },
);

/** Half the edits swap a whole value, which more often leaves a file that still parses. */
function mutated(text, changes) {
  return changes.reduce((result, [place, length, scrap, swapsValue]) => {
    const values = [...result.matchAll(/[\d.:-]{2,}/g)];
    const value = swapsValue && values[place % values.length];
    const at = value ? value.index : place % (result.length + 1);
    return result.slice(0, at) + scrap + result.slice(at + (value ? value[0].length : length));
  }, text);
}

const ofText = (text) => async () => (changes) => mutated(text, changes);
const ourWorkbook = () => workbookOf(threeBatches());

const MUTATORS = {
  'a table of batches': ofText(
    'Log;;\nName;Datum;OG (°P);FG;Volume (gal);Bottled;Ready;Count;Priming sugar (oz);Notes\nMärzen;19.02.2024;13,5;3,1;5;20.03.2024;01.04.2024;40;4;"a; b"\nHelles;23.03.2024;12;2,4;5.5;;;;;',
  ),
  'a table for each beer': ofText(
    'Pale\nBrewed:,13.01.2020,OG: 1.050\nDate,Time,SG\n14.01.2020,8.15,1.040\n,19 Uhr,ditto\nStout\nSG,Date\n1.060,2020-02-12',
  ),
  'a table of readings': ofText(
    'Batch,When,Time,Gravity,Temp,Role\nIPA,3/14/2025,6:30 PM,1061,68,og\nIPA,45734.5,,1.024,66,\n,1742000000,,1.012,67,fg',
  ),
  'our CSV': async () => ofText(csvOf(threeBatches()))(),
  BeerXML: ofText(
    beerXml(
      { NAME: 'Alt', DATE: '4/16/2003', OG: 11.6, FG: 3.3, EST_OG: '11.9 Plato', BATCH_SIZE: 19.5 },
      {
        NAME: 'Stout',
        BREWNOTES:
          '<BREWNOTE><BREWDATE>2021-03-06T10:00</BREWDATE><OG>1.05</OG><PROJECTED_OG>1.04</PROJECTED_OG></BREWNOTE>',
      },
    ),
  ),
  Brewfather: ofText(
    '{"_type":"batch","status":"Completed","brewDate":1625478551088,"bottlingDate":1627292951088,"measuredOg":1.06,"measuredFg":1.01,"notes":[{"note":"x"}],"recipe":{"name":"Citra","batchSize":17,"og":1.063},"readings":[{"time":1625578551088,"sg":1.04,"temp":19}]}',
  ),
  'a workbook’s XML': async () => {
    const parts = unzipSync(await ourWorkbook());
    const paths = Object.keys(parts);
    return (changes) => {
      const path = paths[changes[0][0] % paths.length];
      return zipSync(
        { ...parts, [path]: strToU8(mutated(strFromU8(parts[path]), changes)) },
        { level: 0 },
      );
    };
  },
  'a workbook’s bytes': async () => {
    const bytes = strFromU8(await ourWorkbook(), true);
    return (changes) => strToU8(mutated(bytes, changes), true);
  },
};

test.each(Object.keys(MUTATORS))(
  'mutations of %s give valid batches or a refusal',
  async (kind) => {
    const mutate = await MUTATORS[kind]();
    const ends = new Set();
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const { batches } = await imported(mutate(changes), { tick: true }).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
          return { batches: [] };
        });
        const ids = new IdRegister();
        expect(batches.map((batch) => faultIn(batch, ids)).filter(Boolean)).toEqual([]);
        ends.add(batches.length > 0 ? 'read' : 'refused');
      }),
      { seed: 6, numRuns: RUNS },
    );
    expect(ends).toContain('read');
  },
);
