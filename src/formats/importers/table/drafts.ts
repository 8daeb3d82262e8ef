import { greatest } from 'd3-array';

import type { Progress } from '@/domain/progress';
import { dayOf } from '@/domain/time';

import { eachPaced } from '../../pace';
import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';

import { draftOf } from './batch-cells';
import { type Group, NAMESAKES_IN_PROGRESS } from './groups';
import { addMarkers } from './markers';

/** The batch of another sheet that these readings belong to: the last that was brewed before them. */
function ownerOf(draft: Draft, namesakes: Draft[] = []): Draft | undefined {
  const first = draft.readings.find(({ takenAt }) => takenAt)?.takenAt;
  if (namesakes.length < 2 || !first) return namesakes[0];
  const earlier = namesakes.filter(({ brewedOn }) => brewedOn && brewedOn <= dayOf(first));
  return greatest(earlier, ({ brewedOn }) => brewedOn);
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
    const own = draftOf(group.name, { ...group, inquiry });
    own.readings = group.entries.flatMap(({ reading }) => reading ?? []);
    own.notes = own.notes.concat(group.entries.flatMap(({ note }) => note ?? []));
    const owner = group.cells.has('sg')
      ? ownerOf(own, group.keys.map((key) => listed.get(key)).find(Boolean))
      : undefined;
    if (owner) {
      owner.readings = owner.readings.concat(own.readings);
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
    ({ draft, group }) => addMarkers(draft, group, inquiry),
  );
  return [...new Set(found.map(({ draft }) => draft))];
}
