/** Hears how far long work has come, from 0 to 1. The work waits for it, so a screen can draw. */
export type Progress = (fraction: number) => void | Promise<void>;

export const NO_PROGRESS: Progress = () => {};

/** The progress of one part of a longer piece of work. */
export function partOf(progress: Progress, from: number, to: number): Progress {
  return (fraction) => progress(from + (to - from) * fraction);
}
