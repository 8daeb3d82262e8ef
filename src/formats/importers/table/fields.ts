import { STEP_KINDS, type StepKind } from '@/domain/batch';
import { STEP_NAMES } from '@/domain/words';

import { wordKey } from '../values/words';

/** What a column can hold: its name in the preview, and its usual titles, the likeliest first. */
const FIELDS = {
  name: [
    'Batch name',
    'batch name, beer name, brew name, name, beer, recipe name, beer recipe, recipe, product, brew, title, sudname, biername, bier, rezept, bezeichnung, biernaam, naam, recept, batch, sud, brouwsel, charge',
  ],
  number: [
    'Batch number',
    'batch id, batch number, batch no, batch nr, batch num, brew number, brew no, gyle, sudnummer, sud nr, batchnummer, brouwnummer, brouwsel nr, batch, brew, sud, brouwsel, charge, number, no, nr, nummer, color',
  ],
  style: [
    'Style',
    'style, beer style, style name, bjcp style, beer type, stil, bierstil, sorte, biersorte, biertyp, stijl, bierstijl, soort, biersoort, biertype, type, typ',
  ],
  method: ['Method', 'method, brew method, brewing method, methode, brouwmethode, type, typ'],
  yeast: ['Yeast', 'yeast, yeast strain, hefe, gist'],
  fermenter: ['Fermenter', 'fermenter, fermentor, vessel, tank'],
  stage: ['Stage', 'stage, status, phase, fase'],
  brewedOn: [
    'Brew date',
    'brew date, date brewed, brewed, brewed on, brew day, brewing date, start date, date started, started, braudatum, brautag, suddatum, gebraut, gebraut am, brouwdatum, brouwdag, gebrouwen, gebrouwen op, og date, date og, brew',
  ],
  volume: [
    'Volume',
    'volume, batch size, batch volume, batch vol, vol, size, final volume, fermenter volume, volume into fermenter, volume in fermenter, volumen, menge, ausschlag, ausschlagmenge, ausschlagwürze, anstellmenge, hoeveelheid, inhoud',
  ],
  targetOg: ['Target OG', ''],
  og: [
    'OG',
    'og, original gravity, orig gravity, starting gravity, start gravity, initial gravity, starting sg, start sg, initial sg, og reading, original extract, stammwürze, stammwuerze, stammwürzegehalt, stw, begin sg, sg begin, begindichtheid, begin densiteit, stamwort, stamwortgehalte',
  ],
  fg: [
    'FG',
    'fg, final gravity, finishing gravity, terminal gravity, end gravity, ending gravity, final sg, end sg, fg reading, final extract, restextrakt, scheinbarer restextrakt, restextrakt scheinbar, endextrakt, re, eind sg, sg eind, einddichtheid, eind densiteit, restextract',
  ],
  fgTakenOn: ['FG date', 'fg date, date fg, final gravity date, datum fg, datum eind'],
  laterSg: ['Gravity on a later day', ''],
  takenAt: [
    'Reading date',
    'reading time, timepoint, reading date, date time, date and time, timestamp, date, when, taken at, taken, created on, created at, logged at, datum, datum uhrzeit, datum zeit, datum tijd, zeitpunkt, zeitstempel, messdatum, meetdatum, time, zeit, tijdstip, tijd, day, tag, dag',
  ],
  timeOfDay: ['Reading time of day', 'time, time of day, uhrzeit, zeit, tijd, tijdstip'],
  zone: ['Time zone', 'time zone'],
  sg: [
    'Reading gravity',
    'sg, gravity, specific gravity, gravity reading, sg reading, current gravity, current sg, grav, reading, density, dichte, extrakt, messwert, soortelijk gewicht, dichtheid, densiteit, meting, hydrometer, hydrometer reading, spindel',
  ],
  temperature: [
    'Reading temperature',
    'temp, temperature, beer temp, beer temperature, sample temp, wort temp, temperatur, temperatuur',
  ],
  ph: ['Reading pH', 'ph'],
  role: ['OG or FG marker', 'role, marker, reading type, type, typ, stage, phase, event'],
  note: ['Reading note', ''],
  packagedAt: [
    'Packaging date',
    'packaged, packaged on, packaged at, packaging date, package date, date packaged, bottled kegged, kegged bottled, bottle keg, bottle keg date, abgefüllt, abgefüllt am, abfülldatum, abfuelldatum, abfülltag, abfüllung, afgevuld, afvuldatum',
  ],
  bottledOn: [
    'Bottling date',
    'bottled, bottled on, bottling date, bottle date, date bottled, bottling, bottling day, gebotteld, gebotteld op, botteldatum',
  ],
  keggedOn: ['Kegging date', 'kegged, kegged on, kegging date, keg date, date kegged'],
  container: ['Container', 'container, packaging, gebinde, verpakking'],
  count: ['Container count', 'count, bottles, number of bottles, flaschen, flessen'],
  priming: ['Priming', 'priming, priming method'],
  primingSugar: ['Priming sugar', 'priming sugar, bottelsuiker'],
  readyOn: ['Ready date', 'ready, ready on, ready date, ready to drink, trinkreif, drinkbaar'],
  packagingNotes: ['Packaging notes', 'packaging notes'],
  rating: ['Rating', 'rating, stars, score, bewertung, cijfer'],
  tastingNotes: ['Tasting notes', 'tasting notes, taste notes, tasting, taste'],
  notes: [
    'Batch notes',
    'notes, note, comments, comment, remarks, remark, observations, notiz, notizen, bemerkung, bemerkungen, kommentar, anmerkung, anmerkungen, notitie, notities, opmerking, opmerkingen, commentaar',
  ],
  skip: ['Leave out', ''],
} satisfies Record<string, [label: string, titles: string]>;

/** Only our own workbook has the step fields: elsewhere "Mash" is a temperature, not a time. */
export type Field = keyof typeof FIELDS | StepKind | `${StepKind}Note`;

export const GRAVITY_FIELDS: Field[] = ['og', 'fg', 'sg', 'laterSg'];
/** What a table of readings says of each row. */
export const READING_FIELDS: Field[] = ['takenAt', 'timeOfDay', 'temperature', 'ph', 'role'];
/** A column with one of these titles holds dates, or counts the days since brewing. */
export const DAY_TITLES = ['day', 'days', 'tag', 'dag'];
/** Any number of columns can hold these. */
export const SHARED_FIELDS: Field[] = ['notes', 'note', 'laterSg', 'skip'];
export const OFFERED_FIELDS = Object.keys(FIELDS) as Field[];

export const STEP_FIELDS = new Map<Field, string>(
  STEP_KINDS.flatMap((kind): [Field, string][] => [
    [kind, STEP_NAMES[kind]],
    [`${kind}Note`, `${STEP_NAMES[kind]} note`],
  ]),
);

export function labelOf(field: Field): string {
  return STEP_FIELDS.get(field) ?? FIELDS[field as keyof typeof FIELDS][0];
}

const BY_TITLE = new Map<string, Map<Field, number>>();
for (const [field, [, titles]] of Object.entries(FIELDS)) {
  (titles ? titles.split(',') : []).map(wordKey).forEach((key, rank) => {
    BY_TITLE.set(key, (BY_TITLE.get(key) ?? new Map()).set(field, rank));
  });
}

/** The fields that a title can stand for, each with its place among that field's titles. */
export function fieldsTitled(key: string): Map<Field, number> {
  return BY_TITLE.get(key) ?? new Map();
}
