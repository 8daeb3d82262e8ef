import type { ReactElement } from 'react';
import { Text as LibraryText, type TextProps } from 'react-native';

import { attributesOf, cssOf, cssSheet } from './attributes';

const styles = cssSheet({
  text$raw: {
    boxSizing: 'border-box',
    display: 'inline',
    textAlign: 'start',
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  cut: { maxWidth: '100%', overflow: 'clip', textOverflow: 'ellipsis' },
  oneLine: { whiteSpace: 'nowrap', wordWrap: 'normal' },
  someLines: { display: '-webkit-box', WebkitBoxOrient: 'vertical' },
});

export function BaseText(props: TextProps): ReactElement {
  'use no memo';
  const { style, children, numberOfLines: lines, ...others } = props;
  const attributes = attributesOf(others);
  if (!attributes) return <LibraryText {...props} />;
  const cut = lines && [styles.cut, lines === 1 ? styles.oneLine : styles.someLines];
  const [className, inline] = cssOf([styles.text$raw, cut, style]);
  return (
    <div
      {...attributes}
      className={className}
      style={lines ? { ...inline, WebkitLineClamp: lines } : inline}
    >
      {children}
    </div>
  );
}
