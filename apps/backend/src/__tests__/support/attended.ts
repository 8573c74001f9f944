import type { Feed, FeedClass } from '@gym/core/contracts/feed';

import { aClass, steady } from './records';

export type Visit = Partial<FeedClass> & {
  startsAt: string;
  by?: string[];
  /** A heart rate held for this many seconds, or else for the whole class. */
  bpm?: number;
  monitoredSec?: number;
  /** The impact score of the first member's one strike. */
  score?: number;
};

/** The feed for classes that `m1`, or those in `by`, attended. A class's id defaults to its start. */
export function attended(...visits: Visit[]): Feed {
  const feed = { classes: [], attendance: [], heartRate: [], strikes: [] } as Required<
    Pick<Feed, 'classes' | 'attendance' | 'heartRate' | 'strikes'>
  >;
  for (const { startsAt, by = ['m1'], bpm, monitoredSec, score, ...plan } of visits) {
    const from = new Date(startsAt).toISOString();
    const session = aClass(startsAt, from, plan);
    const classId = session.id;
    feed.classes.push(session);
    by.forEach((memberId, index) => {
      feed.attendance.push({ classId, memberId, ...(score && index === 0 && { bag: 1 }) });
      if (!bpm) return;
      const lastSec = monitoredSec ?? session.rounds * session.roundSec;
      const samples = [...steady(bpm, 0, lastSec - 1, 30), [lastSec - 1, bpm] as [number, number]];
      feed.heartRate.push({ classId, memberId, from, samples });
    });
    if (score) feed.strikes.push({ classId, bag: 1, from, hits: [[500, 400, score]] });
  }
  return feed;
}
