import type { ClassType } from '@gym/core/contracts/common';
import type { TypeShare } from '@gym/core/contracts/progress';
import { sumOf } from '@gym/core/rules/tallies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { formatNumber } from '../../i18n/format';
import { CLASS_LOOK, colors } from '../../theme';
import { Text } from '../../ui';
import { UNCHOSEN_OPACITY } from '../charts/Bars';
import { useEntrance } from '../charts/useEntrance';

const THICKNESS = 14;
const SEAM = 3;
const ENTRANCE_TURN_DEG = 90;

type Props = { size: number; shares: TypeShare[]; chosen: ClassType | null; summary: string };

export function BalanceRing({ size, shares, chosen, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const progress = useEntrance();
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ rotate: `${(progress.value - 1) * ENTRANCE_TURN_DEG}deg` }],
  }));

  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - THICKNESS / 2, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  const arcs = shares.filter((share) => share.percent > 0);
  const seam = arcs.length > 1 ? SEAM : 0;
  const counted = shares.filter((share) => chosen === null || share.type === chosen);
  const classes = sumOf(counted, (share) => share.classes);

  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <Animated.View style={entrance}>
        <Svg width={size} height={size}>
          {arcs.length === 0 && <Circle {...circle} stroke={colors.fill} strokeWidth={THICKNESS} />}
          <G transform={`rotate(-90 ${centre} ${centre})`}>
            {arcs.map(({ type, percent }, index) => (
              <Circle
                key={type}
                {...circle}
                stroke={CLASS_LOOK[type].color}
                strokeWidth={THICKNESS}
                strokeDasharray={[Math.max(1, (around * percent) / 100 - seam), around]}
                strokeDashoffset={
                  -(seam / 2 + (around * sumOf(arcs.slice(0, index), (arc) => arc.percent)) / 100)
                }
                opacity={chosen === null || chosen === type ? 1 : UNCHOSEN_OPACITY}
              />
            ))}
          </G>
        </Svg>
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Text variant={classes < 1000 ? 'title' : 'heading'} maxFontSizeMultiplier={1}>
          {formatNumber(classes)}
        </Text>
        <Text variant="caption" quiet maxFontSizeMultiplier={1.3}>
          {t('history.classWord', { count: classes })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
