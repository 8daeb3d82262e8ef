import type { ReactElement } from 'react';

import { NotFound } from '@/ui/NotFound';

export default function NotFoundRoute(): ReactElement {
  return <NotFound title="Page not found" text="This link leads nowhere in Batch Log." />;
}
