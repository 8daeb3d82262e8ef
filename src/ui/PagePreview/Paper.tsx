import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { A4, type PaperProps } from './types';

// A web view lays the page out at this width, and then shrinks it to its own.
const VIEWPORT = `<meta name="viewport" content="width=${A4.width}">`;

export function Paper({ html, width }: PaperProps): ReactElement {
  return (
    <WebView
      source={{ html: html.replace('<head>', `<head>${VIEWPORT}`) }}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      style={{ width }}
    />
  );
}
