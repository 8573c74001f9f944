import {
  clockFrameData,
  liveFigures,
  placementFrameData,
  roomFrameData,
  type ClockFrameData,
  type LiveAttendee,
  type LiveFigures,
  type PlacementFrameData,
} from '@gym/core/contracts/live';
import type { ServerFrame } from '@gym/core/contracts/stream';
import { useEffect, useMemo } from 'react';

import { createStore, type Store } from '../utils/store';
import { LiveSocket, type SocketStatus } from './LiveSocket';

/** Staff get several `stat` frames a second, and a replay brings hundreds. Only the last matters. */
const STAT_PAUSE_MS = 500;

/** A class as its socket tells it. Each part is a store, so a component redraws for its own alone. */
export class ClassStream {
  readonly status = createStore<SocketStatus>('connecting');
  readonly clock = createStore<ClockFrameData | null>(null);
  readonly figures = createStore<LiveFigures | null>(null);
  readonly placement = createStore<PlacementFrameData | null>(null);
  /** For staff only. */
  readonly room = createStore<LiveAttendee[] | null>(null);

  private heldStat: ServerFrame | null = null;
  private statPause: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly classId: string) {}

  /** Returns how to close it. */
  open(): () => void {
    const socket = new LiveSocket({
      classId: this.classId,
      onStatus: this.status.set,
      onFrame: (frame) => this.receive(frame),
    });
    return () => {
      socket.close();
      clearTimeout(this.statPause);
      this.statPause = undefined;
    };
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'state' || frame.type === 'round') {
      setIfKnown(this.clock, clockFrameData.safeParse(frame.data).data);
    } else if (frame.type === 'placement') {
      setIfKnown(this.placement, placementFrameData.safeParse(frame.data).data);
    } else if (frame.type === 'stat') {
      this.heldStat = frame;
      if (this.statPause === undefined) this.releaseStat();
    }
  }

  private releaseStat(): void {
    const frame = this.heldStat;
    this.heldStat = null;
    this.statPause = frame ? setTimeout(() => this.releaseStat(), STAT_PAUSE_MS) : undefined;
    if (!frame) return;
    setIfKnown(this.figures, liveFigures.safeParse(frame.data).data);
    setIfKnown(this.room, roomFrameData.safeParse(frame.data).data?.attendees);
  }
}

function setIfKnown<Value>(store: Store<Value | null>, value: Value | undefined): void {
  if (value !== undefined) store.set(value);
}

export function useClassStream(classId: string): ClassStream {
  const stream = useMemo(() => new ClassStream(classId), [classId]);
  useEffect(() => stream.open(), [stream]);
  return stream;
}
