import type { ClassType } from '@gym/core/contracts/common';
import {
  getWorkout,
  listWorkouts,
  type Workout,
  type WorkoutDetail,
  type WorkoutPage,
} from '@gym/core/contracts/workouts';
import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { call } from '../api/call';
import { queryClient } from './queryClient';

const FIRST_PAGE = 50;
/** A refresh fetches every page that was loaded, so the later ones are few and large. */
const LATER_PAGES = 200;
const SUMMARIES_KEPT_READY = 10;

type Pages = InfiniteData<WorkoutPage, string | null>;

const historyKey = (type: ClassType | null) => ['workouts', 'history', type] as const;

function flatten({ pages }: Pages): Workout[] {
  return pages.flatMap((page) => page.items);
}

/** The member's workouts, newest first, a page at a time. */
export function useWorkoutHistory(
  type: ClassType | null = null,
): UseInfiniteQueryResult<Workout[]> {
  return useInfiniteQuery({
    queryKey: historyKey(type),
    queryFn: ({ pageParam: cursor }) =>
      call(listWorkouts, {
        query: {
          type: type ?? undefined,
          cursor: cursor ?? undefined,
          limit: cursor ? LATER_PAGES : FIRST_PAGE,
        },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    placeholderData: () => (type ? filteredFromWholeHistory(type) : undefined),
    meta: type ? undefined : { saved: 'first' },
  });
}

/** Lets a filter answer at once, and offline. */
function filteredFromWholeHistory(type: ClassType): Pages | undefined {
  const whole = queryClient.getQueryData<Pages>(historyKey(null));
  const items = whole ? flatten(whole).filter((workout) => workout.type === type) : [];
  if (items.length === 0) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

function summaryQuery(id: string): UseQueryOptions<WorkoutDetail> {
  return queryOptions<WorkoutDetail>({
    queryKey: ['workouts', 'summary', id],
    queryFn: () => call(getWorkout, { params: { id } }),
  });
}

export function useWorkout(id: string): UseQueryResult<WorkoutDetail> {
  return useQuery(summaryQuery(id));
}

/** A workout's totals from the saved history, to show while its summary cannot be had. */
export function listedWorkout(id: string): Workout | undefined {
  return queryClient
    .getQueriesData<Pages>({ queryKey: ['workouts', 'history'] })
    .flatMap(([, pages]) => (pages ? flatten(pages) : []))
    .find((workout) => workout.id === id);
}

/** Keeps the history and the latest summaries on the phone, whether or not they were opened. */
export function useRecentSummariesSaved(): void {
  const { data: workouts } = useWorkoutHistory();
  useEffect(() => {
    let wanted = true;
    void (async () => {
      for (const { id, revision } of workouts?.slice(0, SUMMARIES_KEPT_READY) ?? []) {
        const query = summaryQuery(id);
        if (!wanted) return;
        if (queryClient.getQueryData<WorkoutDetail>(query.queryKey)?.revision === revision)
          continue;
        await queryClient.prefetchQuery({ ...query, staleTime: 0 });
      }
    })();
    return () => {
      wanted = false;
    };
  }, [workouts]);
}
