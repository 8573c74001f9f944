import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function HistoryScreen(): ReactElement {
  return <Screen title="History">{null}</Screen>;
}
