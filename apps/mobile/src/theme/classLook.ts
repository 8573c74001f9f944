import type { ClassType } from '@gym/core/contracts/common';

import type { IconName } from './values';

export const CLASS_LOOK: Record<ClassType, { icon: IconName; color: string }> = {
  bag: { icon: 'flash', color: '#8B5CF6' },
  circuit: { icon: 'timer', color: '#A3E635' },
  nobag: { icon: 'body', color: '#FF6EB4' },
};
