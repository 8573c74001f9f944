import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type { Log } from '../config/log';
import type { PeerChannel } from '../db/database';

type Signal = string | number;

/**
 * Tells every instance that something was committed. A signal is an id or a number to read from,
 * never the data. Between instances one can be lost: `GAP_TOPIC` then says to read everything again.
 */
export type Bus = {
  publish: (topic: string, signal: Signal) => void;
  subscribe: (topic: string, listener: (signal: Signal) => void) => () => void;
};

export const GAP_TOPIC = 'gap';

// Keeps a notification under PostgreSQL's 8,000 bytes.
const SIGNALS_PER_TEXT = 75;
const GATHER_MS = 10;
const RETRY_MS = 500;

export async function createBus(peers: PeerChannel | null, log: Log): Promise<Bus> {
  const instanceId = randomUUID();
  const local = new EventEmitter().setMaxListeners(0);
  const unsent: [string, Signal][] = [];
  let sending = false;
  let sentAt = -Infinity;

  function sendAfter(channel: PeerChannel, delayMs: number): void {
    sending = true;
    const send = (): void => void sendUnsent(channel);
    if (delayMs > 0) setTimeout(send, delayMs).unref();
    else setImmediate(send);
  }

  async function sendUnsent(channel: PeerChannel): Promise<void> {
    sentAt = performance.now();
    try {
      do {
        await channel.send(JSON.stringify([instanceId, unsent.splice(0, SIGNALS_PER_TEXT)]));
      } while (unsent.length >= SIGNALS_PER_TEXT);
      sending = false;
      if (unsent.length > 0) sendAfter(channel, GATHER_MS);
    } catch (err) {
      log.debug({ err }, 'could not signal other instances');
      unsent.splice(0, unsent.length, [GAP_TOPIC, 0]);
      sendAfter(channel, RETRY_MS);
    }
  }

  await peers?.listen(
    (text) => {
      if (text.includes(instanceId)) return;
      const [, signals] = JSON.parse(text) as [string, [string, Signal][]];
      for (const [topic, signal] of signals) local.emit(topic, signal);
    },
    () => local.emit(GAP_TOPIC, 0),
  );

  return {
    publish: (topic, signal) => {
      local.emit(topic, signal);
      if (!peers) return;
      unsent.push([topic, signal]);
      if (!sending) sendAfter(peers, sentAt + GATHER_MS - performance.now());
    },
    subscribe: (topic, listener) => {
      local.on(topic, listener);
      return () => local.off(topic, listener);
    },
  };
}
