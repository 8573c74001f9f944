import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import { MessageChannel, Worker } from 'node:worker_threads';

import type { Log } from '../config/log';
import { SIDE_THREAD_FILE } from '../config/paths';
import type { Settings } from '../config/settings';
import type { JobQueue } from '../model/jobQueue';
import type { SideAnswer, SideRequest, SideThread } from '../model/sideThread';

/** The thread answers on `port`. Null tells it to end. */
export type SideMessage = { request: SideRequest; port: MessagePort } | null;

const IDLE_MS = 30_000;

type Running = { worker: Worker; exited: Promise<void>; ports: Set<MessagePort> };

/** Started for a request and ended when idle, since it holds a second copy of the server in memory. */
export function createSideThread(settings: Settings, jobs: JobQueue, log: Log): SideThread {
  let running: Running | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function start(): Running {
    const worker = new Worker(SIDE_THREAD_FILE, { workerData: settings });
    worker.on('message', (wake: Parameters<JobQueue['wake']>) => jobs.wake(...wake));
    worker.on('error', (err) => log.error({ err }, 'the side thread failed'));
    const ports = new Set<MessagePort>();
    const exited = new Promise<void>((resolve) => {
      worker.once('exit', () => {
        if (running?.worker === worker) running = undefined;
        for (const port of ports) port.emit('error', new Error('The side thread ended.'));
        resolve();
      });
    });
    return { worker, exited, ports };
  }

  async function stop(): Promise<void> {
    const stopping = running;
    running = undefined;
    clearTimeout(idleTimer);
    stopping?.worker.postMessage(null satisfies SideMessage);
    await stopping?.exited;
  }

  async function run(request: SideRequest): Promise<SideAnswer> {
    clearTimeout(idleTimer);
    const { worker, ports } = (running ??= start());
    const { port1, port2 } = new MessageChannel();
    ports.add(port1);
    try {
      worker.postMessage({ request, port: port2 } satisfies SideMessage, [port2]);
      const [answer] = (await once(port1, 'message')) as [SideAnswer];
      return answer;
    } finally {
      ports.delete(port1);
      port1.close();
      if (running?.ports === ports && ports.size === 0) {
        idleTimer = setTimeout(() => void stop(), IDLE_MS).unref();
      }
    }
  }

  return { run, stop };
}
