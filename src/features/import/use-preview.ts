import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Env } from '@/domain/batch';
import { partOf, type Progress } from '@/domain/progress';
import { NO_CHOICES, readSource } from '@/formats/importers/open';
import { type Planned, planImport } from '@/formats/importers/plan';
import { withField } from '@/formats/importers/table/columns';
import type { Field } from '@/formats/importers/table/fields';
import type { Doubt, Findings, Source } from '@/formats/importers/types';
import { env } from '@/platform/env';
import { drawingProgress } from '@/ui/use-long-action';

import { useToday } from '../display/DisplayProvider';
import { useLog } from '../log/LogProvider';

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
  into: string | undefined;
  setField(columnKey: string, field: Field): void;
  answer(questionKey: string, value: string): void;
  tick(doubts: Doubt[], isTicked: boolean): void;
  setInto(batchId: string | undefined): void;
  /** Plans again, against the log as it now stands and with real ids. */
  finalPlan(progress: Progress): Promise<Planned[]>;
}

/** The preview's ids are never stored, and counting is far quicker than drawing random bytes. */
function scratchEnv(): Env {
  let count = 0;
  return { now: env.now, newId: () => `new${++count}` };
}

// Results are large, and of no use once the choices have changed.
const TRANSIENT = {
  gcTime: 0,
  staleTime: 'static',
  structuralSharing: false,
  placeholderData: keepPreviousData,
} as const;

/** What importing the file would do, worked out again whenever the brewer changes a choice. */
export function usePreview({ source }: OpenedFile): Preview {
  const log = useLog();
  const today = useToday();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [into, setInto] = useState<string>();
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

  const planWith = async (ids: Env, progress: Progress): Promise<Planned[]> => {
    const options = { isTicked: ({ key }: Doubt) => ticked.has(key), into };
    const known = await knownBatches(log, progress);
    return planImport(reading.data?.drafts ?? [], known, options, ids, progress);
  };
  const planning = useQuery({
    ...TRANSIENT,
    enabled: reading.isSuccess && !reading.isFetching,
    queryKey: ['import', 'plan', choices, [...ticked], into],
    queryFn: ({ signal }) => planWith(scratchEnv(), partOf(untilSuperseded(signal), 0.7, 1)),
  });

  return {
    findings: reading.data,
    plan: planning.data,
    isWorking: [reading, planning].some((query) => query.isPending || query.isPlaceholderData),
    fraction,
    error: reading.error ?? planning.error,
    ticked,
    into,
    setInto,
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
    finalPlan: (progress) => planWith(env, progress),
  };
}
