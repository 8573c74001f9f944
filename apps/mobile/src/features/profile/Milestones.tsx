import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMilestones } from '../../data/account';
import { useGym } from '../../data/gym';
import { formatMeasure } from '../../i18n/format';
import { colors } from '../../theme';
import { EmptyState, IconTile, Row, Section } from '../../ui';
import { QueryView } from '../query/QueryView';
import { Badges } from '../summary/Badges';
import { useDayOf } from './useDayOf';

type Props = { onOpenWorkout: (workoutId: string) => void };

export function Milestones({ onOpenWorkout }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useGym().data?.forceUnit ?? '';
  const dayOf = useDayOf();
  return (
    <QueryView
      query={useMilestones()}
      isEmpty={({ personalBests, achievements }) => !personalBests[0] && !achievements[0]}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t('profile.training.noMilestones')}
          message={t('profile.training.noMilestonesHint')}
        />
      }
    >
      {({ personalBests, achievements }) => (
        <>
          {personalBests.length > 0 && (
            <Section label={t('profile.training.bests')}>
              {personalBests.map(({ metric, value, workoutId, at }) => (
                <Row
                  key={metric}
                  left={<IconTile icon="trophy" color={colors.best} />}
                  title={t(`summary.best.${metric}`, {
                    count: value,
                    value: formatMeasure(value),
                    unit,
                  })}
                  detail={dayOf(at)}
                  onPress={() => onOpenWorkout(workoutId)}
                />
              ))}
            </Section>
          )}
          <Badges achievements={achievements} />
        </>
      )}
    </QueryView>
  );
}
