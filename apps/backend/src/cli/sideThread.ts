// The side thread's entry: the same feed route as the main thread's, with no listening port.
import { on } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import { parentPort, workerData } from 'node:worker_threads';

import { postFeed } from '@gym/core/contracts/feed';

import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { feedRoutes } from '../controller/feed';
import { createHttpServer } from '../controller/http/server';
import { openPostgres } from '../db/postgres';
import { createSmtpMailer } from '../gateway/mailer';
import type { SideMessage } from '../gateway/sideThread';
import type { SideAnswer } from '../model/sideThread';
import { createContext } from './context';

const CONNECTIONS = 4;

const parent = parentPort as MessagePort;
const settings = workerData as Settings & { DATABASE_URL: string };
// The main thread logs each request.
const log = createLog(settings.LOG_LEVEL === 'info' ? 'warn' : settings.LOG_LEVEL);
const database = await openPostgres(settings.DATABASE_URL, log, CONNECTIONS);
const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
const ctx = await createContext({
  settings,
  database,
  mailer,
  log,
  jobs: { wake: (...wake) => parent.postMessage(wake) },
});
const app = await createHttpServer(ctx);
feedRoutes(app, ctx);

for await (const [message] of on(parent, 'message') as AsyncIterable<[SideMessage]>) {
  if (!message) break;
  void app
    .inject({ method: postFeed.method, url: postFeed.path, ...message.request })
    .then(({ statusCode, payload }) =>
      message.port.postMessage({ statusCode, payload } satisfies SideAnswer),
    );
}
await app.close();
mailer.close();
await database.close();
process.exit();
