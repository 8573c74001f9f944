import { createBus } from '../gateway/bus';
import { systemClock } from '../model/clock';
import { createAccessTokens } from '../security/accessTokens';
import type { Context } from '../service/context';

export type ContextParts = Pick<Context, 'settings' | 'database' | 'mailer' | 'log' | 'jobs'> &
  Partial<Pick<Context, 'clock' | 'sideThread'>>;

export async function createContext({
  settings,
  database,
  mailer,
  log,
  jobs,
  clock = systemClock,
  sideThread,
}: ContextParts): Promise<Context> {
  return {
    settings,
    database,
    db: database.db,
    mailer,
    log,
    clock,
    jobs,
    sideThread,
    bus: await createBus(database.peers, log),
    accessTokens: await createAccessTokens(settings.TOKEN_SECRET, clock),
  };
}
