import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { UNDO_MS } from '@/domain/edits';
import { messageOf } from '@/domain/refusal';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { PAGE_WIDTH, RADIUS, space, TARGET, themed } from './theme';
import { useAnnouncement } from './use-announcement';

const ABOVE_THE_MAIN_ACTION = 132;

interface Props {
  message: string;
  isError?: boolean;
  onUndo?(): void;
}

function Toast({ message, isError, onUndo }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.margin}>
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
        <Text variant="small" color="ground" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Tappable aria-label="Undo" onPress={onUndo} style={styles.undo}>
            <Text variant="strong" color="onAccent">
              Undo
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const showing = new Map<string, string | number>();

// A toast takes the place of the last one on its topic, so that they never pile up.
function show(topic: string, duration: number, props: Props): void {
  dismissToast(topic);
  // The library's own timer stops at a touch, which would leave Undo on offer past its time.
  const id = toast.custom(<Toast {...props} />, { duration: Infinity });
  setTimeout(() => toast.dismiss(id), duration);
  showing.set(topic, id);
}

export function dismissToast(topic: string): void {
  const id = showing.get(topic);
  if (id !== undefined) toast.dismiss(id);
  showing.delete(topic);
}

export function showToast(message: string): void {
  show('news', 3_000, { message });
}

export function showError(error: unknown): void {
  show('news', 8_000, { message: messageOf(error), isError: true });
}

/** Offers Undo for ten seconds, and says so if `undo` fails. */
export function showUndo(
  message: string,
  undo: () => Promise<unknown>,
  topic: string = message,
): void {
  let isUsed = false;
  const onUndo = (): void => {
    if (isUsed) return;
    isUsed = true;
    dismissToast(topic);
    undo().catch(showError);
  };
  dismissToast('news');
  show(topic, UNDO_MS, { message, onUndo });
}

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={bottom + ABOVE_THE_MAIN_ACTION}
      gap={space.sm}
      animation={{ enter: FadeIn, exit: FadeOut }}
      swipeToDismissDirection="left"
      // Below a sheet, where it cannot cover a field.
      fullWindowOverlay={false}
    />
  );
}

const useStyles = themed((colors) => ({
  margin: { alignSelf: 'center', width: '100%', maxWidth: PAGE_WIDTH, paddingHorizontal: space.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    padding: space.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  undo: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: RADIUS - 3,
    backgroundColor: colors.accent,
  },
}));
