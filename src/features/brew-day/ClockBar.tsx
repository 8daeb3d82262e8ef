import Undo2 from '@lucide/icons/icons/undo-2';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type BrewDay, countdownAt, type Cue, isRunning } from '@/domain/countdown';
import { EXTRA_MINUTES } from '@/domain/edits';
import { env } from '@/platform/env';
import { Button, IconButton } from '@/ui/Button';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { space, TARGET, useIsCramped } from '@/ui/theme';

import { additionTap, extendTap, SETTLE_MS } from './taps';
import { useNow } from './use-now';
import type { Taps } from './use-taps';

// As many letters as fit beside the button, in type that can be read from the kettle.
const SHORT_LINE = 16;

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

// Undo is here and not in a toast, whose strip would move the page under the finger.
function UndoButton({ undoable }: Pick<Taps, 'undoable'>): ReactElement | null {
  const isCramped = useIsCramped();
  if (!undoable) return null;
  const undo = { label: 'Undo', icon: Undo2, onPress: undoable.undo };
  return isCramped ? <IconButton color="accentInk" {...undo} /> : <Button kind="quiet" {...undo} />;
}

function CueLine({ cue, run }: { cue: Cue; run: Taps['run'] }): ReactElement {
  const isCramped = useIsCramped();
  const size = cue.text.length > SHORT_LINE ? 'name' : 'title';
  return (
    <Row>
      <Row grow wrap accessible style={styles.cue}>
        <Text variant={isCramped ? 'smallStrong' : size} numberOfLines={2}>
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
  notice: ReactNode;
  /** Given while the batch is still Brewing, for when its clock has stopped. */
  onFillInPitch?(): void;
}

/** The step's clock and what goes in next. While it runs and is in front, the screen stays awake. */
export function ClockBar({
  underWay,
  notice,
  run,
  undoable,
  onFillInPitch,
}: Props): ReactElement | null {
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
      {notice}
      {cue && (
        <Column>
          <CueLine cue={cue} run={run} />
          {other && !isCramped && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {other.isDue ? `Not logged: ${other.text}` : `Then ${other.when}: ${other.text}`}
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
            label={isCramped ? `+${EXTRA_MINUTES}` : `+${EXTRA_MINUTES} min`}
            name={`+${EXTRA_MINUTES} min`}
            kind="secondary"
            onPress={() => run(extendTap(underWay.kind, env))}
            style={[styles.action, isCramped && styles.narrow]}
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
  action: { minWidth: 80, minHeight: TARGET, paddingHorizontal: space.sm },
  narrow: { minWidth: TARGET },
});
