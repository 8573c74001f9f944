import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { devices } from '../../device/devices';

/** Keeps the screen on while this screen is the one in view. */
export function useScreenAwake(wanted = true): void {
  useFocusEffect(
    useCallback(() => (wanted ? devices().screenLock.keepAwake() : undefined), [wanted]),
  );
}
