import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntrance } from './useEntrance';

type Props = { from: 'bottom' | 'left'; children: ReactNode };

/** Grows a drawing out of one edge when it first shows. */
export function Grow({ from, children }: Props): ReactElement {
  const progress = useEntrance();
  const growth = useAnimatedStyle(() => ({
    transform: [from === 'bottom' ? { scaleY: progress.value } : { scaleX: progress.value }],
  }));
  return <Animated.View style={[styles[from], growth]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  bottom: { transformOrigin: 'bottom' },
  left: { transformOrigin: 'left' },
});
