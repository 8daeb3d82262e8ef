import type { ReactElement } from 'react';

import { Plot, type PlotProps } from './Plot';

/** Metro runs a module at its first use, so on a phone the engine starts with this render. */
export function LazyPlot(props: PlotProps): ReactElement {
  return <Plot {...props} />;
}
