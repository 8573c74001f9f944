import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function MonitorScreen(): ReactElement {
  return <Screen title="Monitor">{null}</Screen>;
}
