import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, View as FullView, type ViewProps } from 'react-native';

// Most boxes and texts have only a style. react-native-web still gives each its touch, layout and
// locale machinery, which is about a third of the time to draw a screen.

const cssOf = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

// With "$raw" in its name a style comes before all others, as the library's own resets do.
const resets = StyleSheet.create({
  view$raw: {
    alignContent: 'flex-start',
    border: '0 solid black',
    boxSizing: 'border-box',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    minWidth: 0,
    position: 'relative',
  },
  text$raw: {
    boxSizing: 'border-box',
    display: 'inline',
    position: 'relative',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
} as never) as Record<'view$raw' | 'text$raw', object>;

function isEmpty(props: object): boolean {
  for (const key in props) if (props[key as keyof object] !== undefined) return false;
  return true;
}

export function View({ style, children, ...others }: ViewProps): ReactElement {
  if (!isEmpty(others))
    return (
      <FullView style={style} {...others}>
        {children}
      </FullView>
    );
  const [className, inline] = cssOf([resets.view$raw, style]);
  return (
    <div className={className} style={inline}>
      {children}
    </div>
  );
}

export function BaseText({
  style,
  children,
  maxFontSizeMultiplier: _,
  ...others
}: TextProps): ReactElement {
  if (!isEmpty(others))
    return (
      <Text style={style} {...others}>
        {children}
      </Text>
    );
  const [className, inline] = cssOf([resets.text$raw, style]);
  return (
    <div dir="auto" className={className} style={inline}>
      {children}
    </div>
  );
}
