import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function CompeteScreen(): ReactElement {
  return <Screen title="Compete">{null}</Screen>;
}
