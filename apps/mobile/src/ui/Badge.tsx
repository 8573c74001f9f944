import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import { Text } from './Text';

/** Without a colour it is neutral. A colour must be bright, since the text on it is dark. */
export function Badge({ label, color }: { label: string; color?: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color ?? colors.fill }]}>
      <Text variant="label" color={color ? colors.onBright : colors.text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
});
