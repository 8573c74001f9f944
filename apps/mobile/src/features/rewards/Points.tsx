import type { ReactElement } from 'react';

import { formatNumber } from '../../i18n/format';
import { colors } from '../../theme';
import { Text } from '../../ui';

export function Points({ delta }: { delta: number }): ReactElement {
  return (
    <Text variant="subtitle" color={delta > 0 ? colors.done : colors.text}>
      {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
    </Text>
  );
}
