import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { PaperProps } from './types';

export function Paper({ html, size, width }: PaperProps): ReactElement {
  // A web view lays the page out at this width, and then scales it to its own.
  const viewport = `<meta name="viewport" content="width=${Math.ceil(size.width)}">`;
  return (
    <WebView
      source={{ html: html.replace('<head>', `<head>${viewport}`) }}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      style={{ width }}
    />
  );
}
