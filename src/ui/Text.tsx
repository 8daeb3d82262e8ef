import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type Colors, typeScale, useColors } from './theme';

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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typeScale[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}

/** The head of a section, below the screen's title. */
export function Heading({ variant = 'heading', ...props }: Props): ReactElement {
  return <Text role="heading" aria-level={2} variant={variant} {...props} />;
}
