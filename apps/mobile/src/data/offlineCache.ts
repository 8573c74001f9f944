import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { InfiniteData, Query } from '@tanstack/react-query';

import { devices } from '../device/devices';
import { BoundedStorage, byteLength } from './BoundedStorage';
import { queryClient } from './queryClient';

/** Raise this when a saved answer would no longer fit its contract. Older rows are then dropped. */
const CACHE_VERSION = '1';
/** Android allows about 2 MB a row and 6 MB in all, and unsent readings need their share. */
export const CACHE_LIMITS = { rowBytes: 1_800_000, totalBytes: 3_500_000 };
const SAVE_DELAY_MS = 100;

export type OfflineCache = { close: () => Promise<void> };

/** Loads a member's saved answers into the query client, then saves each new one. */
export async function openOfflineCache(userId: string): Promise<OfflineCache> {
  const prefix = `cache.${userId}`;
  const queries = queryClient.getQueryCache();
  const storage = new BoundedStorage(prefix, CACHE_LIMITS, (key) => {
    const query = queries.get(key.slice(prefix.length + 1));
    if (query?.meta?.saved === 'first') return Number.MAX_SAFE_INTEGER;
    return query?.state.dataUpdatedAt ?? 0;
  });
  const persister = createQueryPersister({
    storage,
    prefix,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    serialize,
  });
  const report = (error: unknown): void => devices().crashes.report(error);

  // Without its cache the app still works online.
  await persister.restoreQueries(queryClient).catch(report);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving = Promise.resolve();
  const saveChanged = async (): Promise<void> => {
    timer = undefined;
    for (const query of changed) {
      changed.delete(query);
      const kept = queries.get(query.queryHash) === query && query.state.data !== undefined;
      const key = `${prefix}-${query.queryHash}`;
      await (kept ? persister.persistQuery(query) : storage.removeItem(key)).catch(report);
    }
  };

  const unsubscribe = queries.subscribe((event) => {
    const answered = event.type === 'updated' && event.action.type === 'success';
    if ((!answered && event.type !== 'removed') || event.query.meta?.saved === false) return;
    changed.add(event.query);
    timer ??= setTimeout(() => (saving = saving.then(saveChanged)), SAVE_DELAY_MS);
  });

  return {
    close() {
      unsubscribe();
      clearTimeout(timer);
      changed.clear();
      return saving;
    },
  };
}

/** Only the answer is saved, never an error. A list too long for a row loses its oldest pages. */
function serialize({ state, ...identity }: PersistedQuery): string {
  let { data } = state;
  for (;;) {
    const row = JSON.stringify({
      ...identity,
      state: { data, dataUpdatedAt: state.dataUpdatedAt },
    });
    if (!isPaged(data) || data.pages.length < 2) return row;
    const fitting = CACHE_LIMITS.rowBytes / byteLength(row);
    if (fitting >= 1) return row;
    const count = Math.max(1, Math.floor(data.pages.length * fitting));
    data = { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
  }
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
