import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function RewardsScreen(): ReactElement {
  return <Screen title="Rewards">{null}</Screen>;
}
