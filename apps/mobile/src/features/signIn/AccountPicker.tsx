import type { AccountChoice } from '@gym/core/contracts/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Row, Sheet, Text } from '../../ui';

type Props = {
  accounts: AccountChoice['accounts'];
  onChoose: (userId: string) => void;
  onClose: () => void;
};

export function AccountPicker({ accounts, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={accounts.length > 0} title={t('signIn.accounts.title')} onClose={onClose}>
      <Text quiet>{t('signIn.accounts.intro')}</Text>
      <Column>
        {accounts.map(({ userId, realName, gymName }) => (
          <Row
            key={userId}
            left={<IconTile icon="person" />}
            title={realName}
            detail={gymName}
            onPress={() => onChoose(userId)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
