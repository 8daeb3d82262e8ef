import type { ReactElement } from 'react';

import type { Display } from '@/domain/display';
import { ARCHIVE_AFTER_DAYS, type Planned, tallyOf } from '@/formats/importers/plan';
import type { Findings, Problem, Question } from '@/formats/importers/types';
import { doubtText } from '@/formats/importers/wording';
import { Text } from '@/ui/Text';
import { Checkbox, ChoiceField } from '@/ui/fields/choices';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

import { BatchRow } from './BatchRow';
import type { ListSection } from './SectionedList';
import { ColumnRow, ProblemRow } from './rows';
import type { Preview } from './use-preview';

const SPACED = { paddingTop: space.md };

const listed = (things: string[]): string => things.join(', ').replace(/, ([^,]*)$/, ' or $1');

function section<Item>(
  head: Omit<ListSection, 'count' | 'row'>,
  items: Item[],
  row: (item: Item) => ReactElement,
): ListSection {
  return { ...head, count: items.length, row: (index) => row(items[index] as Item) };
}

/** The parts of a preview, with whatever holds the import up first. */
export function sectionsOf(
  preview: Preview,
  findings: Findings,
  plan: Planned[],
  display: Display,
  chooseBatchFor?: (planned: Planned) => void,
): ListSection[] {
  const { drafts, columns, questions, problems, remarks, leftOut } = findings;
  const doubts = drafts.flatMap(({ name, doubts: own }) =>
    own.map((doubt) => ({ name, ...doubt })),
  );

  const questionRow = ({ key, text, options, answer }: Question): ReactElement => (
    <Column style={SPACED}>
      <ChoiceField
        label={text}
        options={Object.fromEntries(options.map(({ value, label }) => [value, label]))}
        value={answer ?? null}
        onChange={(value) => preview.answer(key, value)}
      />
    </Column>
  );
  const asked = section(
    {
      title: 'Questions',
      intro: 'The file does not say, and a guess could be wrong.',
      shown: Infinity,
    },
    questions.filter(({ likely }) => !likely),
    questionRow,
  );
  const assumed = section(
    {
      title: 'Assumed',
      intro: 'The file suggests these. Change any that is wrong.',
      shown: Infinity,
    },
    questions.filter(({ likely }) => likely),
    questionRow,
  );
  const mapping = section(
    { title: 'Columns', intro: 'Tap a column to change what it is read as.', shown: 12 },
    columns,
    (column) => (
      <ColumnRow column={column} onChange={(field) => preview.setField(column.key, field)} />
    ),
  );
  if (questions.some(({ answer }) => !answer)) return [asked, assumed, mapping];

  const archiving = `Finished batches, such as those over ${ARCHIVE_AFTER_DAYS} days old, go to Archived.`;
  const batches = section(
    { title: 'Batches', intro: tallyOf(plan).archived > 0 ? archiving : undefined, shown: 4 },
    plan,
    (planned) => (
      <BatchRow
        planned={planned}
        isAlone={plan.length === 1}
        onChooseBatch={chooseBatchFor && (() => chooseBatchFor(planned))}
      />
    ),
  );
  const doubtful = section(
    {
      title: 'Doubtful gravities',
      intro:
        'These may be estimates or false readings. Tick the ones that are true; the rest go into the batch’s notes.',
      control: (
        <Checkbox
          label="Tick all"
          checked={doubts.every(({ key }) => preview.ticked.has(key))}
          onChange={(isTicked) => preview.tick(doubts, isTicked)}
        />
      ),
      shown: 6,
    },
    doubts,
    (doubt) => (
      <Checkbox
        label={`${doubt.name}: ${doubtText(doubt, display)}`}
        detail={doubt.reason}
        checked={preview.ticked.has(doubt.key)}
        onChange={(isTicked) => preview.tick([doubt], isTicked)}
      />
    ),
  );
  const problemRow = (problem: Problem): ReactElement => <ProblemRow problem={problem} />;
  const unread = section({ title: 'Could not be read', shown: 4 }, problems, problemRow);
  const odd = section({ title: 'Worth a look', shown: 4 }, remarks, problemRow);
  const omitted = section(
    { title: 'Left out', shown: 1 },
    leftOut.length > 0 ? [`A brew log has no place for the file’s ${listed(leftOut)}.`] : [],
    (text) => (
      <Text variant="small" color="muted">
        {text}
      </Text>
    ),
  );
  return [asked, batches, assumed, doubtful, odd, unread, omitted, mapping];
}
