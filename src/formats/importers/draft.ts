import { fitsIn, NAME_LIMIT, NOTE_LIMIT } from '@/domain/batch';
import type { Gravity } from '@/domain/gravity';
import { KINDS } from '@/domain/records';
import type { Fields } from '@/domain/records/kind';
import type { Day, Moment } from '@/domain/time';

import { type Inquiry, quoted } from './inquiry';
import type { Draft, DraftReading } from './types';

export const UNNAMED = 'Unnamed batch';

/** What BeerSmith writes as measured when nothing was ever entered. */
const BEERSMITH_DEFAULTS = { og: 1.046, fg: 1.01 };

export function newDraft(name: string): Draft {
  const draft: Fields = { name: name || UNNAMED, method: null, notes: [], doubts: [] };
  for (const [place] of KINDS) if (place !== 'packaging') draft[place] = [];
  return draft as unknown as Draft;
}

export function doubtOfBeerSmith(role: 'og' | 'fg', { sg }: Gravity): string | undefined {
  return sg === BEERSMITH_DEFAULTS[role]
    ? 'BeerSmith writes this when nothing was entered'
    : undefined;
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
  if (doubt) draft.doubts.push({ key: `${role} ${gravity.sg}`, reading, reason: doubt });
  else draft.readings.push(reading);
}

export function setTarget(draft: Draft, target?: Gravity): void {
  if (!target) return;
  draft.targetOg = target.sg;
  draft.targetOgTyped = target.sgTyped;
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

export function shortened(text: string, limit: number): string {
  return fitsIn(text, limit)
    ? text
    : `${[...text.slice(0, limit * 2)].slice(0, limit - 1).join('')}…`;
}

/** Holds a draft to what a batch allows, and reports whatever that changes. */
export function withinLimits(draft: Draft, inquiry: Inquiry): Draft {
  const report = (reason: string): void => inquiry.report(quoted(draft.name), reason);
  const fitted = <Text extends string | null | undefined>(text: Text): Text | string => {
    if (!text || fitsIn(text, NOTE_LIMIT)) return text;
    report('A note is longer than 10,000 characters, so its end is left out.');
    return shortened(text, NOTE_LIMIT);
  };

  if (!fitsIn(draft.name, NAME_LIMIT)) {
    report(`The name is longer than ${NAME_LIMIT} characters. The notes hold it in full.`);
    draft.notes.unshift(draft.name);
    draft.name = shortened(draft.name, NAME_LIMIT);
  }
  for (const role of ['og', 'fg'] as const) {
    const marked = draft.readings.filter((reading) => reading.role === role);
    if (marked.length < 2) continue;
    const kept = role === 'og' ? 'first' : 'last';
    report(`Several readings are marked ${role.toUpperCase()}. Only the ${kept} keeps the marker.`);
    for (const reading of role === 'og' ? marked.slice(1) : marked.slice(0, -1))
      reading.role = 'none';
  }
  for (const record of [...draft.readings, ...draft.steps]) record.note = fitted(record.note);
  if (draft.packaging) draft.packaging.notes = fitted(draft.packaging.notes);
  draft.style = fitted(draft.style);
  if (draft.notes.length > 0) draft.notes = [fitted(draft.notes.join('\n'))];
  return draft;
}
