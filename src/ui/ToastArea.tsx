import { useIsFocused } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { ScrollView } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { View } from './plain';
import { RADIUS, space, TARGET, themed } from './theme';
import { type Toast, useToasts } from './toast';

// Toasts take room from what scrolls, just above a screen's footer, so they cover and move nothing.

/** The ids of the footers that are in sight on this screen. */
type Footers = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];
const FootersContext = createContext<Footers | null>(null);

function ToastLine({ message, isError, onUndo }: Toast): ReactElement {
  const styles = useStyles();
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
      <Text
        variant="small"
        color="ground"
        numberOfLines={onUndo && 3}
        ellipsizeMode="middle"
        style={styles.message}
      >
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
  );
}

function Strip({ toasts }: { toasts: Toast[] }): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.toasts}
    >
      {toasts.map((toast) => (
        <ToastLine key={toast.topic} {...toast} />
      ))}
    </ScrollView>
  );
}

function Toasts(): ReactElement | null {
  const toasts = useToasts();
  return toasts.length > 0 ? <Strip toasts={toasts} /> : null;
}

/** A screen's content. The toasts go below it, unless it has a footer. */
export function ToastArea({ children }: { children: ReactNode }): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <FootersContext value={[ids, setIds]}>
      {children}
      {ids.length === 0 && <Toasts />}
    </FootersContext>
  );
}

export function ToastsAboveFooter(): ReactElement | null {
  const id = useId();
  const [ids, setIds] = use(FootersContext) ?? [];
  useLayoutEffect(() => {
    setIds?.((others) => [...others, id]);
    return () => setIds?.((all) => all.filter((other) => other !== id));
  }, [id, setIds]);
  return ids?.[0] === id ? <Toasts /> : null;
}

/** Part of a screen that keeps its state while it is out of sight. */
export function Pane({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const footers = use(FootersContext);
  return (
    <View style={isShown ? styles.shown : styles.hidden}>
      <FootersContext value={isShown ? footers : null}>{children}</FootersContext>
    </View>
  );
}

const useStyles = themed((colors) => ({
  shown: { flex: 1 },
  hidden: { display: 'none' },
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: '36%' },
  toasts: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xs },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderTopRightRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: colors.accent,
  },
}));
