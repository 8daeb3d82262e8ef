import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { partOf, type Progress } from '@/domain/progress';
import type { Source } from '@/formats/importers/inquiry';
import { NO_CHOICES, readSource } from '@/formats/importers/open';
import { type Planned, planImport } from '@/formats/importers/plan';
import { withField } from '@/formats/importers/table/columns';
import type { Field } from '@/formats/importers/table/fields';
import type { Doubt, Findings } from '@/formats/importers/types';
import { env } from '@/platform/env';
import { drawingProgress } from '@/ui/use-long-action';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';
import { useChanges } from '../log/use-changes';

import { knownBatches } from './known-batches';

export interface OpenedFile {
  name: string;
  source: Source;
}

export interface Preview {
  /** The latest that are in. While `isWorking`, they are from before the last change. */
  findings: Findings | undefined;
  plan: Planned[] | undefined;
  isWorking: boolean;
  fraction: number;
  error: Error | null;
  ticked: ReadonlySet<string>;
  setField(columnKey: string, field: Field): void;
  answer(questionKey: string, value: string): void;
  tick(doubts: Doubt[], isTicked: boolean): void;
  /** Sends a batch of the file to one of the log's, or with null to a batch of its own. */
  setDestination(key: string, batchId: string | null): void;
}

// Results are large, and of no use once the choices have changed.
const TRANSIENT = {
  gcTime: 0,
  staleTime: 'static',
  structuralSharing: false,
  placeholderData: keepPreviousData,
} as const;

/** What importing the file would do, worked out again whenever the brewer changes a choice. */
export function usePreview({ source }: OpenedFile, isWriting: boolean): Preview {
  const log = useLog();
  const today = useToday();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [destinations, setDestinations] = useState<Record<string, string | null>>({});
  const [revision, setRevision] = useState(0);
  const [fraction, setFraction] = useState(0);

  const untilSuperseded = (signal: AbortSignal): Progress => {
    const progress = drawingProgress(setFraction);
    return (reached) => {
      if (signal.aborted) throw new Error('The choices have changed.');
      return progress(reached);
    };
  };

  const reading = useQuery({
    ...TRANSIENT,
    queryKey: ['import', 'findings', choices],
    queryFn: ({ signal }) =>
      readSource(source, choices, today, partOf(untilSuperseded(signal), 0, 0.7)),
  });

  // The plan is written as it stands, so it must follow any batch that changes meanwhile.
  useChanges(({ of }) => {
    if (!isWriting && (of === 'batch' || of === 'log')) setRevision((old) => old + 1);
  });
  const plan = async (progress: Progress): Promise<Planned[]> => {
    const options = {
      isTicked: ({ key }: Doubt) => ticked.has(key),
      destinationOf: (key: string) => destinations[key],
    };
    const known = await knownBatches(log, progress);
    return planImport(reading.data?.drafts ?? [], known, options, env, progress);
  };
  const planning = useQuery({
    ...TRANSIENT,
    enabled: reading.isSuccess && !reading.isFetching,
    queryKey: ['import', 'plan', choices, [...ticked], destinations, revision],
    queryFn: ({ signal }) => plan(partOf(untilSuperseded(signal), 0.7, 1)),
  });

  return {
    findings: reading.data,
    plan: planning.data,
    isWorking: [reading, planning].some((query) => query.isPending || query.isPlaceholderData),
    fraction,
    error: reading.error ?? planning.error,
    ticked,
    setDestination: (key, id) => setDestinations((old) => ({ ...old, [key]: id })),
    setField: (key, field) =>
      setChoices((old) => ({ ...old, fields: withField(old.fields, key, field) })),
    answer: (key, value) =>
      setChoices((old) => ({ ...old, answers: { ...old.answers, [key]: value } })),
    tick: (doubts, isTicked) =>
      setTicked((old) => {
        const next = new Set(old);
        for (const { key } of doubts) next[isTicked ? 'add' : 'delete'](key);
        return next;
      }),
  };
}
