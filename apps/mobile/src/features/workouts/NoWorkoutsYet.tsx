import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { EmptyState } from '../../ui';

export function NoWorkoutsYet(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="flame"
      color={colors.accent}
      title={t('workouts.firstClass')}
      message={t('workouts.firstClassHint')}
    />
  );
}
