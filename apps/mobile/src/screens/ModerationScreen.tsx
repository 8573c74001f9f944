import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function ModerationScreen(): ReactElement {
  return <Screen title="Moderation">{null}</Screen>;
}
