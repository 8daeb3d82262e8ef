import { useKeepAwake } from 'expo-keep-awake';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type BrewDay, countdownAt, type Cue, isRunning } from '@/domain/countdown';
import { EXTRA_MINUTES } from '@/domain/edits';
import { env } from '@/platform/env';
import { Button } from '@/ui/Button';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { useIsCramped } from '@/ui/theme';

import { AlarmNotice } from '../alarms/AlarmNotice';

import { additionTap, extendTap, SETTLE_MS } from './taps';
import { useNow } from './use-now';
import type { Taps } from './use-taps';

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

// Undo is here and not in a toast, whose strip would move the page under the finger.
function UndoButton({ undoable }: Pick<Taps, 'undoable'>): ReactElement | null {
  return undoable && <Button label="Undo" kind="quiet" icon={Undo2} onPress={undoable.undo} />;
}

function CueLine({ cue, run }: { cue: Cue; run: Taps['run'] }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row>
      <Row grow wrap accessible style={styles.cue}>
        <Text variant={isCramped ? 'smallStrong' : 'title'} numberOfLines={isCramped ? 1 : 2}>
          {`${cue.text} `}
        </Text>
        <Text variant={isCramped ? 'strong' : 'title'} color="accentInk">
          {cue.when}
        </Text>
      </Row>
      <Button
        label="Added"
        name={`Added: ${cue.text}`}
        kind={cue.isDue ? 'primary' : 'secondary'}
        shieldMs={SETTLE_MS}
        onPress={() => run(additionTap(cue, env))}
        style={styles.action}
      />
    </Row>
  );
}

interface Props extends Taps {
  underWay: BrewDay | null;
  /** Given while the batch is still Brewing, for when its clock has stopped. */
  onFillInPitch?(): void;
}

/** The step's clock and what goes in next. While it runs and is in front, the screen stays awake. */
export function ClockBar({ underWay, run, undoable, onFillInPitch }: Props): ReactElement | null {
  const { now, isTicking } = useNow(underWay);
  const isCramped = useIsCramped();

  if (!underWay || !isRunning(underWay, now)) {
    if (!undoable && !(underWay && onFillInPitch)) return null;
    return (
      <Footer>
        <Row wrap style={styles.spread}>
          <Text role="status">{undoable?.news ?? 'Not pitched yet'}</Text>
          {!undoable && onFillInPitch && (
            <Button label="Set the pitch time" kind="quiet" onPress={onFillInPitch} />
          )}
          <UndoButton undoable={undoable} />
        </Row>
      </Footer>
    );
  }

  const { step, clock, isOver, cue, other } = countdownAt(underWay, now);
  return (
    <Footer>
      {isTicking && <StayAwake />}
      {underWay.endsAt !== null && !isOver && <AlarmNotice />}
      {cue && (
        <Column>
          <CueLine cue={cue} run={run} />
          {other && !isCramped && (
            <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {other.isDue ? `Not logged: ${other.text}` : `Then ${other.text} ${other.when}`}
            </Text>
          )}
        </Column>
      )}
      <Row wrap gap="xs" style={styles.spread}>
        <Column accessible role="timer" style={styles.clock}>
          <Text variant="caps" color="muted">
            {step}
          </Text>
          <Text
            variant={isCramped ? 'strong' : cue ? 'heading' : 'title'}
            color={isOver ? 'danger' : 'ink'}
          >
            {clock}
          </Text>
        </Column>
        <UndoButton undoable={undoable} />
        {underWay.endsAt !== null && (
          <Button
            label={`+${EXTRA_MINUTES} min`}
            kind="secondary"
            onPress={() => run(extendTap(underWay.kind, env))}
            style={styles.action}
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between', rowGap: 0 },
  cue: { gap: 0 },
  clock: { flexGrow: 1 },
  action: { minWidth: 80, minHeight: 48, paddingHorizontal: 8 },
});
