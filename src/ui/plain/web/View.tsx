import type { ReactElement } from 'react';
import { View as LibraryView, type ViewProps } from 'react-native';

import { attributesOf, cssOf, cssSheet } from './attributes';

export const { box$raw: box } = cssSheet({
  box$raw: {
    alignContent: 'flex-start',
    border: '0 solid black',
    boxSizing: 'border-box',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    minWidth: 0,
    position: 'relative',
  },
});

export function View(props: ViewProps): ReactElement {
  'use no memo';
  const { style, children, ...others } = props;
  const attributes = attributesOf(others);
  if (!attributes) return <LibraryView {...props} />;
  const [className, inline] = cssOf([box, style]);
  return (
    <div {...attributes} className={className} style={inline}>
      {children}
    </div>
  );
}
