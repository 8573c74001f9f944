import type { User } from '@gym/core/contracts/me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted } from '../../i18n/format';
import { colors } from '../../theme';
import { Banner, Card, Column, IconTile, Inline, Text } from '../../ui';

export function Identity({ user, gymName }: { user: User; gymName?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline gap="md">
        <IconTile icon="person" large />
        <Column gap="none" grow>
          <Text variant="heading">{user.nickname}</Text>
          <Text quiet>{dotted(user.realName, gymName)}</Text>
          <Text quiet>{user.email}</Text>
        </Column>
      </Inline>
      {!user.active && <Banner color={colors.best} message={t('profile.lapsed')} />}
    </Card>
  );
}
