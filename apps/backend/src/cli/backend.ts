import type { FastifyInstance } from 'fastify';

import type { Log } from '../config/log';
import { WEB_BUILD_DIR } from '../config/paths';
import type { Settings } from '../config/settings';
import { createHttpServer } from '../controller/http/server';
import { serveWebApp } from '../controller/http/webApp';
import { PRODUCT_ROUTES } from '../controller/routes';
import { statusRoutes } from '../controller/status';
import type { Database } from '../db/database';
import { createBus } from '../gateway/bus';
import type { Mailer } from '../gateway/mailer';
import { DUTIES, TIDY_DUTY } from '../jobs/duties';
import type { Scheduler } from '../jobs/scheduler';
import { createScheduler } from '../jobs/scheduler';
import type { Clock } from '../model/clock';
import { systemClock } from '../model/clock';
import { createAccessTokens } from '../security/accessTokens';
import type { Context } from '../service/context';

export type BackendParts = {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  log: Log;
  clock?: Clock;
  scheduler?: Scheduler;
  /** Lets the browser build use its scripted strap and tag. */
  demo?: boolean;
};

export type Backend = {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  stop: () => Promise<void>;
};

/** Wires the layers together and listens. Stopping also closes the database and the mailer. */
export async function startBackend(parts: BackendParts): Promise<Backend> {
  const { settings, database, mailer, log, clock = systemClock, demo = false } = parts;
  const scheduler = parts.scheduler ?? createScheduler([...DUTIES, TIDY_DUTY]);
  const ctx: Context = {
    settings,
    database,
    db: database.db,
    mailer,
    log,
    clock,
    jobs: scheduler,
    bus: await createBus(database.peers, log),
    accessTokens: await createAccessTokens(settings.TOKEN_SECRET, clock),
  };

  const app = await createHttpServer(ctx);
  for (const addRoutes of PRODUCT_ROUTES) await addRoutes(app, ctx);
  statusRoutes(app, ctx, demo);
  await serveWebApp(app, WEB_BUILD_DIR);

  const stop = async (): Promise<void> => {
    await app.close();
    await scheduler.stop();
    mailer.close();
    await database.close();
  };
  try {
    await scheduler.start(ctx);
    return { url: await app.listen({ port: settings.PORT, host: settings.HOST }), ctx, app, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
