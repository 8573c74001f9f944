import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function ChatScreen(): ReactElement {
  return <Screen title="Chat">{null}</Screen>;
}
