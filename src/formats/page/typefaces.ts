import { faces } from '../../../assets/typefaces.json';

import type { Html } from './html';

const rules = Object.values(faces).map(
  ({ family, weight, woff2 }) =>
    `@font-face{font-family:'${family}';font-weight:${weight};src:url(data:font/woff2;base64,${woff2})}`,
);

/** For a page's head: 'Zilla Slab' 600, and 'IBM Plex Sans' 400 and 600. It loads nothing. */
export const TYPEFACES: Html = { markup: `<style>${rules.join('')}</style>` };
