import type { Workout } from '@gym/core/contracts/workouts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classTitle, classTypeName, dotted, formatDay } from '../../i18n/format';
import { colors } from '../../theme';
import { Badge, ClassTile, Row } from '../../ui';

type Props = { workout: Workout; today: string; onOpen: (workoutId: string) => void };

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  today,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      left={<ClassTile type={workout.type} />}
      title={classTitle(workout)}
      detail={dotted(
        formatDay(workout.localDate, today),
        Boolean(workout.title) && classTypeName(workout.type),
        t('workouts.activeMinutes', { count: workout.activeMin }),
      )}
      right={workout.hasPersonalBest && <Badge label={t('workouts.best')} color={colors.best} />}
      onPress={() => onOpen(workout.id)}
    />
  );
});
