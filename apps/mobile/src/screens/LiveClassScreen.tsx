import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function LiveClassScreen(): ReactElement {
  return <Screen title="LiveClass">{null}</Screen>;
}
