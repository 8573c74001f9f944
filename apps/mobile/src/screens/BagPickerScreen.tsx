import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function BagPickerScreen(): ReactElement {
  return <Screen title="BagPicker">{null}</Screen>;
}
