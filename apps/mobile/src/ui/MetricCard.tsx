import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

type Props = { label: string; value: string | number; note?: string; color?: string };

/** Goes inside a `MetricGrid`. */
export function MetricCard({ label, value, note, color }: Props): ReactElement {
  const spoken = `${label}: ${value}${note ? `, ${note}` : ''}`;
  return (
    <Card accessibilityLabel={spoken} style={styles.card}>
      <Text variant="label">{label}</Text>
      <Text variant="title" color={color} style={styles.value}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" quiet>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

/** Two cards a line. An odd last one takes the whole line. */
export function MetricGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0 },
  value: { fontVariant: ['tabular-nums'] },
});
