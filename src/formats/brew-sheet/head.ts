import type { Batch } from '@/domain/batch';
import { colourName, colourOf } from '@/domain/colours';
import type { Display } from '@/domain/display';
import { abvSoFar, additionsNote } from '@/domain/figure-words';
import { daysInTank, type Figures, warningsOf } from '@/domain/figures';
import { GLASS_BOX } from '@/domain/glasses';
import type { Day } from '@/domain/time';
import { isBeer } from '@/domain/timeline';
import { DRINK_NAMES, METHOD_NAMES, STAGE_NAMES, UNKNOWN } from '@/domain/words';

import { glassOf } from '../page/glass';
import { type Content, type Html, html } from '../page/html';
import { linesOf, widthOf } from '../page/measure';

import { type Block, cell, paragraph, picture } from './blocks';
import { BODY, INK, PAGE } from './style';

const WIDTH = 158;
const STYLE_SIZE = 3.7;
/** Each size of type that a name can take, with the lines that it then has. */
const NAME_SIZES = [
  [10, 1],
  [8, 1],
  [6.5, 1],
  [5, 2],
  [3.2, 3],
] as const;

const oneLine = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** A longer one is given with the plan, where it can run on. */
export const isShortStyle = (style?: string | null): boolean =>
  widthOf(oneLine(style ?? ''), 'text') * STYLE_SIZE < WIDTH;

function nameOf(batch: Batch): Html {
  const name = oneLine(batch.name);
  const [size] =
    NAME_SIZES.find(([mm, most]) => linesOf(name, 'slab', WIDTH / mm - 1, 4).length <= most) ??
    NAME_SIZES[4];
  // prettier-ignore
  return html`<h1 style="font-size:${size}mm;line-height:1.12;overflow-wrap:anywhere">${name}</h1>`;
}

const fact = (label: Content, value: Content): Html =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

function header(batch: Batch, { brewDate }: Figures, display: Display): Html {
  const { drink, method, colour, style } = batch;
  const facts = [
    ['Brewed', brewDate && display.day(brewDate)],
    isBeer(batch) ? ['Method', method && METHOD_NAMES[method]] : ['Drink', DRINK_NAMES[drink!]],
    ['Volume', display.volume(batch)],
    ['Target OG', display.targetOg(batch)],
    ...(colour ? [['Colour', colourName(colour) ?? colour]] : []),
  ];
  return html`<header style="border-color:${colourOf(batch)}">
    <div style="width:${WIDTH}mm">
      <p class="eyebrow">Brew sheet · ${STAGE_NAMES[batch.stage]}</p>
      ${nameOf(batch)}
      <p class="style">${isShortStyle(style) && style}</p>
      <dl class="row">
        ${facts.map(([label, value]) => fact(label, cell(value ?? UNKNOWN, WIDTH / 5)))}
      </dl>
    </div>
    <svg viewBox="0 0 ${GLASS_BOX.width} ${GLASS_BOX.height}" aria-hidden="true">
      ${glassOf(drink ?? 'beer', colourOf(batch), INK)}
    </svg>
  </header>`;
}

function figureStrip(figures: Figures, display: Display, today: Day): Html {
  const ogLabel = figures.og && !figures.ogIsMarked ? html`OG <small>first reading</small>` : 'OG';
  return html`<dl class="row figures">
    ${fact(ogLabel, display.gravity(figures.og))} ${fact('FG', display.gravity(figures.fg))}
    ${fact('ABV', display.percent(figures.abv))}
    ${fact('Attenuation', display.percent(figures.attenuation))}
    ${fact('Days in tank', daysInTank(figures, today).days ?? UNKNOWN)}
  </dl>`;
}

/** The name, the glass and the figures, with whatever has to be said about those. */
export function headOf(batch: Batch, figures: Figures, display: Display, today: Day): Block[] {
  const soFar = abvSoFar(figures, display);
  const remarks = [
    soFar && `ABV is ${soFar}.`,
    additionsNote(figures),
    ...warningsOf(figures, today),
  ];
  const lines = linesOf(remarks.filter(Boolean).join(' '), 'text', PAGE.width / BODY.size - 1, 9);
  return [
    picture(36, () => header(batch, figures, display)),
    picture(lines.length > 0 ? 17.5 : 16.5, () => figureStrip(figures, display, today)),
    paragraph({ lines, leading: BODY.leading }, 'quiet'),
  ];
}
