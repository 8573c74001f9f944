import { changeMe, getMe, type ProfileChange, type User } from '@gym/core/contracts/me';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { queryClient } from './queryClient';
import { refreshTopics } from './refreshing';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => call(getMe),
  meta: { saved: 'first' },
});

export function useMe(): UseQueryResult<User> {
  return useQuery(meQuery);
}

/** Saves run one after another, so that an earlier answer never replaces a later one. */
export function useChangeMe(): UseMutationResult<User, Error, ProfileChange> {
  return useMutation({
    scope: { id: 'me' },
    mutationFn: (body: ProfileChange) => call(changeMe, { body }),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: meQuery.queryKey, exact: true });
      queryClient.setQueryData(meQuery.queryKey, user);
      void refreshTopics('workouts', 'compete', 'chat');
    },
  });
}
