import type { Trend, TrendMetric } from '@gym/core/contracts/progress';
import { chartedValue, percentChange } from '@gym/core/rules/trends';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { dotted, formatNumber } from '../../i18n/format';
import { colors, space, zoneColor } from '../../theme';
import { Column, Text } from '../../ui';
import { roundTop, Scale } from '../charts/Axes';
import { Bars } from '../charts/Bars';
import { ChartFrame } from '../charts/ChartFrame';
import { Dots } from '../charts/Dots';
import { periodName, Timeline } from '../charts/Timeline';
import { useChosen } from '../charts/useChosen';
import { classCount, rangeName, unitOf, valueInWords } from './wording';

const CHART_HEIGHT = 112;
const BPM_STEP = 10;
/** A greater rise mostly says that the member had hardly started, so the figure itself is clearer. */
const LARGEST_RISE_PERCENT = 300;

export const METRIC_COLORS: Record<TrendMetric, string> = {
  activeMin: colors.done,
  powerPts: colors.power,
  cardioPts: colors.cardio,
  calories: colors.best,
  avgHr: colors.dangerText,
  classes: zoneColor(2),
};

type Props = { trend: Trend; metric: TrendMetric; today: string };

function scaleFor(metric: TrendMetric, readings: number[]): { bottom: number; top: number } {
  if (metric !== 'avgHr' || readings.length === 0) {
    return { bottom: 0, top: roundTop(Math.max(0, ...readings)) };
  }
  return {
    bottom: BPM_STEP * (Math.round(Math.min(...readings) / BPM_STEP) - 1),
    top: BPM_STEP * (Math.round(Math.max(...readings) / BPM_STEP) + 1),
  };
}

/** A higher heart rate is not better, and less training is not a fault, so only a gain is coloured. */
function changeOf(trend: Trend, metric: TrendMetric): { words: string; gain?: boolean } | null {
  const now = chartedValue(trend.totals, metric);
  if (!trend.previous || trend.range === 'all' || now === null) return null;
  const before = t(`history.before.${trend.range}`);
  const previous = chartedValue(trend.previous, metric);
  const percent = percentChange(previous, now);
  if (percent === null) return now ? { words: t('history.trend.noneBefore', { before }) } : null;
  if (percent === 0) return { words: t('history.trend.same', { before }) };
  if (previous && percent > LARGEST_RISE_PERCENT) {
    const words = t('history.trend.upFrom', { previous: formatNumber(previous), before });
    return { words, gain: true };
  }
  const signed = `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}`;
  return {
    words: t('history.trend.change', { percent: signed, before }),
    gain: percent > 0 && metric !== 'avgHr',
  };
}

function summaryOf({ trend, metric, today }: Props, highest: number): string {
  const peak = trend.buckets.find((bucket) => highest > 0 && bucket[metric] === highest);
  const whole = t('history.trend.summary', {
    metric: t(`history.trend.metric.${metric}`),
    range: rangeName(trend, today),
    total: valueInWords(metric, chartedValue(trend.totals, metric)),
  });
  if (!peak) return whole;
  const period = periodName(peak, trend.grain, today);
  return `${whole} ${t('history.trend.highest', { period, value: formatNumber(highest) })}`;
}

export function TrendChart({ trend, metric, today }: Props): ReactElement {
  const [bucket, scrub] = useChosen(trend.buckets, trend.range);
  const value = chartedValue(bucket ?? trend.totals, metric);
  const change = bucket ? null : changeOf(trend, metric);
  const when = bucket ? periodName(bucket, trend.grain, today) : rangeName(trend, today);
  const note = bucket ? dotted(when, classCount(bucket.classes)) : (change?.words ?? when);

  const values = trend.buckets.map((each) => chartedValue(each, metric));
  const readings = values.filter((each) => each !== null);
  const scale = scaleFor(metric, readings);
  const color = METRIC_COLORS[metric];
  const plot = { height: CHART_HEIGHT, chosen: scrub.chosen, ...scale };

  return (
    <Column style={styles.chart}>
      <Column gap="none">
        <Text quiet>
          <Text variant="title">{value === null ? '–' : formatNumber(value)}</Text>{' '}
          {value === null ? t('history.trend.noReadings') : unitOf(metric, value)}
        </Text>
        <Text color={change?.gain ? colors.done : colors.quiet}>{note}</Text>
      </Column>
      <Scale height={CHART_HEIGHT} {...scale}>
        <ChartFrame
          height={CHART_HEIGHT}
          summary={summaryOf({ trend, metric, today }, Math.max(0, ...readings))}
          scrub={{ ...scrub, spokenValue: `${when}: ${valueInWords(metric, value)}` }}
        >
          {(width) =>
            metric === 'avgHr' ? (
              <Dots key={trend.range} {...plot} width={width} values={values} color={color} />
            ) : (
              <Bars
                key={trend.range + metric}
                {...plot}
                width={width}
                columns={values.map((each) => [each])}
                palette={[color]}
              />
            )
          }
        </ChartFrame>
        <Timeline periods={trend.buckets} grain={trend.grain} chosen={scrub.chosen} />
      </Scale>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { paddingBottom: space.xs } });
