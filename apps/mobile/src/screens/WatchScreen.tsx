import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function WatchScreen(): ReactElement {
  return <Screen title="Watch">{null}</Screen>;
}
