// react-native-web writes pixels, which would ignore the browser's font size setting.
export const FONT_SIZE_FACTOR =
  Number(getComputedStyle(document.documentElement).fontSize.replace('px', '')) / 16;

export function useTextScale(): number {
  return FONT_SIZE_FACTOR;
}
