import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, space } from '../theme';

type Props = ViewProps & { gap?: keyof typeof space | 'none'; grow?: boolean };

const gapOf = (gap: NonNullable<Props['gap']>): number => (gap === 'none' ? 0 : space[gap]);

export function Column({
  gap = 'sm',
  grow,
  center,
  style,
  ...rest
}: Props & { center?: boolean }): ReactElement {
  return (
    <View
      style={[{ gap: gapOf(gap) }, grow && styles.grow, center && styles.center, style]}
      {...rest}
    />
  );
}

/** Children side by side. `spread` pushes the first and last to the edges. */
export function Inline({
  gap = 'sm',
  grow,
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.inline,
        { columnGap: gapOf(gap) },
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  center: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
});
