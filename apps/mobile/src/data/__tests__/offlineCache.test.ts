import type { Workout } from '@gym/core/contracts/workouts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import firstRelease from '../../__tests__/fixtures/phone-1.0.0.json';
import { installDevices } from '../../device/devices';
import { scriptedDevices } from '../../device/scriptedDevices';
import { CACHE_LIMITS, openOfflineCache, type OfflineCache } from '../offlineCache';
import { queryClient } from '../queryClient';

const HISTORY = ['workouts', 'history', null];
const [, savedHistory] = Object.entries(firstRelease.storage).find(([key]) =>
  key.includes('"history",null'),
)!;
const realWorkout: Workout = JSON.parse(savedHistory).state.data.pages[0].items[0];

let cache: OfflineCache;
let devices: ReturnType<typeof scriptedDevices>;

function historyOf(count: number) {
  const pages = Array.from({ length: count / 200 }, (_, page) => ({
    items: Array.from({ length: 200 }, () => realWorkout),
    nextCursor: `after-${page}`,
  }));
  return { pages, pageParams: pages.map((_, page) => page) };
}

async function rows() {
  const all = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return all.map(([key, value]) => ({ key, bytes: Buffer.byteLength(value!) }));
}

/** Rows are saved in order, so once a marker is stored everything before it is too. */
async function restart(userId = 'u1') {
  const marker = `marker-${Math.random()}`;
  queryClient.setQueryData([marker], true);
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(marker));
  await cache.close();
  queryClient.clear();
  cache = await openOfflineCache(userId);
}

const answer = (queryKey: unknown[], data: unknown, saved?: false | 'first') =>
  queryClient.fetchQuery({ queryKey, queryFn: async () => data, meta: { saved } });

beforeEach(async () => {
  installDevices((devices = scriptedDevices()));
  await AsyncStorage.clear();
  cache = await openOfflineCache('u1');
});
afterEach(async () => {
  await cache.close();
  queryClient.clear();
});

test("a 2,000-workout history is kept whole within Android's limits, however much else is read", async () => {
  await answer(HISTORY, historyOf(2000), 'first');
  for (let index = 0; index < 40; index++) {
    queryClient.setQueryData(['workouts', 'summary', index], 'ü'.repeat(50_000), {
      updatedAt: Date.now() - 1000 + index,
    });
  }
  await restart();

  expect(queryClient.getQueryData(HISTORY)).toEqual(historyOf(2000));
  expect(queryClient.getQueryData(['workouts', 'summary', 39])).toBeDefined();
  expect(queryClient.getQueryData(['workouts', 'summary', 0])).toBeUndefined();
  const sizes = (await rows()).map(({ bytes }) => bytes);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(CACHE_LIMITS.rowBytes);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(CACHE_LIMITS.totalBytes);
});

test('a history too long for one row keeps its newest pages', async () => {
  await answer(HISTORY, historyOf(6000), 'first');
  await restart();
  const { pages, pageParams } = queryClient.getQueryData<any>(HISTORY);
  expect(pages.length).toBeGreaterThanOrEqual(10);
  expect(pageParams).toEqual(pages.map((_: unknown, page: number) => page));
});

test('a failed refetch leaves the saved answer, which is stale after a restart', async () => {
  await answer(['gym'], 'Northside');
  const failing = () => Promise.reject(new Error('down'));
  await queryClient.prefetchQuery({ queryKey: ['gym'], queryFn: failing, staleTime: 0 });
  await restart();
  expect(queryClient.getQueryState(['gym'])).toMatchObject({
    data: 'Northside',
    error: null,
    isInvalidated: true,
  });
});

test('an answer marked unsaved, or since removed, is not on the phone', async () => {
  await answer(['private'], 1, false);
  await answer(['gone'], 1);
  await restart();
  queryClient.removeQueries({ queryKey: ['gone'] });
  await restart();
  expect((await rows()).filter(({ key }) => /private|gone/.test(key))).toEqual([]);
});

test("one member's rows are never loaded for another", async () => {
  await answer(['me'], 'Sam');
  await restart('u2');
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});

test('a corrupt row, or one from another version, is dropped alone', async () => {
  await answer(['gym'], 'Northside');
  await AsyncStorage.setItem('cache.u1-["broken"]', '{"buster":');
  const old = { buster: '0', queryKey: ['old'], queryHash: '["old"]' };
  const state = { data: 1, dataUpdatedAt: 1 };
  await AsyncStorage.setItem('cache.u1-["old"]', JSON.stringify({ ...old, state }));
  await restart();
  expect(queryClient.getQueryData(['gym'])).toBe('Northside');
  expect((await rows()).filter(({ key }) => /broken|old/.test(key))).toEqual([]);
});

test('a save that fails is reported, and later ones carry on', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
  await answer(['first'], 1);
  await answer(['second'], 2);
  await restart();
  expect(devices.crashes.reported).toHaveLength(1);
  expect(queryClient.getQueryData(['second'])).toBe(2);
});
