import type { GoalProgress } from '@gym/core/contracts/progress';
import { classesFor, paceOf, type Pace } from '@gym/core/rules/goal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { dotted, formatMonth, formatNumber } from '../../i18n/format';
import { colors, radius, space } from '../../theme';
import { Badge, Card, Column, Divider, Icon, Inline, Text } from '../../ui';
import { Dot, Legend, LegendEntry } from '../charts/Legend';
import { Fill, GoalBar, Marker } from './GoalBar';

const SWATCH = 10;

type Props = { goal: GoalProgress; today: string; onPress?: () => void };

function outlookOf(goal: GoalProgress, pace: Pace): string {
  if (goal.met) {
    const over = goal.activeMin - goal.goalMin;
    return over > 0 ? t('goal.beyond', { minutes: formatNumber(over) }) : t('goal.justMet');
  }
  const minutes = formatNumber(pace.leftMin);
  if (pace.status === 'missed') return t('goal.fellShort', { minutes });
  const deadline = t('goal.deadline', { day: pace.daysInMonth, month: formatMonth(goal.month) });
  const count = classesFor(pace.leftMin, goal.usualActiveMin);
  if (count === null) return t('goal.toGo', { minutes, deadline });
  return t('goal.toGoInClasses', { minutes, deadline, count });
}

/** A month that has not been started is not called behind. */
function verdictOf(goal: GoalProgress, { status }: Pace): string | null {
  if (goal.classes === 0 && status !== 'missed') return null;
  if (!goal.met) return t(`goal.status.${status}`);
  return t('goal.metPercent', { percent: Math.floor((100 * goal.activeMin) / goal.goalMin) });
}

export function GoalCard({ goal, today, onPress }: Props): ReactElement {
  const pace = paceOf(goal, today);
  const running = pace.status === 'onPace' || pace.status === 'behind';
  const measuredMin = goal.activeMin - goal.estimatedMin;
  const color = goal.met ? colors.done : colors.accent;

  const total = formatNumber(goal.activeMin);
  const ofGoal = t('goal.ofGoal', { goal: formatNumber(goal.goalMin) });
  const verdict = verdictOf(goal, pace);
  const measured = t('goal.measured', { minutes: formatNumber(measuredMin) });
  const estimated = t('goal.estimated', { minutes: formatNumber(goal.estimatedMin) });
  const evenPace = running && t('goal.evenPace', { minutes: formatNumber(pace.evenPaceMin) });
  const marked = goal.activeMin > goal.goalMin ? t('goal.marker') : evenPace;
  const outlook = outlookOf(goal, pace);
  const streak = goal.streakMonths > 0 && t('goal.streak', { count: goal.streakMonths });
  const spoken = dotted(`${total} ${ofGoal}`, verdict, measured, estimated, evenPace, outlook);

  return (
    <Card onPress={onPress} accessibilityLabel={dotted(spoken, streak)} style={styles.card}>
      <Inline spread wrap>
        <Text quiet style={styles.shrinks}>
          <Text variant="title">{total}</Text> {ofGoal}
        </Text>
        {verdict && (
          <Badge
            label={verdict}
            color={goal.met || pace.status === 'onPace' ? colors.done : undefined}
          />
        )}
      </Inline>
      <GoalBar
        stretches={[
          { minutes: measuredMin, look: 'solid' },
          { minutes: goal.estimatedMin, look: 'striped' },
        ]}
        goalMin={goal.goalMin}
        paceMin={running ? pace.evenPaceMin : undefined}
        summary={dotted(measured, estimated, evenPace)}
      />
      <Legend>
        <LegendEntry mark={<Dot color={color} />} label={measured} />
        <LegendEntry
          mark={
            <View style={styles.swatch}>
              <Fill width={SWATCH} height={SWATCH} color={color} look="striped" />
            </View>
          }
          label={estimated}
        />
        {marked && <LegendEntry mark={<Marker height={SWATCH} />} label={marked} />}
      </Legend>
      <Divider />
      <Inline>
        <Column grow gap="xs">
          <Text>{outlook}</Text>
          {streak && onPress && (
            <LegendEntry
              mark={<Icon name="flame" size={14} color={colors.accent} />}
              label={streak}
            />
          )}
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  card: { gap: space.sm + 2 },
  swatch: { overflow: 'hidden', borderRadius: radius.round },
});
