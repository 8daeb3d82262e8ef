import { type ReactElement, useEffect, useState } from 'react';
import { type GestureResponderEvent } from 'react-native';

import { View } from './plain';

const DOUBLE_TAP_MS = 450;
const SIZE = 56;

interface Spot {
  left: number;
  top: number;
  ms: number;
}

let cover: ((spot: Spot) => void) | undefined;

/** A press from a keyboard or a screen reader has no place on the screen, and needs no shield. */
export function shieldSpotOf(press?: GestureResponderEvent, ms = DOUBLE_TAP_MS): void {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (pageX && pageY) cover?.({ left: pageX - SIZE / 2, top: pageY - SIZE / 2, ms });
}

/**
 * Takes the second tap of a double tap, which would land on whatever the first one brought there:
 * a sheet's Confirm, say, or a Stamp button. Mount it over the whole window.
 */
export function TapShield(): ReactElement | null {
  const [spot, setSpot] = useState<Spot | null>(null);
  useEffect(() => {
    cover = setSpot;
    return () => void (cover = undefined);
  }, []);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), spot.ms);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      collapsable={false}
      // Also keeps a browser from taking the focus out of a field that has just been given it.
      onPointerDown={(event) => event.preventDefault()}
      style={{ position: 'absolute', width: SIZE, height: SIZE, left: spot.left, top: spot.top }}
    />
  );
}
