import {
  getLeaderboard,
  joinTeam,
  leaveTeam,
  listFightNights,
  listTeams,
  type BoardMetric,
  type BoardPeriod,
  type FightNight,
  type Leaderboard,
  type Team,
} from '@gym/core/contracts/compete';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { toastError } from '../api/errors';
import { refreshTopics } from './refreshing';

export function useLeaderboard(
  period: BoardPeriod,
  metric: BoardMetric,
): UseQueryResult<Leaderboard> {
  return useQuery({
    queryKey: ['compete', 'board', period, metric],
    queryFn: () => call(getLeaderboard, { query: { period, metric } }),
  });
}

export function useTeams(): UseQueryResult<Team[]> {
  return useQuery({
    queryKey: ['compete', 'teams'],
    queryFn: async () => (await call(listTeams)).items,
  });
}

export function useFightNights(): UseQueryResult<FightNight[]> {
  return useQuery({
    queryKey: ['compete', 'fightNights'],
    queryFn: async () => (await call(listFightNights)).items,
  });
}

/** Leaves the team if the member is in it, and otherwise joins it. */
export function useTeamMove(): UseMutationResult<void, Error, Team> {
  return useMutation({
    mutationFn: ({ id, joined }: Team) => call(joined ? leaveTeam : joinTeam, { params: { id } }),
    onSuccess: () => refreshTopics('compete', 'chat'),
    onError: (error) => toastError(error),
  });
}
