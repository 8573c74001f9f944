import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../data/me';
import { DeletionEffects } from '../features/privacy/DeletionEffects';
import { useDeletionForm } from '../features/privacy/useDeletionForm';
import { Button, Column, FormField, Screen, Text } from '../ui';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const nickname = useMe().data?.nickname ?? '';
  const { control, confirmed, busy, submit } = useDeletionForm(nickname);
  return (
    <Screen
      title={t('profile.delete.action')}
      footer={
        <Button
          label={t('profile.delete.confirm')}
          variant="destructive"
          disabled={!confirmed}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Column>
        <Text variant="heading">{t('profile.delete.heading')}</Text>
        <Text quiet>{t('profile.delete.intro')}</Text>
      </Column>
      <DeletionEffects />
      <FormField
        control={control}
        name="typed"
        label={t('profile.delete.field')}
        hint={t('profile.delete.fieldHint', { nickname })}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
