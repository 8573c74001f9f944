/** One bag's strikes by epoch millisecond, so that a strike sent again replaces itself. */
export type StrikeLog = Map<number, { force: number; score: number }>;

const PACKED_STRIKE_BYTES = 24;

/** Sets each `[ms, force, score]` counted from `fromMs`. */
export function addStrikes(
  log: StrikeLog,
  fromMs: number,
  hits: readonly (readonly [number, number, number])[],
): StrikeLog {
  for (const [offsetMs, force, score] of hits)
    log.set(Math.round(fromMs + offsetMs), { force, score });
  return log;
}

/** The stored form: time, force and score as big-endian float64, in time order. */
export function packStrikes(log: StrikeLog): Uint8Array {
  const view = new DataView(new ArrayBuffer(log.size * PACKED_STRIKE_BYTES));
  [...log]
    .sort(([a], [b]) => a - b)
    .forEach(([at, { force, score }], position) => {
      const offset = position * PACKED_STRIKE_BYTES;
      view.setFloat64(offset, at);
      view.setFloat64(offset + 8, force);
      view.setFloat64(offset + 16, score);
    });
  return new Uint8Array(view.buffer);
}

export function unpackStrikes(packed: Uint8Array): StrikeLog {
  const view = new DataView(packed.buffer, packed.byteOffset, packed.byteLength);
  const log: StrikeLog = new Map();
  for (let offset = 0; offset < packed.byteLength; offset += PACKED_STRIKE_BYTES) {
    log.set(view.getFloat64(offset), {
      force: view.getFloat64(offset + 8),
      score: view.getFloat64(offset + 16),
    });
  }
  return log;
}
