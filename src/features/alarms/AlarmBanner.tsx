import BellRing from '@lucide/icons/icons/bell-ring';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { markAdded } from '@/domain/edits';
import { type Alarm, notificationOfAlarm } from '@/domain/notifications';
import { momentAt } from '@/domain/time';
import { env } from '@/platform/env';
import { notifications } from '@/platform/notifications';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { Column, Row } from '@/ui/layout';
import { View } from '@/ui/plain';
import { PAGE_WIDTH, RADIUS, space, themed, useIsCramped } from '@/ui/theme';
import { showError } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';

import { useDisplay } from '../display/DisplayProvider';
import { useWrites } from '../log/queries';

// A Stamp can lie under either button, and must not take a wet finger's second tap.
const SHIELD_MS = 1_500;

interface Props {
  alarm: Alarm;
  onStop(): void;
  onOpen(batchId: string): void;
}

/** Rings while it is mounted. It leaves the screen below it in use, and any form there as it was. */
export function AlarmBanner({ alarm, onStop, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const display = useDisplay();
  const { edit } = useWrites();
  const { batchId, name, text, at, ids } = alarm;

  const ring = useEffectEvent(() => notifications.ring(notificationOfAlarm(alarm)));
  useEffect(() => ring(), []);
  useAnnouncement(`${text}. ${name}`);

  const logAddition = (): void =>
    void edit(batchId, markAdded(ids, env.now())).then(onStop, showError);

  return (
    <View role="alert" aria-label="Alarm" style={[styles.banner, { paddingTop: top + space.md }]}>
      <Column gap="md" style={styles.page}>
        <Tappable role="link" onPress={() => onOpen(batchId)}>
          <Row gap="md">
            {!isCramped && <Icon glyph={BellRing} size={34} color="onAccent" />}
            <Column grow>
              <Text variant="smallStrong" color="onAccent" numberOfLines={1}>
                {`${display.time(momentAt(at))} · ${name}`}
              </Text>
              <Text variant={isCramped ? 'name' : 'title'} color="onAccent" numberOfLines={4}>
                {text}
              </Text>
            </Column>
          </Row>
        </Tappable>
        <Row gap="md">
          <Tappable
            aria-label="Stop alarm"
            shieldMs={SHIELD_MS}
            onPress={onStop}
            style={styles.button}
          >
            <Text variant="strong" color="onAccent">
              Stop
            </Text>
          </Tappable>
          {ids.length > 0 && (
            <Tappable
              aria-label="Added, stop alarm"
              shieldMs={SHIELD_MS}
              onPress={logAddition}
              style={[styles.button, styles.main]}
            >
              <Text variant="strong" color="accent">
                Added
              </Text>
            </Tappable>
          )}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    borderBottomLeftRadius: 2 * RADIUS,
    borderBottomRightRadius: 2 * RADIUS,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  page: { alignSelf: 'center', width: '100%', maxWidth: PAGE_WIDTH },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: colors.onAccent,
  },
  main: { backgroundColor: colors.onAccent },
}));
