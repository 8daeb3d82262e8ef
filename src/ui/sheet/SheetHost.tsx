import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { rememberFocus } from '@/platform/focus';

import { TapShield } from '../TapShield';
import { View } from '../plain';

import { SLIDE_MS } from './motion';

interface Sheets {
  /** Shows an element that renders a `Sheet`, in place of any that is open. */
  open(sheet: ReactElement): void;
  /** Inside a sheet it closes only that sheet, so a slow save cannot close a later one. */
  close(): void;
}

interface Shown {
  key: number;
  sheet: ReactElement;
  /** What `useSheets` gives inside it. */
  own: Sheets;
  isClosing: boolean;
}

const SheetsContext = createContext<Sheets | null>(null);
const IsClosing = createContext(false);
let lastKey = 0;
const nextKey = (): number => ++lastKey;

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost above it');
  return sheets;
}

export const useIsSheetClosing = (): boolean => useContext(IsClosing);

// `inert` takes a browser's keyboard focus out of what `aria-hidden` hides. A phone ignores it.
const outOfReach = (isOut: boolean): object => (isOut ? { 'aria-hidden': true, inert: true } : {});

// Unlike `hidden`, `clip` keeps a browser from scrolling to a sheet that is still sliding in.
const CLIPPED = Platform.select<object>({ web: { overflow: 'clip' } });

/**
 * Draws sheets over the app, in its own window: a native modal on Android gets no keyboard
 * events. Mount it below every provider that a sheet needs.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<Shown | null>(null);
  const giveFocusBack = useRef<(() => void) | null>(null);

  const sheets = useMemo<Sheets>(() => {
    function close(key: number): void {
      if (key !== lastKey) return;
      Keyboard.dismiss();
      setShown((open) => open && { ...open, isClosing: true });
      setTimeout(() => {
        if (key !== lastKey) return;
        setShown(null);
        giveFocusBack.current?.();
        giveFocusBack.current = null;
      }, SLIDE_MS);
    }
    function open(sheet: ReactElement): void {
      const key = nextKey();
      Keyboard.dismiss();
      giveFocusBack.current = giveFocusBack.current ?? rememberFocus();
      setShown({ key, sheet, own: { open, close: () => close(key) }, isClosing: false });
    }
    return { open, close: () => close(lastKey) };
  }, []);

  // A browser restyles the whole app for this, so it waits until the sheet has been drawn.
  const isOpen = shown?.isClosing === false;
  const wasOpen = useDeferredValue(isOpen);

  return (
    <SheetsContext value={sheets}>
      <View collapsable={false} style={styles.app} {...outOfReach(isOpen && wasOpen)}>
        {children}
      </View>
      {/* Always mounted: one that starts while the keyboard is up never hears of it. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        {shown && (
          // It takes taps while it slides away, so the second tap of a double tap hits nothing.
          <View key={shown.key} collapsable={false} style={[styles.app, CLIPPED]}>
            <View
              collapsable={false}
              style={[styles.app, shown.isClosing && styles.leaving]}
              {...outOfReach(shown.isClosing)}
            >
              <SheetsContext value={shown.own}>
                <IsClosing value={shown.isClosing}>{shown.sheet}</IsClosing>
              </SheetsContext>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
      <TapShield />
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, leaving: { pointerEvents: 'none' } });
