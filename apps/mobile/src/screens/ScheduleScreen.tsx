import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function ScheduleScreen(): ReactElement {
  return <Screen title="Schedule">{null}</Screen>;
}
