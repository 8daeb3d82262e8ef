import type { ReactElement } from 'react';

import { Svg, View } from '../plain';

import { Stroke } from './Stroke';
import type { Pen } from './pens';

/** A short piece of a line, for a legend. */
export function Swatch({ pen }: { pen: Pen }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={44} height={14}>
        <Stroke pen={pen} line={['2 7', '32 7']} marked={['36 7']} />
      </Svg>
    </View>
  );
}
