import ArrowLeft from '@lucide/icons/icons/arrow-left';
import { router, SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Text } from './Text';
import { ToastArea, ToastsAboveFooter } from './ToastArea';
import { Column, DoubleRule } from './layout';
import { View } from './plain';
import { PAGE_WIDTH, space, themed, useIsCramped } from './theme';

interface Props {
  title: string;
  /** The first screen has no Back button. */
  isRoot?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** A tab bar, which the keyboard may cover. */
  bar?: ReactNode;
  /** A `Page`, or a list of its own and perhaps a `Footer`. */
  children: ReactNode;
}

/** After a deep link there is nothing to go back to, so this goes to the board. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Owns the safe areas, the header and the keyboard. */
export function Screen({ title, isRoot, actions, bar, children }: Props): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaView role="main" style={styles.ground}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={[styles.header, isRoot && styles.rootHeader]}>
          {!isRoot && <IconButton label="Back" icon={ArrowLeft} onPress={goBack} />}
          <Text
            role="heading"
            aria-level={1}
            variant={isCramped ? 'smallStrong' : isRoot ? 'title' : 'heading'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        <DoubleRule />
        <ToastArea>{children}</ToastArea>
      </KeyboardAvoidingView>
      {bar && <View style={styles.bar}>{bar}</View>}
    </SafeAreaView>
  );
}

/** A screen's scrolling content, above the main action. */
export function Page({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  return (
    <>
      <FormScroll contentContainerStyle={useStyles().page}>{children}</FormScroll>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <ToastsAboveFooter />
      <Column gap="sm" style={useStyles().footer}>
        {children}
      </Column>
    </>
  );
}

const useStyles = themed((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH },
  bar: { width: '100%', maxWidth: PAGE_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  rootHeader: { paddingLeft: space.lg },
  title: { flex: 1, paddingVertical: space.xs },
  page: { padding: space.lg, gap: space.xl },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
