import { authFrame, pingFrame, type ServerFrame } from '@gym/core/contracts/stream';
import { EventEmitter } from 'eventemitter3';

import { serverNow } from '../api/serverTime';
import { parseJson } from '../utils/parseJson';
import type { Transport } from './transport';

const DROPPED = 1006;

/**
 * Stands in for one class's `/live` socket in tests, and plays it the frames that a script names.
 * Like the server, it numbers them and replays those after `since`.
 */
export class ScriptedClassSocket {
  /** The `since` of each connection so far. */
  readonly resumedFrom: (number | null)[] = [];
  private readonly events = new EventEmitter<{ frame: [object]; drop: [code: number] }>();
  private readonly played: ServerFrame[] = [];
  private reachable = true;

  play(type: 'round' | 'state' | 'stat' | 'placement' | 'chat', data: unknown): void {
    const frame = { seq: this.played.length + 1, type, data };
    this.played.push(frame);
    this.events.emit('frame', frame);
  }

  drop(code = DROPPED): void {
    this.reachable = false;
    this.events.emit('drop', code);
  }

  restore(): void {
    this.reachable = true;
  }

  /** For `installTransport`. The member's own stream goes on using `otherwise`. */
  transport(otherwise: Transport): Transport {
    return (url, client) => {
      if (!url.includes('classId=')) return otherwise(url, client);
      const since = /since=(\d+)/.exec(url)?.[1];
      const deliver = (frame: object): void => client.onMessage(JSON.stringify(frame));
      const close = (): void => void this.events.off('frame', deliver).off('drop', dropped);
      const dropped = (code: number): void => {
        close();
        client.onClose(code);
      };
      this.events.on('drop', dropped);
      queueMicrotask(() => (this.reachable ? client.onOpen() : dropped(DROPPED)));

      const send = (text: string): void => {
        if (parseJson(pingFrame, text)) {
          deliver({ type: 'pong', data: { serverTime: new Date(serverNow()).toISOString() } });
        } else if (parseJson(authFrame, text)) {
          this.resumedFrom.push(since ? Number(since) : null);
          this.played.slice(Number(since ?? 0)).forEach(deliver);
          this.events.on('frame', deliver);
        }
      };
      return { send, close };
    };
  }
}
