import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../theme';

/** A refresh that is waiting for the network must not spin for ever. */
const LONGEST_SPIN_MS = 5000;

/** The `refreshControl` of a scroll view or list. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    const timer = setTimeout(() => setRefreshing(false), LONGEST_SPIN_MS);
    void onRefresh().finally(() => {
      clearTimeout(timer);
      setRefreshing(false);
    });
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.quiet} />;
}
