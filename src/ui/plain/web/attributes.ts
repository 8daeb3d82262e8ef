import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

const AS_IN_HTML = /^(aria-.*|role|ref|tabIndex|inert|onPointerDown)$/;
const FOR_A_PHONE =
  /^(accessib.*|onAccessibility.*|collapsable|maxFontSizeMultiplier|ellipsizeMode)$/;

/** The props as a bare element takes them, or null if one of them needs the library. */
export function attributesOf(props: object): object | null {
  const attributes: Record<string, unknown> = {};
  for (const name in props) {
    if (AS_IN_HTML.test(name)) attributes[name] = props[name as keyof object];
    else if (!FOR_A_PHONE.test(name)) return null;
  }
  return attributes;
}

/** Called as a function, the library's `StyleSheet` resolves styles as its own components do. */
export const cssOf = StyleSheet as unknown as (
  styles: unknown[],
) => [className: string, inline: CSSProperties | undefined];

/** Takes CSS that a phone lacks. A style with "$raw" in its name comes before all others. */
export const cssSheet = StyleSheet.create as <Name extends string>(
  styles: Record<Name, object>,
) => Record<Name, object>;
