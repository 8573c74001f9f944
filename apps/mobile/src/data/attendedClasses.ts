import { listClasses, type ClassSession } from '@gym/core/contracts/classes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '../api/call';
import { serverNow } from '../api/serverTime';

const REACH_MS = 12 * 3_600_000;

/**
 * The classes around now that the member attends. Its key holds no date, so an app that is killed in
 * mid-class finds the saved answer again, offline and past midnight.
 */
export function useAttendedClasses(enabled: boolean): UseQueryResult<ClassSession[]> {
  return useQuery({
    queryKey: ['classes', 'attended'],
    enabled,
    meta: { saved: 'first' },
    queryFn: async () => {
      const around = (offsetMs: number): string => new Date(serverNow() + offsetMs).toISOString();
      const query = { from: around(-REACH_MS), to: around(REACH_MS) };
      const { items } = await call(listClasses, { query });
      return items.filter(({ attending, cancelled }) => attending && !cancelled);
    },
  });
}
