import type { RoundFigures, WorkoutDetail } from '../contracts/workouts';
import type { Stretch } from './classClock';
import type { Body } from './heartFigures';
import { heartFigures, tallyHeart } from './heartFigures';
import type { HeldSeconds } from './heartTrace';
import type { Span } from './spans';
import { clipSpans, outerSpan } from './spans';
import type { RoundStrikes } from './strikeFigures';
import { strikeFigures } from './strikeFigures';

const CHART_POINTS = 240;

/** What a workout stores so that its summary can be drawn from the readings. */
export type Breakdown = {
  /** Credited time as `[from, to, round]` in epoch seconds. A rest is round 0. */
  credit: [number, number, number][];
  zoneSec: number[];
  strikes: RoundStrikes[];
};

export function packCredit(credit: readonly Stretch[]): Breakdown['credit'] {
  return credit.map(({ from, to, phase, round }) => [from, to, phase === 'round' ? round : 0]);
}

export function creditSpans({ credit }: Breakdown): (Span & { round: number })[] {
  return credit.map(([from, to, round]) => ({ from, to, round }));
}

/** One row for each round that the member had time or strikes in. A repeated round is one row. */
export function roundRows(breakdown: Breakdown, held: HeldSeconds, body: Body): RoundFigures[] {
  const spans = creditSpans(breakdown);
  const struck = breakdown.strikes.length > 0;
  const numbers = new Set([...spans, ...breakdown.strikes].map(({ round }) => round));
  numbers.delete(0);
  return [...numbers]
    .sort((a, b) => a - b)
    .map((round) => {
      const tally = tallyHeart(
        held,
        spans.filter((span) => span.round === round),
        body,
      );
      const { avgHr, maxHr, cardioPts } = heartFigures(tally);
      const strikes = strikeFigures(breakdown.strikes.filter((sums) => sums.round === round));
      return {
        round,
        durationSec: tally.creditedSec,
        impactScore: struck ? strikes.impactScore : null,
        impacts: struck ? strikes.impacts : null,
        avgForce: strikes.avgForce,
        avgHr,
        maxHr,
        cardioPts: avgHr === null ? null : cardioPts,
      };
    });
}

/** Pauses and unmonitored stretches come out as gaps. */
export function heartChart(
  breakdown: Breakdown,
  held: HeldSeconds,
  body: Body,
): WorkoutDetail['heartRate'] {
  const spans = creditSpans(breakdown);
  const { from, to } = outerSpan(spans) ?? { from: 0, to: 0 };
  const stepSec = Math.max(1, Math.ceil((to - from) / CHART_POINTS));
  const points = Array.from({ length: Math.ceil((to - from) / stepSec) }, (_, index) => {
    const step = { from: from + index * stepSec, to: from + (index + 1) * stepSec };
    return heartFigures(tallyHeart(held, clipSpans(spans, step), body)).avgHr;
  });
  return { stepSec, points: points.some((point) => point !== null) ? points : [] };
}
