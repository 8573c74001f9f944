import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome">{null}</Screen>;
}
