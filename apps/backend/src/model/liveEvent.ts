import type { ClockFrameData } from '@gym/core/contracts/live';

/** One attendee's figures as the live log stores them. `seat` is their index in the last `seats`. */
export type SeatRow = [
  seat: number,
  placement: number | null,
  hr: number | null,
  hrAtSec: number | null,
  zone: number | null,
  cardioPts: number,
  activeMin: number,
  estimatedMin: number,
  calories: number | null,
  left: 0 | 1,
  // In bag classes only.
  bag?: number | null,
  powerPts?: number,
  impactScore?: number,
  impacts?: number,
  avgForce?: number | null,
  roundImpactScore?: number,
  roundImpacts?: number,
  roundAvgForce?: number | null,
];

/** A kept row is changed in place: thousands of rows that each live a second make long collections. */
export function copyRow(row: SeatRow, kept?: SeatRow): SeatRow {
  if (kept?.length !== row.length) return [...row];
  for (let column = 0; column < row.length; column += 1) kept[column] = row[column];
  return kept;
}

/** What an event shows. One with `seats` is a checkpoint: it has the clock and every row. */
export type LiveShown = {
  clock?: ClockFrameData;
  /** Member ids. */
  seats?: string[];
  rows?: SeatRow[];
  /** The class's own records changed, so whoever scores it from memory must load it again. */
  changed?: true;
};

export type ShownEvent = { seq: number; shown: LiveShown };

/** Readings as `[second, bpm]` and strikes as `[ms, force, score]`, each counted from `fromMs`. */
export type LiveIntake = {
  readings: [
    memberId: string,
    source: 'gym' | 'phone',
    fromMs: number,
    samples: [number, number][],
  ][];
  strikes: [bag: number, fromMs: number, hits: [number, number, number][]][];
};

export type LiveEvent = ShownEvent & { classId: string; intake?: LiveIntake };
