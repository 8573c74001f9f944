import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function CoachScreen(): ReactElement {
  return <Screen title="Coach">{null}</Screen>;
}
