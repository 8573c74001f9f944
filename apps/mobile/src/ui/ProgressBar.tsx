import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

type Props = {
  /** From 0 to 1. More fills the bar. */
  share: number;
  /** Read out by screen readers. */
  label: string;
  color?: string;
  height?: number;
};

export function ProgressBar({
  share,
  label,
  color = colors.accent,
  height = 8,
}: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.fill },
  filled: { flex: 1, borderRadius: radius.round },
});
