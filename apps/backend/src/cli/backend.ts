import type { FastifyInstance } from 'fastify';

import { WEB_BUILD_DIR } from '../config/paths';
import { createHttpServer } from '../controller/http/server';
import { serveWebApp } from '../controller/http/webApp';
import { PRODUCT_ROUTES } from '../controller/routes';
import { statusRoutes } from '../controller/status';
import { createSideThread } from '../gateway/sideThread';
import { DUTIES, TIDY_DUTY } from '../jobs/duties';
import type { Scheduler } from '../jobs/scheduler';
import { createScheduler } from '../jobs/scheduler';
import type { Context } from '../service/context';
import type { ContextParts } from './context';
import { createContext } from './context';

const IDLE_SWEEP_MS = 50;

export type BackendParts = Omit<ContextParts, 'jobs' | 'sideThread'> & {
  scheduler?: Scheduler;
  /** Lets the browser build use its scripted strap and tag. */
  demo?: boolean;
  /** Needs PostgreSQL and the bundled code. */
  withSideThread?: boolean;
};

export type Backend = {
  url: string;
  ctx: Context;
  app: FastifyInstance;
  stop: () => Promise<void>;
};

/** Wires the layers together and listens. Stopping also closes the database and the mailer. */
export async function startBackend(parts: BackendParts): Promise<Backend> {
  const { settings, database, mailer, log, demo = false } = parts;
  const scheduler = parts.scheduler ?? createScheduler([...DUTIES, TIDY_DUTY]);
  const sideThread = parts.withSideThread ? createSideThread(settings, scheduler, log) : undefined;
  const ctx = await createContext({ ...parts, jobs: scheduler, sideThread });

  const app = await createHttpServer(ctx);
  for (const addRoutes of PRODUCT_ROUTES) await addRoutes(app, ctx);
  statusRoutes(app, ctx, demo);
  await serveWebApp(app, WEB_BUILD_DIR);

  const stop = async (): Promise<void> => {
    // Closing ends only the connections that are idle at that moment, and waits for the others.
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    await app.close().finally(() => clearInterval(sweep));
    await scheduler.stop();
    await sideThread?.stop();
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
