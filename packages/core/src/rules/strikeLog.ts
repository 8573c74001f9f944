import { SECOND_MS } from './time';

/** `at` is in epoch milliseconds. */
export type Strike = [at: number, force: number, score: number];

/** One bag's strikes in time order, three numbers each: a room has too many to keep as objects. */
export type StrikeLog = Float64Array | readonly number[];

export const STRIKE_WIDTH = 3;
const BLOCK_MS = 256 * SECOND_MS;

/** From `[ms, force, score]`, counted from `fromMs`. */
export function strikesOf(
  fromMs: number,
  hits: readonly (readonly [number, number, number])[],
): Strike[] {
  return hits.map(([offsetMs, force, score]) => [Math.round(fromMs + offsetMs), force, score]);
}

/** Of two strikes in one millisecond the later given stands, so one sent again replaces itself. */
export function strikeLogOf(strikes: readonly Strike[]): number[] {
  const log: number[] = [];
  for (const strike of [...strikes].sort((a, b) => a[0] - b[0])) {
    if (log[log.length - STRIKE_WIDTH] === strike[0]) log.length -= STRIKE_WIDTH;
    log.push(strike[0], strike[1], strike[2]);
  }
  return log;
}

export function strikesIn(log: StrikeLog): Strike[] {
  const strikes: Strike[] = [];
  for (let at = 0; at < log.length; at += STRIKE_WIDTH) {
    strikes.push([log[at] as number, log[at + 1] as number, log[at + 2] as number]);
  }
  return strikes;
}

/** Strikes are stored by block, so that adding some never rewrites a whole class's. */
export function blockOf([at]: Strike): number {
  return Math.floor(at / BLOCK_MS);
}

/** The stored form: the log's numbers as little-endian float64. */
export function packStrikes(log: StrikeLog): Uint8Array {
  return new Uint8Array(new Float64Array(log).buffer);
}

export function unpackStrikes(packed: Uint8Array): StrikeLog {
  return new Float64Array(new Uint8Array(packed).buffer);
}
