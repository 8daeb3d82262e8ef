import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import type { Batch } from '@/domain/batch';
import { duration } from '@/domain/display';
import { DAY_MS } from '@/domain/time';
import { runningStampOf } from '@/domain/timeline';
import { STEP_NAMES } from '@/domain/words';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Row } from '@/ui/layout';

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function stopwatch(ms: number): string {
  return ms >= DAY_MS ? duration(ms) : new Date(ms).toISOString().slice(11, 19);
}

/** The time since the last stamp. While it runs and is in front, the screen stays awake. */
export function RunningClock({ batch }: { batch: Batch }): ReactElement | null {
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);
  const running = runningStampOf(batch, now);
  const isTicking = isFocused && running !== null;

  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [isTicking]);

  if (!running) return null;
  return (
    <Footer>
      {isTicking && <StayAwake />}
      <Row wrap accessible role="timer" style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text color="muted">Since {STEP_NAMES[running.kind].toLowerCase()}</Text>
        <Text variant="title">{stopwatch(Math.max(0, now - running.instant))}</Text>
      </Row>
    </Footer>
  );
}
