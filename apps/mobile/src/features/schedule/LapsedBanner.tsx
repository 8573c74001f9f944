import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../data/me';
import { colors } from '../../theme';
import { Banner } from '../../ui';

export function LapsedBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useMe().data?.active !== false) return null;
  return <Banner icon="alert-circle" color={colors.best} message={t('checkIn.refusal.lapsed')} />;
}
