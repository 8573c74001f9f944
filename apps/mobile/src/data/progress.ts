import { RANGES, type Range } from '@gym/core/contracts/common';
import {
  getAdvice,
  getBalance,
  getComparison,
  getGoal,
  getTrend,
  getWeek,
  type Advice,
  type Balance,
  type Comparison,
  type GoalProgress,
  type Trend,
  type Week,
} from '@gym/core/contracts/progress';
import { listWorkouts, type Workout } from '@gym/core/contracts/workouts';
import { mondayOf, monthOf } from '@gym/core/rules/calendar';
import { useFocusEffect } from '@react-navigation/native';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { call } from '../api/call';
import { useToday } from './gym';
import { queryClient } from './queryClient';
import { refreshTopics } from './refreshing';
import { useWorkoutHistory } from './workouts';

const LARGEST_PAGE = 200;

// A month and a week are in their keys, so a saved one can never pass for the next.
const goalQuery = (month: string) =>
  queryOptions({
    queryKey: ['workouts', 'goal', month],
    queryFn: () => call(getGoal, { query: { month } }),
  });

const monthWorkoutsQuery = (month: string) =>
  queryOptions({
    queryKey: ['workouts', 'month', month],
    queryFn: async () => {
      const workouts: Workout[] = [];
      let cursor: string | undefined;
      do {
        const page = await call(listWorkouts, { query: { month, cursor, limit: LARGEST_PAGE } });
        workouts.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return workouts;
    },
  });

const balanceQuery = (range: Range) =>
  queryOptions({
    queryKey: ['workouts', 'balance', range],
    queryFn: () => call(getBalance, { query: { range } }),
  });

const trendQuery = (range: Range) =>
  queryOptions({
    queryKey: ['workouts', 'trend', range],
    queryFn: () => call(getTrend, { query: { range } }),
  });

const comparisonQuery = (range: Range) =>
  queryOptions({
    queryKey: ['workouts', 'comparison', range],
    queryFn: () => call(getComparison, { query: { range } }),
  });

const adviceQuery = (range: Range) =>
  queryOptions({
    queryKey: ['workouts', 'advice', range],
    queryFn: () => call(getAdvice, { query: { range } }),
  });

export function useGoal(month: string): UseQueryResult<GoalProgress> {
  return useQuery(goalQuery(month));
}

export function useMonthWorkouts(month: string): UseQueryResult<Workout[]> {
  return useQuery(monthWorkoutsQuery(month));
}

export function useWeekAround(day: string): UseQueryResult<Week> {
  const date = mondayOf(day);
  return useQuery({
    queryKey: ['workouts', 'week', date],
    queryFn: () => call(getWeek, { query: { date } }),
  });
}

export function useBalance(range: Range): UseQueryResult<Balance> {
  return useQuery(balanceQuery(range));
}

export function useTrend(range: Range): UseQueryResult<Trend> {
  return useQuery(trendQuery(range));
}

export function useComparison(range: Range): UseQueryResult<Comparison> {
  return useQuery(comparisonQuery(range));
}

/** It follows the schedule only on coming into view, since every reservation in the gym changes that. */
export function useAdvice(range: Range): UseQueryResult<Advice> {
  useFocusEffect(
    useCallback(
      () => void queryClient.prefetchQuery({ ...adviceQuery(range), staleTime: 0 }),
      [range],
    ),
  );
  return useQuery(adviceQuery(range));
}

/** Keeps every range and this month's goal on the phone, opened or not, and moves them on at midnight. */
export function useProgressSaved(): void {
  const today = useToday();
  const { data: workouts } = useWorkoutHistory();
  const savedFor = useRef(today);

  useEffect(() => {
    if (!workouts) return;
    const dayTurned = savedFor.current !== today;
    savedFor.current = today;
    const steps = [
      async () => dayTurned && refreshTopics('workouts', 'gym'),
      () => queryClient.prefetchQuery(goalQuery(monthOf(today))),
      () => queryClient.prefetchQuery(monthWorkoutsQuery(monthOf(today))),
      ...RANGES.flatMap((range) => [
        () => queryClient.prefetchQuery(balanceQuery(range)),
        () => queryClient.prefetchQuery(adviceQuery(range)),
        () => queryClient.prefetchQuery(trendQuery(range)),
        () => queryClient.prefetchQuery(comparisonQuery(range)),
      ]),
    ];
    let wanted = true;
    // One at a time, so that what is on screen is never kept waiting.
    void (async () => {
      for (const step of steps) if (wanted) await step();
    })();
    return () => {
      wanted = false;
    };
  }, [today, workouts]);
}
