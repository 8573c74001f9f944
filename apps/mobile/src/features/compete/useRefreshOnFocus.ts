import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { refreshTopics } from '../../data/refreshing';

const REFRESH_MS = 60_000;

/** Other members' workouts move the boards, and the stream tells only of one's own. */
export function useRefreshOnFocus(): void {
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void refreshTopics('compete');
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, []),
  );
}
