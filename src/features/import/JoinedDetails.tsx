import type { ReactElement } from 'react';

import { tallyText } from '@/domain/changes';
import { describeConflict } from '@/domain/merge/wording';
import { counted } from '@/domain/words';
import type { Planned } from '@/formats/importers/plan';
import { Text } from '@/ui/Text';

import { useDisplay } from '../display/DisplayProvider';

const SHOWN_CONFLICTS = 5;

/** What the file adds to a batch of the brewer's, and what of the file is ignored. */
export function JoinedDetails({ planned }: { planned: Planned }): ReactElement {
  const display = useDisplay();
  const { change, gained = [], marksFigures, conflicts = [], overruled = 0 } = planned;
  const adds = [
    change && tallyText(change.added),
    ...gained.map((label) => label.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase())),
    change && tallyText(change.changed) && `details of ${tallyText(change.changed)}`,
  ].filter(Boolean);
  const unlisted = conflicts.length - SHOWN_CONFLICTS;
  const ignores = [
    marksFigures && 'Your own OG and FG stand, and are marked where they need to be.',
    ...conflicts.slice(0, SHOWN_CONFLICTS).map((conflict) => {
      const { subject, phone, file } = describeConflict(conflict, display);
      return `${subject}: keeps your ${phone}, and ignores the file’s ${file}.`;
    }),
    unlisted > 0 && `Keeps yours in ${counted(unlisted, 'more place')}.`,
    overruled > 0 &&
      `Ignores changes to ${counted(overruled, 'record')} that you changed or deleted.`,
  ].filter(Boolean);
  return (
    <>
      {adds.length > 0 && <Text variant="small">Adds {adds.join(', ')}.</Text>}
      {ignores.map((line, at) => (
        <Text key={at} variant="small" color="muted" numberOfLines={4}>
          {line}
        </Text>
      ))}
    </>
  );
}
