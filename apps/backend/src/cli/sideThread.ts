// The side thread's entry: the same feed routes and duties as the main thread's, with no listening port.
import { on } from 'node:events';
import os from 'node:os';
import type { MessagePort } from 'node:worker_threads';
import { parentPort, workerData } from 'node:worker_threads';

import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { feedRoutes } from '../controller/feed';
import { createHttpServer } from '../controller/http/server';
import { feedLookupRoutes } from '../controller/operator/feedLookup';
import { openPostgres } from '../db/postgres';
import { createSmtpMailer } from '../gateway/mailer';
import type { SideMessage } from '../gateway/sideThread';
import { DUTIES } from '../jobs/duties';
import type { SideAnswer, SideRequest } from '../model/sideThread';
import { createContext } from './context';

const CONNECTIONS = 4;

// Only Linux gives each thread its own priority. Elsewhere this would slow the main one too.
if (process.platform === 'linux')
  os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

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
for (const addRoutes of [feedRoutes, feedLookupRoutes]) await addRoutes(app, ctx);

async function perform(request: SideRequest): Promise<SideAnswer> {
  if ('payload' in request) {
    const { statusCode, payload } = await app.inject({ method: 'POST', ...request });
    return { statusCode, payload };
  }
  try {
    await DUTIES.find((duty) => duty.name === request.duty)?.run(ctx);
    return { statusCode: 204, payload: '' };
  } catch (err) {
    log.error({ err, duty: request.duty }, 'duty failed');
    return { statusCode: 500, payload: '' };
  }
}

for await (const [message] of on(parent, 'message') as AsyncIterable<[SideMessage]>) {
  if (!message) break;
  void perform(message.request).then((answer) => message.port.postMessage(answer));
}
await app.close();
mailer.close();
await database.close();
process.exit();
