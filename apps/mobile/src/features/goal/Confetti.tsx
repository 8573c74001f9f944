import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CLASS_LOOK, colors } from '../../theme';
import { useEntrance } from '../charts/useEntrance';

const PIECES = 36;
const BURST_MS = 2200;
const FALL = 70;
/** Spreads any number of pieces evenly round a circle. */
const GOLDEN_ANGLE = 2.39996;
const PALETTE = [
  colors.accent,
  colors.done,
  colors.cardio,
  ...Object.values(CLASS_LOOK).map((look) => look.color),
];

/** One burst from the middle of its parent. With reduced motion it is over before it shows. */
export function Confetti(): ReactElement {
  const progress = useEntrance(BURST_MS);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stage]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Piece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const reach = 40 + (120 * index) / PIECES;
  const x = Math.cos(index * GOLDEN_ANGLE) * reach;
  const y = Math.sin(index * GOLDEN_ANGLE) * reach * 0.7 - FALL;
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 8,
    transform: [
      { translateX: x * progress.value },
      { translateY: y * progress.value + FALL * progress.value ** 4 },
      { rotate: `${progress.value * (index - PIECES / 2) * 40}deg` },
    ],
  }));
  const backgroundColor = PALETTE[index % PALETTE.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, flight]} />;
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 10, borderRadius: 1 },
});
