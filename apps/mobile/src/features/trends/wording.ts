import type { Trend, TrendMetric } from '@gym/core/contracts/progress';

import { t } from '../../i18n';
import { formatDayMonth, formatNumber } from '../../i18n/format';

export function classCount(count: number): string {
  if (count === 0) return t('history.noClasses');
  return t('history.classCount', { count, classes: formatNumber(count) });
}

export function unitOf(metric: TrendMetric, value: number): string {
  if (metric === 'classes') return t('history.classWord', { count: value });
  return t(`history.trend.unit.${metric}`);
}

/** "340 cardio points", or "No readings". */
export function valueInWords(metric: TrendMetric, value: number | null): string {
  if (value === null) return t('history.trend.noReadings');
  return `${formatNumber(value)} ${unitOf(metric, value)}`;
}

/** "Last 30 days". An answer saved on an earlier day says which. */
export function rangeName(answer: Pick<Trend, 'range' | 'today'>, today: string): string {
  const range = t(`history.rangeName.${answer.range}`);
  if (answer.today >= today) return range;
  return t('history.asOf', { range, day: formatDayMonth(answer.today, today) });
}
