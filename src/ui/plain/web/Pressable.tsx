import { type MouseEvent, type PointerEvent, type ReactElement, useRef, useState } from 'react';
import type { PressableProps } from 'react-native';

import { box } from './View';
import { attributesOf, cssOf, cssSheet } from './attributes';

// A finger that starts a scroll has left by then, and has pressed nothing.
const PRESS_MS = 50;
const LONG_PRESS_MS = 500;

const styles = cssSheet({
  button$raw: { alignItems: 'stretch', backgroundColor: 'transparent', margin: 0, padding: 0 },
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
});

// As on a phone, a press leaves the focus where it is. Moving it would restyle the page twice.
const leaveFocus = (press: MouseEvent): void => press.preventDefault();

interface Props extends Pick<PressableProps, 'style' | 'disabled'> {
  onPress?(press: MouseEvent): void;
  onPressIn?(): void;
  onLongPress?(): void;
  children?: ReactElement;
}

/** A real button, so the browser sees to the keyboard. Unlike the library's, focus and hover redraw nothing. */
export function Pressable(props: Props): ReactElement {
  'use no memo';
  const { style, children, disabled, onPress, onPressIn, onLongPress, ...others } = props;
  const [pressed, setPressed] = useState(false);
  const hold = useRef({ timers: [] as number[], isLong: false });

  const after = (ms: number, act: () => void): void =>
    void hold.current.timers.push(window.setTimeout(act, ms));

  function letGo(): void {
    hold.current.timers.splice(0).forEach(clearTimeout);
    setPressed(false);
  }

  function takeHold({ button }: PointerEvent): void {
    hold.current.isLong = false;
    if (disabled || button !== 0) return;
    after(PRESS_MS, () => {
      setPressed(true);
      onPressIn?.();
    });
    if (!onLongPress) return;
    after(LONG_PRESS_MS, () => {
      hold.current.isLong = true;
      onLongPress();
    });
  }

  function click(press: MouseEvent): void {
    const isFromKeyboard = press.detail === 0;
    if (isFromKeyboard || !hold.current.isLong) onPress?.(press);
  }

  const look = typeof style === 'function' ? style({ pressed, hovered: false }) : style;
  const [className, inline] = cssOf([box, styles.button$raw, !disabled && styles.enabled, look]);
  return (
    <button
      type="button"
      {...attributesOf(others)}
      disabled={!!disabled}
      className={className}
      style={inline}
      onClick={click}
      onMouseDown={leaveFocus}
      onPointerDown={takeHold}
      onPointerUp={letGo}
      onPointerLeave={letGo}
      onContextMenu={onLongPress && ((menu) => pressed && menu.preventDefault())}
    >
      {children}
    </button>
  );
}
