import {
  approveWatch,
  listWatches,
  revokeWatch,
  type PairedWatch,
} from '@gym/core/contracts/watch';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { toastError } from '../api/errors';
import { refreshTopics } from './refreshing';

export function useWatches(): UseQueryResult<PairedWatch[]> {
  return useQuery({
    queryKey: ['me', 'watches'],
    queryFn: async () => (await call(listWatches)).items,
  });
}

export function usePairWatch(): UseMutationResult<PairedWatch, Error, string> {
  return useMutation({
    mutationFn: (code: string) => call(approveWatch, { body: { code } }),
    onSettled: () => void refreshTopics('me'),
  });
}

export function useUnpairWatch(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id: string) => call(revokeWatch, { params: { id } }),
    onSuccess: () => refreshTopics('me'),
    onError: (error) => toastError(error),
  });
}
