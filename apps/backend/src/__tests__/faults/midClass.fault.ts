import { SECOND_MS, toIso } from '@gym/core/rules/time';

import { bodyOf, httpClient } from '../support/client';
import { eventually } from '../support/commands';
import type { Deployment } from '../support/deployment';
import { aClass, aMember } from '../support/records';
import { openSocket, type Frame } from '../support/socketClient';
import { DATABASES, withSite } from './cluster';

const PLAN = { rounds: 3, roundSec: 8, restSec: 3, capacity: 40 };
const CLASS_SEC = 30;
const MEMBERS = Array.from({ length: 30 }, (_, index) => `m${index}`);

/** A live class in which each member has one reading, so that any lost one shows in a workout. */
async function startClass(site: Deployment) {
  await site.feed({
    members: [aMember('coach', { role: 'staff' }), ...MEMBERS.map((id) => aMember(id))],
    classes: [aClass('c1', Date.now() + 600 * SECOND_MS, PLAN)],
  });
  const coach = httpClient(site.url, await site.signIn('coach'));
  const [{ id }] = (
    await coach.read(
      `/classes?from=${toIso(Date.now())}&to=${toIso(Date.now() + 3600 * SECOND_MS)}`,
    )
  ).items;
  const tokens: string[] = [];
  for (const memberId of MEMBERS) {
    tokens.push(await site.signIn(memberId));
    bodyOf(await httpClient(site.url, tokens.at(-1)).post('/checkins', { classId: id }));
  }
  const watch = (url: string, since?: number) => openSocket(url, coach, { classId: id, since });
  const fromStart = await watch(site.url);
  const clock = bodyOf(await coach.post(`/classes/${id}/control`, { command: 'start' }));
  const startedAt = Date.parse(clock.serverTime);
  const acknowledged = new Set<number>();

  /** Phones and the gym's receiver take turns. */
  async function sendReading(index: number, url = site.url) {
    const at = Math.min(
      Math.max(Date.now(), startedAt + SECOND_MS),
      startedAt + (CLASS_SEC - 2) * SECOND_MS,
    );
    const batch = { from: toIso(at), samples: [[0, 120 + index]] };
    if (index % 2 === 0)
      await site.feed({ heartRate: [{ classId: 'c1', memberId: MEMBERS[index], ...batch }] }, url);
    else bodyOf(await httpClient(url, tokens[index]).post(`/classes/${id}/heart-rate`, batch));
    acknowledged.add(index);
  }

  return {
    coach,
    watch,
    fromStart,
    /** Ten readings land, and the fault strikes with up to ten more on their way. */
    async interruptWith(fault: () => unknown) {
      for (let index = 0; index < 10; index += 1) await sendReading(index);
      const inFlight = MEMBERS.slice(10, 20).map((_, offset) => sendReading(10 + offset));
      const settled = Promise.allSettled(inFlight);
      await Promise.any(inFlight);
      await fault();
      await settled;
    },
    async carryOn(url = site.url) {
      for (let index = 20; index < MEMBERS.length; index += 1)
        await eventually(() => sendReading(index, url));
    },
    async expectWhole(url = site.url) {
      for (const [index, token] of tokens.entries()) {
        await eventually(async () => {
          const { items } = await httpClient(url, token).read('/workouts?range=all');
          expect(items).toMatchObject([
            { durationSec: CLASS_SEC, ...(acknowledged.has(index) && { maxHr: 120 + index }) },
          ]);
          expect(
            Math.abs(Date.parse(items[0].creditedTo) - startedAt - CLASS_SEC * SECOND_MS),
          ).toBeLessThanOrEqual(SECOND_MS);
        });
      }
    },
  };
}

const isEnd = ({ state }: { state: string }) => state === 'ended';
const clockFrames = (frames: Frame[]) =>
  frames.flatMap(({ seq, type }) => (['round', 'state'].includes(type) ? `${seq} ${type}` : []));

it.concurrent.each(DATABASES)(
  'keeps every acknowledged reading and ends on time after kill -9 in mid-class, on %s',
  (database) =>
    withSite(database, async (site) => {
      const live = await startClass(site);
      await live.interruptWith(site.kill);
      await site.revive();
      await live.carryOn();
      await live.expectWhole();
    }),
);

it.concurrent('rides out PostgreSQL restarting in mid-class, and is not ready meanwhile', () =>
  withSite('PostgreSQL', async (site, cluster) => {
    const other = await site.addInstance();
    const live = await startClass(site);
    await live.interruptWith(cluster!.crash);
    expect((await site.anonymous.get('/health')).status).toBe(200);
    expect((await site.anonymous.get('/ready')).status).toBe(503);
    // A 401 would sign the member out.
    expect((await live.coach.get('/workouts')).status).toBeGreaterThanOrEqual(500);
    await cluster!.start();

    const watcher = await eventually(() => live.watch(other.url));
    await live.carryOn();
    await live.expectWhole();
    await watcher.next('state', isEnd);
    expect([site.server().running(), other.running()]).toEqual([true, true]);
  }),
);

it.concurrent(
  'lets a second instance finish the class, and replay it, when the first is killed',
  () =>
    withSite('PostgreSQL', async (site) => {
      const survivor = await site.addInstance();
      const live = await startClass(site);
      const before = live.fromStart;
      const started = await before.next('state', ({ state }) => state === 'live');
      await live.interruptWith(site.kill);
      await before.closed;

      await live.carryOn(survivor.url);
      const after = await live.watch(survivor.url, before.frames.at(-1)!.seq);
      await live.expectWhole(survivor.url);
      const replay = await live.watch(survivor.url, started.seq);
      await replay.next('state', isEnd);

      const seen = () => [...before.frames, ...after.frames].filter(({ seq }) => seq > started.seq);
      await eventually(() => expect(clockFrames(seen())).toEqual(clockFrames(replay.frames)));
      const seqs = seen().map(({ seq }) => seq);
      expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => a - b));
    }),
);
