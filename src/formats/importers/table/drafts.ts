import { greatest } from 'd3-array';

import { TOP_RATING } from '@/domain/batch';
import type { Progress } from '@/domain/progress';
import { dayOf } from '@/domain/time';

import { eachPaced } from '../../pace';
import { addTasting } from '../draft';
import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';

import { draftFromGroup } from './batch-cells';
import { type Group, NAMESAKES_IN_PROGRESS } from './groups';
import { addMarkers } from './markers';

/** The batch of another sheet that these readings belong to: the last that was brewed before them. */
function ownerOf(draft: Draft, namesakes: Draft[] = []): Draft | undefined {
  const first = draft.readings.find(({ takenAt }) => takenAt)?.takenAt;
  if (namesakes.length < 2 || !first) return namesakes[0];
  const earlier = namesakes.filter(({ brewedOn }) => brewedOn && brewedOn <= dayOf(first));
  return greatest(earlier, ({ brewedOn }) => brewedOn);
}

/** A log with no name and no gravity that could be read would only be an empty batch. */
const isUnread = ({ readings, journal }: Draft, { cells, rows }: Group): boolean =>
  readings.length === 0 &&
  !cells.text('og', rows) &&
  (journal.length === 0 || cells.text('sg', rows) !== '');

function addVerdict(draft: Draft, { cells, rows }: Group): void {
  const score = cells.rating(rows, draft.notes);
  const note = cells.text('tastingNotes', rows);
  addTasting(draft, { score, note }, !draft.provenance.isPlanned);
  // Stars are coarser than most scales.
  if (score && score.outOf !== TOP_RATING && draft.tastings.length > 0)
    draft.notes.push(...cells.labelled('rating', rows));
}

/** A draft for each group, except that a group of readings joins the batch that a list has for it. */
export async function draftsOf(
  groups: Group[],
  inquiry: Inquiry,
  progress: Progress,
): Promise<Draft[]> {
  const found: { draft: Draft; group: Group }[] = [];
  const listed = new Map<string, Draft[]>();
  const ofBatches = groups.filter(({ cells }) => !cells.has('sg'));
  const ofReadings = groups.filter(({ cells }) => cells.has('sg'));

  await eachPaced([...ofBatches, ...ofReadings], progress, (group) => {
    const own = draftFromGroup(group, inquiry);
    if (group.isNameless && isUnread(own, group)) return;
    const owner = group.cells.has('sg')
      ? ownerOf(own, group.keys.map((key) => listed.get(key)).find(Boolean))
      : undefined;
    if (owner) {
      owner.readings = owner.readings.concat(own.readings);
      owner.journal = owner.journal.concat(own.journal);
      if (owner.steps.length === 0) owner.steps = own.steps;
      owner.provenance.hasInstants ||= own.provenance.hasInstants;
      owner.notes = [...new Set([...owner.notes, ...own.notes])];
    } else if (!group.cells.has('sg')) {
      for (const key of group.keys)
        listed.set(key, [...(listed.get(key) ?? []).slice(-NAMESAKES_IN_PROGRESS), own]);
    }
    found.push({ draft: owner ?? own, group });
  });
  await eachPaced(
    found,
    () => progress(1),
    ({ draft, group }) => {
      addMarkers(draft, group, inquiry);
      addVerdict(draft, group);
    },
  );
  return [...new Set(found.map(({ draft }) => draft))];
}
