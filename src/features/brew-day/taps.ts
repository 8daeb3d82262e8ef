import { type Batch, type Env, type Ingredient, type StepKind, stepOf } from '@/domain/batch';
import { brief } from '@/domain/brief';
import {
  changeStep,
  deleteRecord,
  type Edit,
  extendStep,
  EXTRA_MINUTES,
  markAdded,
  undoStamp,
} from '@/domain/edits';
import { done } from '@/domain/edits/reminders';
import { STEP_NAMES } from '@/domain/words';

/** How long the spot of a tap stays covered, so that a wet finger's second tap does nothing. */
export const SETTLE_MS = 1_500;

/** Something that one tap logs. */
export interface Tap {
  news: string;
  edit: Edit;
  /** The value that the edit sets. Undo is offered only while that value is still there. */
  valueIn(batch: Batch): unknown;
  undo(before: Batch): Edit;
}

export function stampTap(kind: StepKind, env: Env): Tap {
  const valueIn = (batch: Batch): unknown => stepOf(batch, kind)?.stampedAt;
  const stamp = changeStep(kind, { stampedAt: env.now() }, env);
  return {
    news: `${STEP_NAMES[kind]} stamped`,
    // The second tap of a double tap finds the step stamped.
    edit: (batch) => (valueIn(batch) ? batch : stamp(batch)),
    valueIn,
    undo: ({ stage }) => undoStamp(kind, stage, env),
  };
}

export function extendTap(kind: StepKind, env: Env): Tap {
  const valueIn = (batch: Batch): number | null | undefined => stepOf(batch, kind)?.extraMinutes;
  return {
    news: `${EXTRA_MINUTES} minutes added`,
    edit: extendStep(kind, env),
    valueIn,
    undo: (before) => changeStep(kind, { extraMinutes: valueIn(before) }, env),
  };
}

export function additionTap({ ids, text }: { ids: string[]; text: string }, env: Env): Tap {
  const valueIn = ({ ingredients }: Batch): unknown =>
    ingredients?.find(({ id }) => id === ids[0])?.addedAt;
  const add = markAdded(ids, env.now());
  return {
    news: `${text} added`,
    edit: (batch) => (valueIn(batch) ? batch : add(batch)),
    valueIn,
    undo: () => markAdded(ids, undefined),
  };
}

/** Ticks a line of the list, or unticks it. One for the fermenter is in the journal while it is ticked. */
export function toggleAdded({ id, text, use, addedAt }: Ingredient, env: Env): Edit {
  if (!addedAt) {
    if (use === 'fermenter') return done({ kind: 'ingredient', id, text }, env).edit;
    return markAdded([id], env.now());
  }
  return (batch) => {
    const entry = batch.journal?.find(
      ({ takenAt, note }) => takenAt === addedAt && note === brief(text),
    );
    return markAdded([id], undefined)(entry ? deleteRecord('journal', entry.id)(batch) : batch);
  };
}

/** The way back from a tap. */
export interface Undoing {
  news: string;
  isPossible(batch: Batch): boolean;
  edit: Edit;
}

/** Null where the tap changed nothing. */
export function undoingOf(tap: Tap, before: Batch, after: Batch): Undoing | null {
  const logged = tap.valueIn(after);
  if (logged === tap.valueIn(before)) return null;
  const isPossible = (batch: Batch): boolean => tap.valueIn(batch) === logged;
  const undo = tap.undo(before);
  return { news: tap.news, isPossible, edit: (batch) => (isPossible(batch) ? undo(batch) : batch) };
}
