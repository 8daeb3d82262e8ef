import type { ReactElement } from 'react';

import { A4, type PaperProps } from './types';

export function Paper({ html, width }: PaperProps): ReactElement {
  const shrunk = { transform: `scale(${width / A4.width})`, transformOrigin: '0 0' };
  return (
    <iframe
      inert
      title="Page preview"
      sandbox="allow-same-origin"
      srcDoc={html}
      style={{ position: 'absolute', border: 0, ...A4, ...shrunk }}
    />
  );
}
