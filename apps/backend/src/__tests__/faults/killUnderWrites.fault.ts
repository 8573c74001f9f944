import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, toIso } from '@gym/core/rules/time';

import { httpClient } from '../support/client';
import { eventually } from '../support/commands';
import type { Deployment } from '../support/deployment';
import { aClass, aMember, steady } from '../support/records';
import { DATABASES, withSite } from './cluster';

const ROUNDS = 20;
const WRITERS = ['m1', 'm2', 'm3'];
const FIRST_CLASS_AT = Date.now() - 2000 * DAY_MS;

/** The nth write is a whole visit, whose heart rate tells it from its neighbours. */
function visit(memberId: string, n: number) {
  const [classId, from, bpm] = [`c${n}`, toIso(FIRST_CLASS_AT + n * HOUR_MS), 100 + (n % 80)];
  const body = {
    classes: [aClass(classId, from)],
    attendance: [{ classId, memberId }],
    heartRate: [{ classId, memberId, from, samples: steady(bpm, 0, 2700, 30) }],
  };
  return { body, expected: `${memberId} ${classId} ${bpm}` };
}

async function storedVisits(site: Deployment, memberId: string) {
  const member = httpClient(site.url, await site.signIn(memberId));
  const visits: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await member.read(
      `/workouts?range=all${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
    );
    visits.push(
      ...page.items.map((item: any) => `${memberId} ${item.externalClassId} ${item.avgHr}`),
    );
    cursor = page.nextCursor;
  }
  return visits;
}

it.concurrent.each(DATABASES)(
  `loses nothing acknowledged in ${ROUNDS} rounds of kill -9 under writes, on %s`,
  (database) =>
    withSite(database, async (site) => {
      await site.feed({ members: WRITERS.map((id) => aMember(id)) });
      const acknowledged: string[] = [];
      let sent = 0;

      async function writeUntilKilled(memberId: string) {
        for (;;) {
          const { body, expected } = visit(memberId, (sent += 1));
          await site.feed(body);
          acknowledged.push(expected);
        }
      }

      for (let round = 0; round < ROUNDS; round += 1) {
        const before = acknowledged.length;
        const writers = Promise.allSettled(WRITERS.map(writeUntilKilled));
        await eventually(() =>
          expect(acknowledged.length).toBeGreaterThan(before + WRITERS.length),
        );
        // Each round cuts at another point of a write.
        await sleep(round * 13);
        await site.kill();
        for (const writer of await writers)
          expect(writer).toMatchObject({ reason: { name: 'TypeError' } });
        await site.revive();
      }

      const stored = (await Promise.all(WRITERS.map((id) => storedVisits(site, id)))).flat();
      expect(acknowledged.filter((expected) => !stored.includes(expected))).toEqual([]);
      expect(new Set(stored).size).toBe(stored.length);
    }),
);
