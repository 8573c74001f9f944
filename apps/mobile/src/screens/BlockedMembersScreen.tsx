import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function BlockedMembersScreen(): ReactElement {
  return <Screen title="BlockedMembers">{null}</Screen>;
}
