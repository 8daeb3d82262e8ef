import type { ReactElement } from 'react';

import type { PaperProps } from './types';

export function Paper({ html, size, width }: PaperProps): ReactElement {
  const shrunk = { transform: `scale(${width / size.width})`, transformOrigin: '0 0' };
  return (
    <iframe
      inert
      title="Page preview"
      sandbox="allow-same-origin"
      srcDoc={html}
      style={{ position: 'absolute', border: 0, ...size, ...shrunk }}
    />
  );
}
