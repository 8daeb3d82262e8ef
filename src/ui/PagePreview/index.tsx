import { type ReactElement, useState } from 'react';

import { View } from '../plain';
import { themed } from '../theme';

import { Paper } from './Paper';
import { A4 } from './types';

interface Props {
  html: string;
  label: string;
  /** In CSS pixels. */
  size?: typeof A4;
}

/** An HTML page, scaled to the width at hand. It is a picture: nothing in it can be used. */
export function PagePreview({ html, label, size = A4 }: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View
        aria-hidden
        style={[styles.page, { aspectRatio: size.width / size.height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Paper html={html} size={size} width={width} />}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.outline },
  page: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: 'white',
  },
}));
