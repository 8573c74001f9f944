import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type IconName } from '../theme';

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = colors.quiet }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
