const PAUSE_MS = 10;

/** Does one chore after each frame, so that a tap can come between. Gives the way to stop. */
export function inTurns(chores: (() => unknown)[]): () => void {
  let isStopped = false;
  void (async () => {
    for (const chore of chores) {
      await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, PAUSE_MS)));
      if (isStopped) return;
      await chore();
    }
  })();
  return () => void (isStopped = true);
}
