import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/domain/batch';
import { isRunning, stepUnderWay } from '@/domain/countdown';
import { duration } from '@/domain/display';
import { DAY_MS } from '@/domain/time';
import { STEP_NAMES } from '@/domain/words';
import { Button } from '@/ui/Button';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Stamping } from './use-stamping';

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function stopwatch(ms: number): string {
  return ms >= DAY_MS ? duration(ms) : new Date(ms).toISOString().slice(11, 19);
}

/**
 * The time since the last stamp. While it runs and is in front, the screen stays awake.
 * Undo is here and not in a toast, which would lie over the next Stamp button.
 */
export function ClockBar({
  batch,
  undoable,
}: {
  batch: Batch;
  undoable: Stamping['undoable'];
}): ReactElement | null {
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);
  const underWay = stepUnderWay(batch);
  const running = underWay && isRunning(underWay, now) ? underWay : null;
  const isTicking = isFocused && running !== null;
  const news = undoable && `${STEP_NAMES[undoable.kind]} stamped`;
  useAnnouncement(news);

  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [isTicking]);

  if (!running && !undoable) return null;
  return (
    <Footer>
      {isTicking && <StayAwake />}
      <Row wrap style={styles.bar}>
        {running ? (
          <Column accessible role="timer">
            <Text variant="caps" color="muted">
              Since {STEP_NAMES[running.kind]}
            </Text>
            <Text variant="title">{stopwatch(Math.max(0, now - running.startedAt))}</Text>
          </Column>
        ) : (
          <Text role="status">{news}</Text>
        )}
        {undoable && <Button label="Undo" kind="quiet" icon={Undo2} onPress={undoable.undo} />}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between', rowGap: 0 } });
