import type { ClassType } from '@gym/core/contracts/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLASS_LOOK, colors, edge, radius, wash, type IconName } from '../theme';
import { Icon } from './Icon';

type Props = { icon: IconName; color?: string; large?: boolean };

export function IconTile({ icon, color = colors.accent, large }: Props): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: wash(color), borderColor: edge(color) },
      ]}
    >
      <Icon name={icon} size={large ? 28 : 20} color={color} />
    </View>
  );
}

export function ClassTile({ type, large }: { type: ClassType; large?: boolean }): ReactElement {
  return <IconTile {...CLASS_LOOK[type]} large={large} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  large: { width: 56, height: 56, borderRadius: radius.card },
});
