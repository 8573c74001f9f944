import { SECOND_MS, toIso } from '@gym/core/rules/time';

import { bodyOf, httpClient } from '../support/client';
import { eventually } from '../support/commands';
import { deploy, type Deployment } from '../support/deployment';
import { aClass, aMember } from '../support/records';
import { clusterForFile } from './cluster';
import { openSocket } from './sockets';

const PLAN = { rounds: 3, roundSec: 10, restSec: 5, capacity: 40 };
const CLASS_SEC = 40;
const MEMBERS = Array.from({ length: 30 }, (_, index) => `m${index}`);

const cluster = clusterForFile();
let site: Deployment;
afterEach(() => site.remove());

/** A live class in which each member has one reading, so that any lost one shows in a workout. */
async function startClass() {
  await site.feed({
    members: [aMember('coach', { role: 'staff' }), ...MEMBERS.map((id) => aMember(id))],
    classes: [aClass('c1', Date.now() + 600 * SECOND_MS, PLAN)],
  });
  const coachToken = await site.signIn('coach');
  const coach = httpClient(site.url, coachToken);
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
    id,
    coachToken,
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

const sawTheEnd = (frames: any[]) =>
  eventually(() =>
    expect(frames).toContainEqual(
      expect.objectContaining({ type: 'state', data: expect.objectContaining({ state: 'ended' }) }),
    ),
  );

it.each(['the embedded database', 'PostgreSQL'])(
  'keeps every acknowledged reading and ends on time after kill -9 in mid-class, on %s',
  async (database) => {
    site = await deploy(database === 'PostgreSQL' ? cluster.url : undefined);
    const live = await startClass();
    await live.interruptWith(site.kill);
    await site.revive();
    await live.carryOn();
    await live.expectWhole();
  },
);

it('rides out PostgreSQL restarting in mid-class, and says meanwhile that it is not ready', async () => {
  site = await deploy(cluster.url);
  const other = await site.addInstance();
  const live = await startClass();
  await live.interruptWith(cluster.crash);
  try {
    expect((await site.anonymous.get('/health')).status).toBe(200);
    expect((await site.anonymous.get('/ready')).status).toBe(503);
    // A 401 would sign the member out.
    expect((await httpClient(site.url, live.coachToken).get('/me')).status).toBeGreaterThanOrEqual(
      500,
    );
  } finally {
    cluster.start();
  }

  await eventually(async () => bodyOf(await httpClient(other.url).get('/ready')));
  const watcher = await openSocket(other.url, `?classId=${live.id}`, live.coachToken);
  await live.carryOn();
  await live.expectWhole();
  await sawTheEnd(watcher.frames);
  expect([site.server().running(), other.running()]).toEqual([true, true]);
});

it('lets the second instance finish the class, and replay it, when the first is killed', async () => {
  site = await deploy(cluster.url);
  const survivor = await site.addInstance();
  const live = await startClass();
  const before = await openSocket(site.url, `?classId=${live.id}`, live.coachToken);
  await eventually(() => expect(before.frames).not.toEqual([]));
  await live.interruptWith(site.kill);
  await before.closed;

  await live.carryOn(survivor.url);
  const after = await openSocket(
    survivor.url,
    `?classId=${live.id}&since=${before.frames.at(-1).seq}`,
    live.coachToken,
  );
  await live.expectWhole(survivor.url);
  await sawTheEnd(after.frames);
  const frames = [...before.frames, ...after.frames];
  expect(frames.filter(({ seq }, index) => index > 0 && seq <= frames[index - 1].seq)).toEqual([]);
  const rounds = frames.filter(({ type, data }) => type === 'round' && data.phase === 'round');
  expect([...new Set(rounds.map(({ data }) => data.round))]).toEqual([1, 2, 3]);
});
