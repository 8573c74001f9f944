import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius, space } from '../theme';

const PULSE_MS = 900;
const ROW_HEIGHT = 68;

type Props = { count?: number; height?: number };

/** Grey blocks where rows or cards are about to be. */
export function Skeleton({ count = 1, height = ROW_HEIGHT }: Props): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true);
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulse]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={label ?? t('common.loading')} />;
}

const styles = StyleSheet.create({
  blocks: { gap: space.sm },
  block: { borderRadius: radius.control, backgroundColor: colors.raised },
});
