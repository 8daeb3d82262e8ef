import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { themed } from '../theme';

import { Paper } from './Paper';
import { A4 } from './types';

/** An HTML page of A4, shrunk to the width at hand. It is a picture: nothing in it can be used. */
export function PagePreview({ html, label }: { html: string; label: string }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View
        aria-hidden
        style={styles.page}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Paper html={html} width={width} />}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.outline },
  page: {
    aspectRatio: A4.width / A4.height,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: 'white',
  },
}));
