import X from '@lucide/icons/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { interceptBack } from '@/platform/back';
import { focusWithin } from '@/platform/focus';

import { Button, IconButton } from '../Button';
import { FormScroll } from '../FormScroll';
import { Footer } from '../Screen';
import { Tappable } from '../Tappable';
import { Heading, Text } from '../Text';
import { Pair } from '../layout';
import { View } from '../plain';
import { PAGE_WIDTH, space, themed, useIsCramped } from '../theme';
import { useAnnouncement } from '../use-announcement';

import { useIsSheetClosing, useSheets } from './SheetHost';
import { usePull } from './use-pull';
import { Sliding, useSlide } from './use-slide';

export const DISCARD_QUESTION = 'Discard what you entered?';

interface Props {
  title: string;
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** Open it with `useSheets().open`. It is as tall as its content, and scrolls when room is short. */
export function Sheet({ title, footer, hasUnsavedInput, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const { close } = useSheets();
  const isClosing = useIsSheetClosing();
  const dialog = useRef<View>(null);
  useEffect(() => void (dialog.current && focusWithin(dialog.current)), []);
  const [isAsking, setIsAsking] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const [room, setRoom] = useState(windowHeight);
  const keyboardIsUp = windowHeight - room > insets.top + insets.bottom + 100;

  useAnnouncement(isAsking && DISCARD_QUESTION);
  const requestClose = (): void => (hasUnsavedInput ? setIsAsking(true) : close());

  const { pull, grip } = usePull(requestClose);
  const slide = useSlide({ isClosing, pull });

  useEffect(() => (isClosing ? undefined : interceptBack(requestClose)));

  return (
    <>
      <Sliding style={[styles.scrim, slide.scrim]}>
        <Tappable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Sliding>
      <View
        pointerEvents="box-none"
        style={styles.column}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <Sliding style={[styles.panel, slide.panel]}>
          <View
            ref={dialog}
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            collapsable={false}
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={{
              maxHeight: room - insets.top - space.sm,
              paddingBottom: keyboardIsUp ? 0 : insets.bottom,
            }}
          >
            <View style={styles.header} {...grip}>
              <View style={styles.grip} />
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
        </Sliding>
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_WIDTH,
  },
  panel: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  grip: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginLeft: -18,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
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
