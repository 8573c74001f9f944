import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Inline, Text } from '../../ui';

const EFFECTS = [
  ['signedOut', 'log-out-outline'],
  ['erased', 'trash-outline'],
  ['anonymous', 'podium-outline'],
  ['membership', 'card-outline'],
] as const;

export function DeletionEffects(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        {EFFECTS.map(([effect, icon]) => (
          <Inline key={effect} gap="md">
            <Icon name={icon} size={20} />
            <Column grow>
              <Text>{t(`profile.delete.${effect}`)}</Text>
            </Column>
          </Inline>
        ))}
      </Column>
    </Card>
  );
}
