import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const PATTERNS: Record<HapticKind, () => Promise<void>> = {
  tap: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  play(kind) {
    PATTERNS[kind]().catch(() => undefined);
  },
};
