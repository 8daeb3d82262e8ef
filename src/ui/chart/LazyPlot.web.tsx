import engineUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { lazy } from 'react';

/** The browser fetches the engine, from the app's own address, when the first chart shows. */
export const LazyPlot = lazy(async () => {
  // Without WebGL, Skia would throw later, from a layout handler that no boundary can catch.
  if (!document.createElement('canvas').getContext('webgl2')) throw new Error('No WebGL');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => engineUrl });
  return { default: (await import('./Plot')).Plot };
});
