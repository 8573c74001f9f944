import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function SummaryScreen(): ReactElement {
  return <Screen title="Summary">{null}</Screen>;
}
