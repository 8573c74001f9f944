import type { GymStanding, TrendMetric } from '@gym/core/contracts/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dotted, formatNumber } from '../../i18n/format';
import { colors, radius, space, wash } from '../../theme';
import { Column, Text } from '../../ui';

const KNOB = 14;

type Props = { standings: GymStanding[]; metric: TrendMetric; color: string };

export function GymComparison({ standings, metric, color }: Props): ReactElement {
  const { t } = useTranslation();
  const standing = standings.find((each) => each.metric === metric);
  if (!standing || standing.median === null) {
    return (
      <Text quiet style={styles.block}>
        {t('history.comparison.tooFew')}
      </Text>
    );
  }
  const trained = standings.some((each) => each.metric === 'classes' && each.value);
  const percent = trained ? standing.percentile : null;
  const place = metric === 'avgHr' ? 'higher' : 'ahead';
  return (
    <Column accessible style={styles.block}>
      {percent === null ? (
        <Text>{t(`history.comparison.${trained ? 'noFigure' : 'noClass'}`)}</Text>
      ) : (
        <>
          <Text variant="strong">{t(`history.comparison.${place}`, { percent })}</Text>
          <Track percent={percent} color={color} />
        </>
      )}
      <Text variant="caption" quiet>
        {dotted(
          t('history.comparison.median', { median: formatNumber(standing.median) }),
          t('history.comparison.among', { members: formatNumber(standing.others) }),
        )}
      </Text>
    </Column>
  );
}

/** The gym in a line from lowest to highest, with a notch at its median. */
function Track({ percent, color }: { percent: number; color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.line} />
      <View style={[styles.line, { width: `${percent}%`, backgroundColor: wash(color, 0.55) }]} />
      <View style={styles.median} />
      <View style={[styles.knob, { left: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.xs },
  track: { height: KNOB, marginHorizontal: KNOB / 2, justifyContent: 'center' },
  line: {
    position: 'absolute',
    width: '100%',
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  median: { alignSelf: 'center', width: 2, height: KNOB, backgroundColor: colors.quiet },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.round,
  },
});
