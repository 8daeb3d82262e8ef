import { least, sum } from 'd3-array';

import type { Batch } from '@/domain/batch';
import type { Display } from '@/domain/display';
import { figuresOf } from '@/domain/figures';
import { remembered } from '@/domain/remembered';
import type { Day } from '@/domain/time';

import { type Block, heading, MOST_LINES, paragraph, setters } from './blocks';
import { across, type Band, columnWidth, inColumns } from './columns';
import { curveSection } from './curve';
import { headOf } from './head';
import { ledgerHeading, ledgerIn } from './ledger';
import type { Page } from './page';
import { samplerOf } from './sample';
import { sectionsOf } from './sections';
import { BODY, COMPACT, PAGE, type Type } from './style';

/** The most that the page shows: of each text, of the ledger, and of each other list. */
type Limits = Record<'lines' | 'readings' | 'items', number>;

/** No page holds this much. */
const NO_LIMITS: Limits = { lines: MOST_LINES, readings: 200, items: 200 };
const LEAST: Limits = { lines: 1, readings: 6, items: 1 };
/** How a full page is shared out: each limit in turn rises to this, or as far as there is room. */
const TURNS: [keyof Limits, number][] = [
  ['items', 4],
  ['readings', 18],
  ['lines', 2],
  ['items', 30],
  ['lines', 4],
  ['readings', 60],
  ['lines', NO_LIMITS.lines],
  ['items', NO_LIMITS.items],
  ['readings', NO_LIMITS.readings],
];
const STEPS: Limits = { lines: 1 / 32, readings: 1, items: 1 };

/** The batch's notes get this many lines for each that another text gets. */
const NOTES_SHARE = 4;
const COLUMN_COUNTS = [1, 2, 3];
const ROOM = PAGE.height - PAGE.footer;

/** The ways in which one band can be set, from the easiest to read. */
type Ways = (() => Band)[];

const lowest = (bands: Band[]): Band => least(bands, ({ height }) => height)!;
const roomLeftBy = (bands: Band[]): number => ROOM - sum(bands, ({ height }) => height);
const setEveryWay = (ways: Ways): Band[] => ways.map((set) => set());

/** Lets a section run on into the next column, but never straight after its heading. */
const parted = (section: Block[]): Block[][] => [
  section.slice(0, 2),
  ...section.slice(2).map((block) => [block]),
];

/** The curve cannot be parted, so it goes wherever it leaves the two columns most even. */
function sectionBand(sections: Block[][], curve: Block[], type: Type, mayPart: boolean): Band {
  const orders = sections.map((_, after) => {
    const at = sections.length - after;
    return [...sections.slice(0, at), curve, ...sections.slice(at)];
  });
  return lowest(orders.map((order) => inColumns(mayPart ? order.flatMap(parted) : order, 2, type)));
}

/** Gives each band of the page, within some limits and in any of some types. */
function composerOf(batch: Batch, display: Display, today: Day) {
  const figures = figuresOf(batch);
  const head = across(...headOf(batch, figures, display, today));
  const curve = curveSection(batch, display);
  const [sampleOf, setterOf] = [samplerOf(batch), setters()];
  const notesIn = (count: number, type: Type, lines = NO_LIMITS.lines): Band => {
    const set = setterOf(lines * NOTES_SHARE * count, type);
    return inColumns([[paragraph(set(batch.notes, columnWidth(count)))]], count, type);
  };
  // Notes that are cut are as tall in any number of columns, but a list shows more in three.
  const densest = least(COLUMN_COUNTS, (count) => notesIn(count, COMPACT).height)!;

  return ({ lines, readings, items }: Limits, types: Type[]): Ways[] => {
    const brewDate = figures.brewDate ?? undefined;
    const page: Page = { display, brewDate, items, setterIn: (type) => setterOf(lines, type) };
    const sample = sampleOf(readings, items);
    const sectionsIn = remembered((type: Type) => sectionsOf(batch, page, type));
    const noteCounts = lines < NO_LIMITS.lines ? [densest] : COLUMN_COUNTS;
    return [
      [() => head],
      types.flatMap((type) =>
        [false, true].map((mayPart) => () => sectionBand(sectionsIn(type), curve, type, mayPart)),
      ),
      [() => across(ledgerHeading(batch, sample))],
      sample.lines.length > 0
        ? COLUMN_COUNTS.map((count) => () => ledgerIn(count, sample, page))
        : [
            () =>
              across(paragraph({ lines: ['No readings yet.'], leading: BODY.leading }, 'quiet')),
          ],
      [() => across(heading('Notes'))],
      types.flatMap((type) => noteCounts.map((count) => () => notesIn(count, type, lines))),
    ];
  };
}

/** The widest limits within which the page `fits`. */
function sharedOut(fits: (limits: Limits) => boolean): Limits {
  const limits = { ...LEAST };
  for (const [key, goal] of TURNS) {
    const step = STEPS[key];
    let tooMuch = goal + step;
    for (let trial = goal; trial > limits[key];) {
      if (fits({ ...limits, [key]: trial })) limits[key] = trial;
      else tooMuch = trial;
      trial = Math.floor((limits[key] + tooMuch) / 2 / step) * step;
    }
  }
  return limits;
}

/** The bands of one batch's page. Nothing is cut or left out while there is room for it. */
export function bandsOf(batch: Batch, display: Display, today: Day): Band[] {
  const compose = composerOf(batch, display, today);
  const unlimited = compose(NO_LIMITS, [BODY, COMPACT]);
  const easiest = unlimited.map(([set]) => set!());
  if (roomLeftBy(easiest) >= 0) return easiest;

  const bands = unlimited.map(([, ...others], at) => [easiest[at]!, ...setEveryWay(others)]);
  let spare = roomLeftBy(bands.map(lowest));
  if (spare < 0) {
    const densestWithin = (limits: Limits): Band[] =>
      compose(limits, [COMPACT]).map(setEveryWay).map(lowest);
    return densestWithin(sharedOut((trial) => roomLeftBy(densestWithin(trial)) >= 0));
  }
  return bands.map((ways) => {
    const needed = lowest(ways).height;
    const way = ways.find(({ height }) => height - needed <= spare)!;
    spare -= way.height - needed;
    return way;
  });
}
