import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkoutHistory } from '../../data/workouts';
import { Card, Column, IconTile, Inline, Text } from '../../ui';

/** Shown to a newcomer alone. It goes above the empty charts, which it explains. */
export function NoWorkoutsYet(): ReactElement | null {
  const { t } = useTranslation();
  if (useWorkoutHistory().data?.length !== 0) return null;
  return (
    <Card variant="dashed">
      <Inline gap="md">
        <IconTile icon="flame" />
        <Column grow gap="none">
          <Text variant="subtitle">{t('workouts.firstClass')}</Text>
          <Text quiet>{t('workouts.firstClassHint')}</Text>
        </Column>
      </Inline>
    </Card>
  );
}
