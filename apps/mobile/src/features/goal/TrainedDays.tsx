import type { GoalProgress, TrainedDay } from '@gym/core/contracts/progress';
import { monthPeriod, splitPeriod, weekdayOf, weekPeriod } from '@gym/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { classTypeName, formatDate, formatWeekday } from '../../i18n/format';
import { CLASS_LOOK, colors, edge, radius, space, wash } from '../../theme';
import { Card, Inline, Text } from '../../ui';
import { AxisLabels } from '../charts/Axes';
import { Dot, Legend, LegendEntry } from '../charts/Legend';

type Props = { goal: GoalProgress; today: string };

export function TrainedDays({ goal, today }: Props): ReactElement {
  const { t } = useTranslation();
  const month = monthPeriod(goal.month);
  const weekdays = splitPeriod(weekPeriod(month.first), 'day');
  const count = t('goal.daysTrained', { count: goal.days.length });
  const spokenDays = goal.days.map(
    ({ date, activeMin }) =>
      `${formatDate(date)}, ${t('goal.totalMinutes', { minutes: activeMin })}`,
  );
  const types = [...new Set(goal.days.flatMap((day) => day.types))].sort();

  return (
    <Card>
      <Inline spread wrap>
        <Text variant="strong">{count}</Text>
        <Legend>
          {types.map((type) => (
            <LegendEntry
              key={type}
              mark={<Dot color={CLASS_LOOK[type].color} size={8} />}
              label={classTypeName(type)}
            />
          ))}
        </Legend>
      </Inline>
      <AxisLabels perColumn labels={weekdays.map(({ first }) => formatWeekday(first).charAt(0))} />
      <View
        accessible
        role="img"
        aria-label={[count, ...spokenDays].join('. ')}
        style={styles.grid}
      >
        <View style={{ width: `${weekdayOf(month.first) * COLUMN_PERCENT}%` }} />
        {splitPeriod(month, 'day').map(({ first: date }) => (
          <Day
            key={date}
            date={date}
            today={today}
            trained={goal.days.find((day) => day.date === date)}
          />
        ))}
      </View>
    </Card>
  );
}

type DayProps = { date: string; today: string; trained?: TrainedDay };

function Day({ date, today, trained }: DayProps): ReactElement {
  const tints = trained?.types.map((type) => CLASS_LOOK[type].color) ?? [];
  const [tint] = tints;
  return (
    <View style={styles.cell}>
      <View
        style={[
          styles.day,
          tint !== undefined && { backgroundColor: wash(tint), borderColor: edge(tint) },
          date === today && styles.today,
        ]}
      >
        <Text
          variant={trained ? 'strong' : 'body'}
          quiet={!trained && date !== today}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={styles.dots}>
          {tints.map((color) => (
            <Dot key={color} color={color} size={5} />
          ))}
        </View>
      </View>
    </View>
  );
}

/** Just under a seventh, so that rounding never wraps a week early. */
const COLUMN_PERCENT = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${COLUMN_PERCENT}%`, padding: 2 },
  day: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.text },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
});
