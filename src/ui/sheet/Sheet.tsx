import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { interceptBack } from '@/platform/back';
import { focusWithin } from '@/platform/focus';

import { Button, IconButton } from '../Button';
import { FormScroll } from '../FormScroll';
import { Footer } from '../Screen';
import { Tappable } from '../Tappable';
import { Heading, Text } from '../Text';
import { Pair } from '../layout';
import { PAGE_WIDTH, space, themed, useIsCramped } from '../theme';
import { useAnnouncement } from '../use-announcement';

import { SLIDE_MS, useIsSheetClosing, useSheets } from './SheetHost';

export const DISCARD_QUESTION = 'Discard what you entered?';
const HANDLE_HEIGHT = 16;
// Quick at first, so that the sheet can be used well before it settles.
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.poly(4)) };

interface Props {
  title: string;
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

// The library's own background and handle announce themselves to a screen reader as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** Open it with `useSheets().open`. It is as tall as its content, and scrolls when room is short. */
export function Sheet({ title, footer, hasUnsavedInput, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const { close } = useSheets();
  const isClosing = useIsSheetClosing();
  const sheet = useRef<BottomSheet>(null);
  const dialog = useRef<View>(null);
  useEffect(() => void (dialog.current && focusWithin(dialog.current)), []);
  const [isAsking, setIsAsking] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const [room, setRoom] = useState(windowHeight);
  const keyboardIsUp = windowHeight - room > insets.top + insets.bottom + 100;
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: interpolate(index.get(), [-1, 0], [0, 1]) }));

  useAnnouncement(isAsking && DISCARD_QUESTION);
  const requestClose = (): void => (hasUnsavedInput ? setIsAsking(true) : close());

  useEffect(() => (isClosing ? sheet.current?.close() : interceptBack(requestClose)));

  return (
    <>
      <Animated.View style={[styles.scrim, fade]}>
        <Tappable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Animated.View>
      <View
        pointerEvents="box-none"
        style={styles.column}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={index}
          animationConfigs={SLIDE}
          backgroundComponent={Background}
          handleComponent={Handle}
          // Otherwise it clips itself, and a browser scrolls it askew to reach a focused field.
          detached
          enableOverDrag={false}
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedInput}
          onClose={() => isClosing || close()}
        >
          <BottomSheetView>
            <View
              ref={dialog}
              role="dialog"
              aria-modal
              accessibilityViewIsModal
              collapsable={false}
              aria-label={title}
              onAccessibilityEscape={requestClose}
              style={{
                maxHeight: room - insets.top - HANDLE_HEIGHT - space.sm,
                paddingBottom: keyboardIsUp ? 0 : insets.bottom,
              }}
            >
              <View style={styles.header}>
                <Heading
                  variant={isCramped ? 'smallStrong' : 'heading'}
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </Heading>
                <IconButton label="Close" icon={X} onPress={requestClose} />
              </View>
              <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
              {isAsking ? (
                <Footer>
                  <Text role="alert" variant="strong">
                    {DISCARD_QUESTION}
                  </Text>
                  <Pair>
                    <Button label="Discard" kind="danger" onPress={close} />
                    <Button
                      label="Keep editing"
                      kind="secondary"
                      onPress={() => setIsAsking(false)}
                    />
                  </Pair>
                </Footer>
              ) : (
                footer && <Footer>{footer}</Footer>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: PAGE_WIDTH },
  background: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grip: {
    width: 36,
    height: 4,
    borderRadius: 2,
    marginBottom: space.xs,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  body: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    gap: space.lg,
  },
}));
