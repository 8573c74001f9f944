import {
  TREND_METRICS,
  type Comparison,
  type Trend,
  type TrendMetric,
} from '@gym/core/contracts/progress';
import { chartedValue } from '@gym/core/rules/trends';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChoiceRow, Column, Divider, Section, Sheet, Skeleton } from '../../ui';
import { Dot } from '../charts/Legend';
import { QueryView } from '../query/QueryView';
import { GymComparison } from './GymComparison';
import { METRIC_COLORS, TrendChart } from './TrendChart';
import { valueInWords } from './wording';

type Props = {
  trend: UseQueryResult<Trend>;
  comparison: UseQueryResult<Comparison>;
  metric: TrendMetric;
  onMetric: (metric: TrendMetric) => void;
  today: string;
};

export function TrendSection({ trend, comparison, metric, onMetric, today }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const toggle = {
    label: t(`history.trend.shortMetric.${metric}`),
    icon: 'caret-down' as const,
    accessibilityLabel: t('history.trend.chooseSpoken', {
      metric: t(`history.trend.metric.${metric}`),
    }),
    onPress: () => setChoosing(true),
  };
  return (
    <Section label={t('history.trend.title')} link={toggle}>
      <QueryView query={trend} skeleton={<Skeleton height={300} />}>
        {(answer) => (
          <Card>
            <TrendChart trend={answer} metric={metric} today={today} />
            <Divider />
            <QueryView query={comparison} skeleton={<Skeleton height={56} />}>
              {({ metrics }) => (
                <GymComparison standings={metrics} metric={metric} color={METRIC_COLORS[metric]} />
              )}
            </QueryView>
          </Card>
        )}
      </QueryView>
      <Sheet
        visible={choosing}
        title={t('history.trend.choose')}
        onClose={() => setChoosing(false)}
      >
        <Column role="radiogroup" aria-label={t('history.trend.choose')}>
          {TREND_METRICS.map((each) => (
            <ChoiceRow
              key={each}
              left={<Dot color={METRIC_COLORS[each]} />}
              title={t(`history.trend.metric.${each}`)}
              detail={trend.data && valueInWords(each, chartedValue(trend.data.totals, each))}
              chosen={each === metric}
              onPress={() => {
                onMetric(each);
                setChoosing(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Section>
  );
}
