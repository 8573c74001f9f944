import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { sendUnsentReadings } from '../../data/unsentReadings';

/** Moves on once there is a summary. The last readings go first, so it opens with its final figures. */
export function useSummaryHandover(
  workoutId: string | null,
  open: (workoutId: string) => void,
): void {
  useFocusEffect(
    useCallback(() => {
      if (workoutId === null) return;
      let inView = true;
      void sendUnsentReadings().then(() => inView && open(workoutId));
      return () => {
        inView = false;
      };
    }, [workoutId, open]),
  );
}
