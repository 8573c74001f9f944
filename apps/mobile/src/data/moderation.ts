import {
  blockMember,
  listBlocks,
  listReported,
  reportMessage,
  reviewMessage,
  unblockMember,
  type BlockedMember,
  type Report,
  type ReportedMessage,
  type ReportReason,
  type Verdict,
} from '@gym/core/contracts/chat';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { toastError } from '../api/errors';
import { dropMessagesFrom } from './chat';
import { refreshTopics } from './refreshing';

const QUEUE_POLL_MS = 15_000;

type NewReport = { messageId: string; reason: ReportReason };
type Review = { messageId: string; verdict: Verdict };

export function useReportMessage(): UseMutationResult<Report, Error, NewReport> {
  return useMutation({
    mutationFn: (body: NewReport) => call(reportMessage, { body }),
    onError: (error) => toastError(error),
  });
}

export function useReportedMessages(): UseQueryResult<ReportedMessage[]> {
  return useQuery({
    queryKey: ['chat', 'reported'],
    queryFn: async () => (await call(listReported)).items,
    refetchOnMount: 'always',
    refetchInterval: QUEUE_POLL_MS,
    meta: { saved: false },
  });
}

export function useReviewMessage(): UseMutationResult<void, Error, Review> {
  return useMutation({
    mutationFn: ({ messageId, verdict }: Review) =>
      call(reviewMessage, { params: { id: messageId }, body: { verdict } }),
    onSuccess: () => refreshTopics('chat'),
    onError: (error) => toastError(error),
  });
}

export function useBlockedMembers(): UseQueryResult<BlockedMember[]> {
  return useQuery({
    queryKey: ['chat', 'blocks'],
    queryFn: async () => (await call(listBlocks)).items,
  });
}

/** Their messages go before the server answers, and come back if it refuses. */
export function useBlock(): UseMutationResult<void, Error, BlockedMember> {
  return useMutation({
    mutationFn: ({ userId }: BlockedMember) => call(blockMember, { body: { userId } }),
    onMutate: ({ userId }) => dropMessagesFrom(userId),
    onSettled: () => void refreshTopics('chat', 'me'),
    onError: (error) => toastError(error),
  });
}

export function useUnblock(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id: string) => call(unblockMember, { params: { id } }),
    onSuccess: () => refreshTopics('chat', 'me'),
    onError: (error) => toastError(error),
  });
}
