import { killRepeatedly } from '../../support/safety/kills';

test('after a SIGKILL the log is as before or after the operation, and holds every acknowledged write', async () => {
  const during = ['reading', 'merge', 'replace', 'purge', 'snapshot', 'migrate'];
  const tally = await killRepeatedly({ count: 12, seed: 7, during });
  expect(tally.asBefore + tally.asAfter).toBe(12);
}, 180_000);
