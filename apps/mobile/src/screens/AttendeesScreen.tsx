import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function AttendeesScreen(): ReactElement {
  return <Screen title="Attendees">{null}</Screen>;
}
