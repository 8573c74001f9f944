import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../data/me';
import { PairedWatches } from '../features/watch/PairedWatches';
import { PairingForm } from '../features/watch/PairingForm';
import { Screen, Text } from '../ui';

export function WatchScreen(): ReactElement {
  const { t } = useTranslation();
  const isStaff = useMe().data?.role === 'staff';
  return (
    <Screen title={t('watch.title')}>
      <Text quiet>{t(isStaff ? 'watch.staffIntro' : 'watch.memberIntro')}</Text>
      <PairingForm />
      <PairedWatches />
    </Screen>
  );
}
