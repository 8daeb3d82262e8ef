import {
  createContext,
  type ReactElement,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { measureWithin, View } from './plain';
import { space } from './theme';

/** Keeps a view in sight until the function that it gives is called. */
const KeepInSight = createContext((_field: View | null) => (): void => {});

/** A ref for a field, which the scroll around it keeps in sight while the field is in use. */
export function useKeptInSight(isInUse: boolean): RefObject<View | null> {
  const field = useRef<View>(null);
  const keep = useContext(KeepInSight);
  useLayoutEffect(() => (isInUse ? keep(field.current) : undefined), [isInUse, keep]);
  return field;
}

/** Scrolls, and keeps the focused field and its message in sight when the keyboard takes room. */
export function FormScroll({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const reveal = (): void => {
    if (!focused.current || !content.current || view.current.height === 0) return;
    measureWithin(focused.current, content.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + space.sm - view.current.height);
      if (y > view.current.top) scroll.current?.scrollTo({ y });
    });
  };

  const keep = (field: View | null) => {
    focused.current = field;
    reveal();
    return (): void => {
      if (focused.current === field) focused.current = null;
    };
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={0}
      scrollEventThrottle={32}
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
      {...props}
    >
      <View ref={content} collapsable={false} style={[{ flexGrow: 1 }, contentContainerStyle]}>
        <KeepInSight value={keep}>{children}</KeepInSight>
      </View>
    </ScrollView>
  );
}
