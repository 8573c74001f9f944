import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function RunClassScreen(): ReactElement {
  return <Screen title="RunClass">{null}</Screen>;
}
