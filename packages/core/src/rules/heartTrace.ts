import type { Span } from './spans';
import { SECOND_MS } from './time';

export const LOWEST_BPM = 30;
export const HIGHEST_BPM = 230;
/** A reading holds until the next one if that comes within this long. */
export const HOLD_SEC = 60;

const BLOCK_SEC = 256;
const PACKED_BLOCK_BYTES = 4 + BLOCK_SEC;

/** One source's readings: a byte for each epoch second, 0 for none, in blocks so that gaps are free. */
export type Trace = Map<number, Uint8Array>;

/** Sets each `[second, bpm]` counted from `fromMs`. An impossible bpm is no reading, and erases none. */
export function addReadings(
  trace: Trace,
  fromMs: number,
  samples: readonly (readonly [number, number])[],
): Trace {
  for (const [offsetSec, bpm] of samples) {
    if (!(bpm >= LOWEST_BPM && bpm <= HIGHEST_BPM)) continue;
    const second = Math.floor(fromMs / SECOND_MS + offsetSec);
    const index = Math.floor(second / BLOCK_SEC);
    let block = trace.get(index);
    if (!block) trace.set(index, (block = new Uint8Array(BLOCK_SEC)));
    block[second % BLOCK_SEC] = Math.round(bpm);
  }
  return trace;
}

function blocksInOrder(trace: Trace): [number, Uint8Array][] {
  return [...trace].sort(([a], [b]) => a - b);
}

/** Every reading as `[epoch second, bpm]`, in order. */
export function readingsOf(trace: Trace): [number, number][] {
  const readings: [number, number][] = [];
  for (const [index, block] of blocksInOrder(trace)) {
    block.forEach((bpm, offset) => bpm > 0 && readings.push([index * BLOCK_SEC + offset, bpm]));
  }
  return readings;
}

/** The stored form: each block's number as a big-endian uint32, then its 256 bytes. */
export function packTrace(trace: Trace): Uint8Array {
  const packed = new Uint8Array(trace.size * PACKED_BLOCK_BYTES);
  const view = new DataView(packed.buffer);
  blocksInOrder(trace).forEach(([index, block], position) => {
    view.setUint32(position * PACKED_BLOCK_BYTES, index);
    packed.set(block, position * PACKED_BLOCK_BYTES + 4);
  });
  return packed;
}

export function unpackTrace(packed: Uint8Array): Trace {
  const copy = new Uint8Array(packed);
  const view = new DataView(copy.buffer);
  const trace: Trace = new Map();
  for (let at = 0; at < copy.length; at += PACKED_BLOCK_BYTES) {
    trace.set(view.getUint32(at), copy.subarray(at + 4, at + PACKED_BLOCK_BYTES));
  }
  return trace;
}

export type HeartSources = { gym?: Trace; phone?: Trace };

/** A bpm for each second from the epoch second `from`; 0 is unmonitored. */
export type HeldSeconds = { from: number; bpm: Uint8Array };

function overlay(target: HeldSeconds, trace: Trace | undefined): void {
  if (!trace) return;
  const { from, bpm } = target;
  const to = from + bpm.length;
  for (let index = Math.floor(from / BLOCK_SEC); index * BLOCK_SEC < to; index += 1) {
    const block = trace.get(index);
    if (!block) continue;
    const blockFrom = index * BLOCK_SEC;
    const end = Math.min(to, blockFrom + BLOCK_SEC);
    for (let second = Math.max(from, blockFrom); second < end; second += 1) {
      const reading = block[second - blockFrom];
      if (reading) bpm[second - from] = reading;
    }
  }
}

/** The member's heart rate through a window of epoch seconds. The gym's receiver beats the phone. */
export function heldSeconds({ gym, phone }: HeartSources, window: Span): HeldSeconds {
  if (!gym && !phone) return { from: window.from, bpm: new Uint8Array(0) };
  // Wider than the window, since either end of a hold may lie outside it.
  const wide = {
    from: window.from - HOLD_SEC,
    bpm: new Uint8Array(window.to - window.from + 2 * HOLD_SEC),
  };
  overlay(wide, phone);
  overlay(wide, gym);

  const { bpm } = wide;
  let last = -Infinity;
  for (let second = 0; second < bpm.length; second += 1) {
    if (bpm[second] === 0) continue;
    const gap = second - last;
    if (gap > 1 && gap <= HOLD_SEC) bpm.fill(bpm[last] ?? 0, last + 1, second);
    last = second;
  }
  return { from: window.from, bpm: bpm.subarray(HOLD_SEC, bpm.length - HOLD_SEC) };
}

export type Reading = { second: number; bpm: number };

function latestIn(trace: Trace | undefined, first: number, last: number): Reading | null {
  if (!trace) return null;
  for (let index = Math.floor(last / BLOCK_SEC); (index + 1) * BLOCK_SEC > first; index -= 1) {
    const block = trace.get(index);
    if (!block) continue;
    const blockFrom = index * BLOCK_SEC;
    const start = Math.max(first, blockFrom);
    for (let second = Math.min(last, blockFrom + BLOCK_SEC - 1); second >= start; second -= 1) {
      const bpm = block[second - blockFrom];
      if (bpm) return { second, bpm };
    }
  }
  return null;
}

/** The newest reading from the epoch second `first` to `last`, both included. */
export function latestReading(
  { gym, phone }: HeartSources,
  first: number,
  last: number,
): Reading | null {
  const byGym = latestIn(gym, first, last);
  return latestIn(phone, byGym ? byGym.second + 1 : first, last) ?? byGym;
}
