import type { BagHold } from './bagHolds';
import type { Stretch } from './classClock';
import type { Span } from './spans';
import type { StrikeLog } from './strikeLog';
import { STRIKE_WIDTH } from './strikeLog';

export type RoundStrikes = { round: number; impacts: number; scoreSum: number; forceSum: number };

/** By member id, each in round order. A member with no strike has no entry. */
export type StrikeTally = Map<string, RoundStrikes[]>;

function covers(span: Span, at: number): boolean {
  return at >= span.from && at < span.to;
}

function sumsOf(tally: StrikeTally, memberId: string, round: number): RoundStrikes {
  let rounds = tally.get(memberId);
  if (!rounds) tally.set(memberId, (rounds = []));
  let sums = rounds.find((candidate) => candidate.round === round);
  if (!sums) {
    rounds.push((sums = { round, impacts: 0, scoreSum: 0, forceSum: 0 }));
    rounds.sort((a, b) => a.round - b.round);
  }
  return sums;
}

/** Adds one bag's strikes to their holders' rounds. Strikes in rests and pauses do not count. */
export function tallyStrikes(
  tally: StrikeTally,
  bag: number,
  log: StrikeLog,
  holds: readonly BagHold[],
  stretches: readonly Stretch[],
): void {
  let sums: RoundStrikes | null = null;
  let sameUntil = -Infinity;
  for (let place = 0; place < log.length; place += STRIKE_WIDTH) {
    const at = log[place] as number;
    if (at >= sameUntil) {
      const stretch = stretches.find((candidate) => covers(candidate, at));
      const hold = holds.find((candidate) => candidate.bag === bag && covers(candidate, at));
      sums =
        stretch?.phase === 'round' && hold ? sumsOf(tally, hold.memberId, stretch.round) : null;
      sameUntil = stretch && hold ? Math.min(stretch.to, hold.to) : at;
    }
    if (!sums) continue;
    sums.impacts += 1;
    sums.forceSum += log[place + 1] as number;
    sums.scoreSum += log[place + 2] as number;
  }
}

export type StrikeFigures = {
  impactScore: number;
  powerPts: number;
  impacts: number;
  avgForce: number | null;
};

/** For one round or for several. */
export function strikeFigures(rounds: readonly RoundStrikes[]): StrikeFigures {
  let impactScore = 0;
  let impacts = 0;
  let forceSum = 0;
  for (const round of rounds) {
    impactScore += Math.round(round.scoreSum);
    impacts += round.impacts;
    forceSum += round.forceSum;
  }
  return {
    impactScore,
    powerPts: Math.round(impactScore / 100),
    impacts,
    avgForce: impacts > 0 ? Math.round((1000 * forceSum) / impacts) / 1000 : null,
  };
}
