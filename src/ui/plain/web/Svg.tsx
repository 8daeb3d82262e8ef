import type { ReactElement, SVGProps } from 'react';

import { cssOf } from './attributes';

type Props = SVGProps<SVGSVGElement> & { testID?: string };

export function Svg({ style, testID, ...attributes }: Props): ReactElement {
  'use no memo';
  const [className, inline] = cssOf([style]);
  return <svg {...attributes} data-testid={testID} className={className} style={inline} />;
}
