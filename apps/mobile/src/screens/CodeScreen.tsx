import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function CodeScreen(): ReactElement {
  return <Screen title="Code">{null}</Screen>;
}
