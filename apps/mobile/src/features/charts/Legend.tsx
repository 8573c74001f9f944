import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme';
import { Inline, Text } from '../../ui';

export function Dot({ color, size = 10 }: { color: string; size?: number }): ReactElement {
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />;
}

/** One entry of a legend: a sample of the mark, then what it stands for. */
export function LegendEntry({ mark, label }: { mark: ReactNode; label: string }): ReactElement {
  return (
    <Inline gap="xs">
      {mark}
      <Text variant="caption" quiet>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ dot: { borderRadius: radius.round } });
