import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, edge, radius, space, wash, type IconName } from '../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

type Props = { message: string; icon?: IconName; color?: string };

/** A standing condition, such as being offline or reconnecting. */
export function Banner({
  message,
  icon = 'information-circle',
  color = colors.quiet,
}: Props): ReactElement {
  return (
    <Inline
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: wash(color, 0.12), borderColor: edge(color) }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text style={styles.message}>{message}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
