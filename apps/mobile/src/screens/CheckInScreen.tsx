import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function CheckInScreen(): ReactElement {
  return <Screen title="CheckIn">{null}</Screen>;
}
