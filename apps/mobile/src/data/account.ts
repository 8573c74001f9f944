import type { ResponseOf } from '@gym/core/contracts/endpoint';
import { getLatestExport, requestExport, type ExportJob } from '@gym/core/contracts/exports';
import { deleteMe } from '@gym/core/contracts/me';
import { listMilestones } from '@gym/core/contracts/workouts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { isTemporaryError } from '../api/errors';
import { endSignIn, expectDeletion } from '../auth/signIn';
import { queryClient } from './queryClient';

const EXPORT_KEY = ['me', 'export'];

export function useMilestones(): UseQueryResult<ResponseOf<typeof listMilestones>> {
  return useQuery({ queryKey: ['workouts', 'milestones'], queryFn: () => call(listMilestones) });
}

/** The member's stream says when it is ready. Its link is a secret, so it is not saved. */
export function useLatestExport(): UseQueryResult<ExportJob | null> {
  return useQuery({
    queryKey: EXPORT_KEY,
    queryFn: () => call(getLatestExport),
    meta: { saved: false },
  });
}

export function useRequestExport(): UseMutationResult<ExportJob, Error, void> {
  return useMutation({
    mutationFn: () => call(requestExport),
    // Asked for again, since a small export can be ready before this answer arrives.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: EXPORT_KEY }),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (nickname: string) => call(deleteMe, { body: { nickname } }),
    onMutate: () => expectDeletion(true),
    onError: (error) => expectDeletion(isTemporaryError(error)),
    onSuccess: () => endSignIn('deleted'),
  });
}
