import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { BaseText } from './plain';
import { type Colors, stylesFrom, themed, typeScale } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Colors;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...props
}: Props): ReactElement {
  const inks = useInks();
  return (
    <BaseText
      maxFontSizeMultiplier={2}
      style={[styles.text, styles[variant], inks[color], align && styles[align], style]}
      {...props}
    />
  );
}

/** The head of a section, below the screen's title. */
export function Heading({ variant = 'heading', ...props }: Props): ReactElement {
  return <Text role="heading" aria-level={2} variant={variant} {...props} />;
}

// Declared ahead, since a style that is made while drawing costs several times as much.
const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useInks = themed((colors) => stylesFrom(colors, (color) => ({ color })));
