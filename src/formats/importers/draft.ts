import { max } from 'd3-array';

import { fitsIn, type StepKind, TOP_RATING } from '@/domain/batch';
import type { Gravity } from '@/domain/gravity';
import { KINDS, type Place } from '@/domain/records';
import type { Fields, Kind } from '@/domain/records/kind';
import { type Day, dayOf, type Moment } from '@/domain/time';

import type { Draft, DraftReading, DraftRecord } from './types';

export const UNNAMED = 'Unnamed batch';

/** What BeerSmith writes as measured when nothing was ever entered. */
const BEERSMITH_DEFAULTS = { og: 1.046, fg: 1.01 };

/** The lists of records that a file can fill. */
export const DRAFT_LISTS: [Place, Kind][] = KINDS.filter(
  ([place]) => place !== 'packaging' && place !== 'origins',
);

export const listAt = (draft: Draft, place: Place): Fields[] =>
  (draft as unknown as Record<Place, Fields[]>)[place];

export function newDraft(name: string): Draft {
  const draft: Fields = { name: name || UNNAMED, method: null, notes: [], doubts: [] };
  for (const [place] of KINDS) if (place !== 'packaging') draft[place] = [];
  draft.provenance = {};
  return draft as unknown as Draft;
}

export function doubtOfBeerSmith(role: 'og' | 'fg', { sg }: Gravity): string | undefined {
  return sg === BEERSMITH_DEFAULTS[role]
    ? 'BeerSmith writes this when nothing was entered'
    : undefined;
}

/** An OG and an FG are ticked each by itself, and other readings together with those like them. */
export function addDoubt(draft: Draft, reading: DraftReading, reason: string): void {
  const key = reading.role === 'none' ? reason : `${reading.role} ${reading.sg}`;
  const alike = draft.doubts.find((doubt) => doubt.key === key);
  if (alike) alike.readings.push(reading);
  else draft.doubts.push({ key, readings: [reading], reason });
}

/** Without a date of its own, the OG takes the brew date and the FG the packaging date. */
export function addGravity(
  draft: Draft,
  role: 'og' | 'fg',
  gravity: Gravity & { takenAt?: Moment | Day },
  doubt?: string,
): void {
  const usual = role === 'og' ? draft.brewedOn : draft.packaging?.packagedAt;
  const reading: DraftReading = { ...gravity, takenAt: gravity.takenAt ?? usual ?? null, role };
  if (doubt) addDoubt(draft, reading, doubt);
  else draft.readings.push(reading);
}

export function setTarget(draft: Draft, target?: Gravity): void {
  if (!target) return;
  draft.targetOg = target.sg;
  draft.targetOgTyped = target.sgTyped;
}

export function stepIn(draft: Draft, kind: StepKind): DraftRecord<'steps'> {
  const step = draft.steps.find((one) => one.kind === kind) ?? { kind };
  if (!draft.steps.includes(step)) draft.steps.push(step);
  return step;
}

export function latestDateOf({ brewedOn, readings }: Draft): Day | undefined {
  const latest = max([brewedOn, max(readings, ({ takenAt }) => takenAt)], (date) => date);
  return latest && dayOf(latest);
}

/** A score on any scale, and what the brewer said of the taste. */
export interface Verdict {
  score?: { value: number; outOf: number };
  note?: string;
}

/** Files give no day for a tasting, so it takes the batch's last date. Without one it is a note. */
export function addTasting(draft: Draft, { score, note }: Verdict, isBrewed: boolean): void {
  const tastedOn = isBrewed && (draft.packaging?.packagedAt ?? latestDateOf(draft));
  if (!score && !note) return;
  if (!tastedOn) {
    if (note) draft.notes.push(`Tasting notes: ${note}`);
    if (score) draft.notes.push(`Rating: ${score.value} of ${score.outOf}`);
    return;
  }
  const rating = score && Math.max(1, Math.round((score.value * TOP_RATING) / score.outOf));
  draft.tastings.push({ tastedOn, rating, note: note || undefined });
}

/** Another program's text, without its padding, control characters and split accents. */
export function tidied(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .replace(/[\u0000-\u0008\u000b-\u001f\u200b\ufeff]/g, '')
    .trim();
}

/** Cuts a text into pieces that each fit the limit, between lines or words where it can. */
export function piecesOf(text: string, limit: number): string[] {
  const pieces: string[] = [];
  let rest = text;
  while (!fitsIn(rest, limit)) {
    const most = [...rest.slice(0, limit * 2)].slice(0, limit).join('');
    const gap = ['\n', ' '].map((mark) => most.lastIndexOf(mark)).find((at) => at > limit / 2);
    pieces.push(most.slice(0, gap));
    rest = rest.slice(gap === undefined ? most.length : gap + 1);
  }
  return [...pieces, rest];
}
