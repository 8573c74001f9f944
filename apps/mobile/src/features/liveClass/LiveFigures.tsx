import type { LiveFigures as Figures } from '@gym/core/contracts/live';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGym } from '../../data/gym';
import { dotted, formatNumber, formatOrdinal } from '../../i18n/format';
import type { ClassStream } from '../../live/classStream';
import { colors } from '../../theme';
import { Card, Column, Inline, MetricCard, MetricGrid, Skeleton, Text } from '../../ui';
import { useStore } from '../../utils/store';

const CARD_HEIGHT = 84;

/** A figure that does not apply is left out: without a reading there are no cardio points. */
export function LiveFigures({ stream }: { stream: ClassStream }): ReactElement | null {
  const { t } = useTranslation();
  const figures = useStore(stream.figures);
  const place = useStore(stream.placement);
  const status = useStore(stream.status);
  if (!figures) {
    const isComing = status === 'connecting' || status === 'open';
    return isComing ? <Skeleton count={2} height={CARD_HEIGHT} /> : null;
  }

  const { powerPts, cardioPts, activeMin, estimatedMin, calories } = figures;
  return (
    <>
      {figures.roundImpacts !== undefined && <BagRound figures={figures} />}
      <MetricGrid>
        {powerPts !== undefined && (
          <MetricCard
            label={t('common.metric.powerPts')}
            value={formatNumber(powerPts)}
            color={colors.power}
          />
        )}
        {calories !== null && (
          <MetricCard
            label={t('common.metric.cardioPts')}
            value={cardioPts}
            color={colors.cardio}
          />
        )}
        <MetricCard
          label={t('common.metric.activeMin')}
          value={activeMin}
          note={estimatedMin > 0 ? t('liveClass.estimatedMin', { count: estimatedMin }) : undefined}
        />
        {place && place.placement !== null && (
          <MetricCard
            label={t('common.metric.placement')}
            value={formatOrdinal(place.placement)}
            note={t('liveClass.ofRoom', { count: place.roomSize })}
          />
        )}
        {calories !== null && (
          <MetricCard
            label={t('common.metric.calories')}
            value={formatNumber(calories)}
            note={t('common.estimate')}
          />
        )}
      </MetricGrid>
    </>
  );
}

function BagRound({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const forceUnit = useGym().data?.forceUnit ?? '';
  const { bag, roundImpactScore = 0, roundImpacts = 0, roundAvgForce } = figures;
  const columns = [
    { label: t('common.metric.impactScore'), value: formatNumber(roundImpactScore) },
    {
      label: t('liveClass.avgForce', { unit: forceUnit }),
      value: roundAvgForce ? formatNumber(roundAvgForce) : '–',
    },
    { label: t('common.metric.impacts'), value: formatNumber(roundImpacts) },
  ];
  const heading = dotted(
    t('liveClass.thisRound'),
    typeof bag === 'number' && t('liveClass.bag', { bag }),
  );
  const spoken = columns.map(({ label, value }) => `${label}: ${value}`).join(', ');
  return (
    <Card accessibilityLabel={`${heading}. ${spoken}`}>
      <Text variant="label">{heading}</Text>
      <Inline wrap>
        {columns.map(({ label, value }) => (
          <Column key={label} gap="none" style={styles.column}>
            <Text variant="title" style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" quiet>
              {label}
            </Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Even shares, so that no figure shifts as another gains a digit.
  column: { flexGrow: 1, minWidth: '30%' },
  value: { fontVariant: ['tabular-nums'] },
});
