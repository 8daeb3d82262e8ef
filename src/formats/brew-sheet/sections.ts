import { type Batch, type Tasting, TOP_RATING } from '@/domain/batch';
import { type Display, duration } from '@/domain/display';
import { daysInTank, type Figures, warningsOf } from '@/domain/figures';
import { type Day, instantOf } from '@/domain/time';
import { timelineOf } from '@/domain/timeline';
import { counted, METHOD_NAMES, STAGE_NAMES, STEP_NAMES, UNKNOWN } from '@/domain/words';

import { clamped, type Content, type Html, html } from '../page/html';

const LONG_NAME = 30;

const fact = (label: Content, value: Content): Html =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value ?? UNKNOWN}</dd>
  </div>`;

export function heading(batch: Batch, { brewDate }: Figures, display: Display): Html {
  const isLong = batch.name.length > LONG_NAME;
  return html`<header>
    <p class="eyebrow"><span>Brew sheet</span><span>${STAGE_NAMES[batch.stage]}</span></p>
    <h1 class="${isLong && 'long'}">${clamped(batch.name, isLong ? 2 : 1)}</h1>
    <div class="style">${clamped(batch.style, 1)}</div>
    <dl class="row">
      ${fact('Brewed', brewDate && display.day(brewDate))}
      ${fact('Method', batch.method && METHOD_NAMES[batch.method])}
      ${fact('Volume', display.volume(batch))} ${fact('Target OG', display.targetOg(batch))}
    </dl>
  </header>`;
}

export function figureStrip(figures: Figures, display: Display, today: Day): Html {
  const { days } = daysInTank(figures, today);
  const ogLabel = figures.og && !figures.ogIsMarked ? html`OG <small>first reading</small>` : 'OG';
  return html`<section>
    <dl class="row figures">
      ${fact(ogLabel, display.gravity(figures.og))} ${fact('FG', display.gravity(figures.fg))}
      ${fact('ABV', display.percent(figures.abv))}
      ${fact('Attenuation', display.percent(figures.attenuation))} ${fact('Days in tank', days)}
    </dl>
    <div class="small">${clamped(warningsOf(figures, today).join(' '), 1)}</div>
  </section>`;
}

export function brewDay(batch: Batch, display: Display, brewDate?: Day): Html {
  const noted = batch.steps.filter(({ note }) => note).length;
  const noteLines = Math.floor(12 / Math.max(noted, 2));
  const steps = timelineOf(batch).map(({ kind, stampedAt, note, elapsed, isOutOfOrder }) => {
    const gap = elapsed ? `after ${duration(elapsed.ms)}` : isOutOfOrder && 'out of order';
    return html`<div class="step">
      <b>${STEP_NAMES[kind]}</b>
      <div>
        <p>
          ${stampedAt ? display.when(stampedAt, brewDate) : UNKNOWN}
          <span class="quiet">${gap}</span>
        </p>
        ${clamped(note, noteLines)}
      </div>
    </div>`;
  });
  return html`<h2>Brew day</h2>
    ${steps}`;
}

export function packagingDocket({ packaging }: Batch, display: Display): Html {
  if (!packaging) {
    return html`<h2>Packaging</h2>
      <p class="quiet">No packaging recorded.</p>`;
  }
  const { packagedAt, readyOn, notes } = packaging;
  return html`<h2>Packaging</h2>
    <dl class="row">
      ${fact('Container', display.container(packaging))}
      ${fact('Priming', display.primingMethod(packaging))}
    </dl>
    <dl class="row">
      ${fact('Packaged', packagedAt && display.day(packagedAt))}
      ${fact('Ready to drink', readyOn && display.day(readyOn))}
    </dl>
    <div class="quiet">${clamped(notes, 2)}</div>`;
}

function tastingNotes(tastings: Tasting[], display: Display, lines: number): Html {
  const inOrder = [...tastings].sort((a, b) => instantOf(a.tastedOn) - instantOf(b.tastedOn));
  const shown = inOrder.slice(-lines);
  const count = counted(tastings.length, 'tasting');
  const entries = shown.map(({ tastedOn, rating, note }) => {
    const stars = rating && '★'.repeat(rating).padEnd(TOP_RATING, '☆');
    const entry = [display.day(tastedOn), stars, note].filter(Boolean).join(' ');
    return clamped(entry, Math.floor(lines / shown.length));
  });
  return html`<section>
    <h2>
      Tasting notes
      <small>${shown.length < tastings.length && `Latest ${shown.length} of `}${count}</small>
    </h2>
    ${entries}
  </section>`;
}

export function afterwords({ notes, tastings }: Batch, display: Display, lines: number): Html {
  return html`<div class="row afterwords">
    <section>
      <h2>Notes</h2>
      ${clamped(notes, lines)}
    </section>
    ${tastings?.length ? tastingNotes(tastings, display, lines) : null}
  </div>`;
}
