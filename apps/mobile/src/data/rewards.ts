import {
  getRewards,
  listLedger,
  redeemItem,
  type LedgerEntry,
  type Receipt,
  type RedemptionRequest,
  type Rewards,
} from '@gym/core/contracts/rewards';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { call } from '../api/call';
import { refreshTopics } from './refreshing';

export function useRewards(): UseQueryResult<Rewards> {
  return useQuery({ queryKey: ['rewards', 'offer'], queryFn: () => call(getRewards) });
}

export function useLedger(): UseInfiniteQueryResult<LedgerEntry[]> {
  return useInfiniteQuery({
    queryKey: ['rewards', 'ledger'],
    queryFn: ({ pageParam }) => call(listLedger, { query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useRedeem(): UseMutationResult<Receipt, Error, RedemptionRequest> {
  return useMutation({
    mutationFn: (body: RedemptionRequest) => call(redeemItem, { body }),
    onSettled: () => void refreshTopics('rewards'),
  });
}
