import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { remembered } from '@/domain/remembered';
import { FONT_SIZE_FACTOR, useTextScale } from '@/platform/text-scale';

const light = {
  ground: '#F6F0E4',
  surface: '#FFFBF2',
  ink: '#261D14',
  muted: '#66594A',
  rule: '#DDD2BD',
  outline: '#8C7E69',
  accent: '#E9A126',
  onAccent: '#261D14',
  accentInk: '#844E00',
  accentWash: '#F8E3B8',
  danger: '#A32A1C',
  dangerWash: '#F8E0D8',
  scrim: '#261D1480',
  glass: '#3A2C1E',
  // The lines of a chart.
  copper: '#B06800',
  slate: '#23697A',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#16120E',
  surface: '#221C16',
  ink: '#F3EADA',
  muted: '#B5A791',
  rule: '#3A3127',
  outline: '#7F725F',
  accent: '#EDAA3A',
  onAccent: '#1E160C',
  accentInk: '#F0B656',
  accentWash: '#3D2D12',
  danger: '#FF9A8A',
  dangerWash: '#3F1D17',
  scrim: '#000000B3',
  glass: '#CDBFA8',
  copper: '#EDAA3A',
  slate: '#7CC4D4',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = 8;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** On a tablet or a desktop, the app is a column of this width. */
export const PAGE_WIDTH = 640;

export const fonts = {
  slab: 'ZillaSlab_600SemiBold',
  sans: 'IBMPlexSans_400Regular',
  sansBold: 'IBMPlexSans_600SemiBold',
};

const face = (fontFamily: string, size: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize: size * FONT_SIZE_FACTOR,
  lineHeight: lineHeight * FONT_SIZE_FACTOR,
  fontVariant: ['lining-nums', 'tabular-nums'],
});

export const typeScale = {
  hero: face(fonts.slab, 32, 38),
  title: face(fonts.slab, 26, 32),
  figure: face(fonts.slab, 24, 28),
  heading: face(fonts.slab, 20, 25),
  name: face(fonts.slab, 17, 21),
  body: face(fonts.sans, 16, 22),
  strong: face(fonts.sansBold, 16, 22),
  small: face(fonts.sans, 14, 19),
  smallStrong: face(fonts.sansBold, 14, 19),
  caption: face(fonts.sans, 11, 15),
  caps: { ...face(fonts.sansBold, 11, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const colorsFor = (scheme: string | null | undefined): Colors =>
  scheme === 'dark' ? dark : light;

// A context, since every text reads it and `useColorScheme` would subscribe once for each.
export const ColorsContext = createContext(colorsFor(Appearance.getColorScheme()));
export const useColors = (): Colors => useContext(ColorsContext);

/** Builds a style sheet once for each theme, and gives the hook that picks the current one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheetFor = remembered((colors: Colors) => StyleSheet.create(build(colors)));
  // Now, for the theme in use: a style that is added while drawing restyles a browser's whole page.
  sheetFor(colorsFor(Appearance.getColorScheme()));
  return function useStyles() {
    return sheetFor(useColors());
  };
}

/** One style for each value of a scale. */
export function stylesFrom<Key extends string, Value, Style>(
  scale: Record<Key, Value>,
  styleOf: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(scale).map(([key, value]) => [key, styleOf(value)]);
  return Object.fromEntries(entries) as Record<Key, Style>;
}

/** True where large text leaves too little width for things to stand side by side. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 290;
}
