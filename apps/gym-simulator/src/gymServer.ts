import { addGym } from '@gym/core/contracts/admin';
import type { CommunityFeed } from '@gym/core/contracts/communityFeed';
import { postFeed, type Feed } from '@gym/core/contracts/feed';
import { DAY_MS } from '@gym/core/rules/time';

import { bagRecords } from './bags';
import { plannedEndMs } from './formats';
import type { GymPlan } from './gyms';
import { historyOf } from './history';
import { programmesOf } from './programmes';
import { HISTORY_DAYS, memberRecord, rosterOf, type Person } from './roster';
import { serverClient, type ServerClient } from './serverClient';
import { timetable } from './timetable';

// Keeps each body well under the feed's 5 MB.
const CLASSES_A_BATCH = 40;

export type GymServer = {
  id: string;
  plan: GymPlan;
  roster: Person[];
  /** The backend, with this gym's feed key. */
  backend: ServerClient;
  /** Sends records, all of which must be accepted. */
  send: (body: Feed & CommunityFeed) => Promise<void>;
};

/** Registers a gym and sends its roster, bags, programmes and past classes. */
export async function openGym(
  serverUrl: string,
  adminKey: string,
  plan: GymPlan,
  nowMs: number,
): Promise<GymServer> {
  const { name, timezone, features } = plan;
  const { id, feedKey } = await serverClient(serverUrl, adminKey)(addGym, {
    body: { name, timezone },
  });
  const backend = serverClient(serverUrl, feedKey);
  const send: GymServer['send'] = async (body) => {
    const [first] = (await backend(postFeed, { body })).rejected;
    if (first) throw new Error(`The feed rejected a record in ${first.section}: ${first.message}`);
  };

  const roster = rosterOf(plan, nowMs);
  await send({
    settings: { features, waitlistHoldMin: 15, forceUnit: 'N' },
    members: roster.map(memberRecord),
    bags: bagRecords(plan.key),
    ...programmesOf(plan, roster, nowMs),
  });
  const past = timetable(plan, roster, nowMs - HISTORY_DAYS * DAY_MS, nowMs).filter(
    (planned) => plannedEndMs(planned) < nowMs,
  );
  for (let first = 0; first < past.length; first += CLASSES_A_BATCH) {
    await send(historyOf(plan, roster, past.slice(first, first + CLASSES_A_BATCH), nowMs));
  }
  return { id, plan, roster, backend, send };
}
