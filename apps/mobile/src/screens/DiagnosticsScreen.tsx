import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function DiagnosticsScreen(): ReactElement {
  return <Screen title="Diagnostics">{null}</Screen>;
}
