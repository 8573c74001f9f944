import {
  getClass,
  listClasses,
  listCurrentClasses,
  type ClassDetail,
  type ClassSession,
} from '@gym/core/contracts/classes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '../api/call';

/** Keeps a phone that is left open supplied with the classes that are about to open. */
const CURRENT_REFETCH_MS = 15 * 60_000;

/** The classes of the last and the next 24 hours, and the member's later reservations. */
export function useClasses(): UseQueryResult<ClassSession[]> {
  return useQuery({
    queryKey: ['classes', 'current'],
    queryFn: async () => (await call(listCurrentClasses)).items,
    refetchInterval: CURRENT_REFETCH_MS,
    meta: { saved: 'first' },
  });
}

/** The next two weeks. Every reservation at the gym changes it, so it is fetched only while shown. */
export function useSchedule(isShown: boolean): UseQueryResult<ClassSession[]> {
  return useQuery({
    queryKey: ['classes', 'schedule'],
    queryFn: async () => (await call(listClasses, { query: {} })).items,
    enabled: isShown,
  });
}

export function useClass(id: string): UseQueryResult<ClassDetail> {
  return useQuery({
    queryKey: ['classes', 'one', id],
    queryFn: () => call(getClass, { params: { id } }),
  });
}
