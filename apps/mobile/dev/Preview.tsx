import { type ReactNode, use } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/services/types';

export function Preview({ pendingServices }: { pendingServices: Promise<Services> }): ReactNode {
  return <App services={use(pendingServices)} />;
}
