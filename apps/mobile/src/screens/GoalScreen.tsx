import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function GoalScreen(): ReactElement {
  return <Screen title="Goal">{null}</Screen>;
}
