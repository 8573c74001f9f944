import type { ReactElement } from 'react';

import { Screen } from '../ui';

export function SignInScreen(): ReactElement {
  return <Screen title="SignIn">{null}</Screen>;
}
