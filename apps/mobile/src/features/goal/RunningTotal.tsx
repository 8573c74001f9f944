import type { GoalProgress } from '@gym/core/contracts/progress';
import { monthPeriod, splitPeriod } from '@gym/core/rules/calendar';
import { paceOf } from '@gym/core/rules/goal';
import { sumOf } from '@gym/core/rules/tallies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { formatDay, formatMonth, formatNumber } from '../../i18n/format';
import { colors, wash } from '../../theme';
import { Card, Inline, Text } from '../../ui';
import { roundTop, Scale } from '../charts/Axes';
import { ChartFrame } from '../charts/ChartFrame';
import { Grow } from '../charts/Grow';
import { Dot, Legend, LegendEntry } from '../charts/Legend';
import { Timeline } from '../charts/Timeline';
import { useChosen } from '../charts/useChosen';

const CHART_HEIGHT = 132;
const HEADROOM = 1.05;
const DOT_RADIUS = 5;
const DASHES = { stroke: colors.quiet, strokeWidth: 1.5, strokeDasharray: '4 4' };

type Props = { goal: GoalProgress; today: string };

export function RunningTotal({ goal, today }: Props): ReactElement {
  const { t } = useTranslation();
  const month = monthPeriod(goal.month);
  const days = splitPeriod(month, 'day');
  const [chosenDay, scrub] = useChosen(days, goal.month);
  const totalBy = (date: string): number =>
    sumOf(goal.days, (day) => (day.date <= date ? day.activeMin : 0));

  const date = chosenDay?.first ?? (today < month.last ? today : month.last);
  const { evenPaceMin, daysGone } = paceOf(goal, date);
  const day = formatDay(date, today);
  const minutes = formatNumber(totalBy(date));
  const pace = formatNumber(evenPaceMin);
  const color = goal.met ? colors.done : colors.accent;
  const top = roundTop(Math.max(goal.goalMin, goal.activeMin) * HEADROOM);
  const totals = [0, ...days.slice(0, paceOf(goal, today).daysGone).map((d) => totalBy(d.first))];

  return (
    <Card>
      <Inline spread wrap>
        <Text variant="strong">{day}</Text>
        <Legend>
          <LegendEntry mark={<Dot color={color} />} label={t('goal.you', { minutes })} />
          <LegendEntry
            mark={
              <Svg width={12} height={2}>
                <Line x1={0} y1={1} x2={12} y2={1} {...DASHES} />
              </Svg>
            }
            label={t('goal.evenPace', { minutes: pace })}
          />
        </Legend>
      </Inline>
      <Scale height={CHART_HEIGHT} top={top}>
        <ChartFrame
          height={CHART_HEIGHT}
          summary={t('goal.runningTotalSummary', { month: formatMonth(goal.month, today) })}
          scrub={{ ...scrub, spokenValue: t('goal.onDay', { day, minutes, pace }) }}
        >
          {(width) => (
            <Plot
              {...{ width, top, totals, color }}
              goalMin={goal.goalMin}
              daysInMonth={days.length}
              markedDay={daysGone}
            />
          )}
        </ChartFrame>
        <Timeline periods={days} grain="day" chosen={scrub.chosen} />
      </Scale>
    </Card>
  );
}

type PlotProps = {
  width: number;
  top: number;
  /** Before the first day, then at the end of each day so far. */
  totals: number[];
  goalMin: number;
  daysInMonth: number;
  markedDay: number;
  color: string;
};

function Plot(plot: PlotProps): ReactElement {
  const { width, totals, color, markedDay } = plot;
  const x = (day: number): number => ((width - DOT_RADIUS) * day) / plot.daysInMonth;
  const y = (minutes: number): number => (CHART_HEIGHT - 1) * (1 - minutes / plot.top);
  const line = `M${totals.map((total, day) => `${x(day)} ${y(total)}`).join('L')}`;
  const marked = totals[markedDay];
  const end = { x: x(plot.daysInMonth), y: y(plot.goalMin) };
  return (
    <Grow from="bottom">
      <Svg width={width} height={CHART_HEIGHT + DOT_RADIUS}>
        <Path d={`${line}V${y(0)}Z`} fill={wash(color, 0.14)} />
        <Line x1={x(0)} y1={y(0)} x2={end.x} y2={end.y} {...DASHES} />
        <Circle cx={end.x} cy={end.y} r={3} fill={colors.quiet} />
        <Line x1={x(markedDay)} x2={x(markedDay)} y1={0} y2={y(0)} stroke={colors.fill} />
        <Path d={line} stroke={color} strokeWidth={2.5} strokeLinejoin="round" fill="none" />
        {marked !== undefined && (
          <Circle cx={x(markedDay)} cy={y(marked)} r={DOT_RADIUS} fill={color} />
        )}
      </Svg>
    </Grow>
  );
}
