import type { BagHold } from './bagHolds';
import type { Stretch } from './classClock';
import type { RoundStrikes, StrikeTally } from './strikeFigures';
import { tallyStrikes } from './strikeFigures';
import type { StrikeLog } from './strikeLog';
import { addStrikes } from './strikeLog';

const REMEMBERED_STRIKES = 64;

/** A bag's latest strikes: every one after `forgottenUpTo`. */
type Recent = { log: StrikeLog; forgottenUpTo: number };

/** A room's strike tally as its class goes on. It keeps sums, and few of the strikes themselves. */
export class RunningStrikes {
  private readonly tally: StrikeTally = new Map();
  private readonly recent = new Map<number, Recent>();

  constructor(
    private readonly holds: readonly BagHold[],
    /** Including time still to come. */
    private readonly stretches: readonly Stretch[],
  ) {}

  roundsOf(memberId: string): readonly RoundStrikes[] {
    return this.tally.get(memberId) ?? [];
  }

  /** False when a strike may replace one that is already counted: the tally must then be started again. */
  add(bag: number, fromMs: number, hits: Parameters<typeof addStrikes>[2]): boolean {
    return this.addLog(bag, addStrikes(new Map(), fromMs, hits));
  }

  addLog(bag: number, log: StrikeLog): boolean {
    const recent = this.recent.get(bag) ?? { log: new Map(), forgottenUpTo: -Infinity };
    this.recent.set(bag, recent);
    const unseen: StrikeLog = new Map();
    for (const [at, strike] of log) {
      const known = recent.log.get(at);
      if (!known && at > recent.forgottenUpTo) unseen.set(at, strike);
      else if (known?.force !== strike.force || known.score !== strike.score) return false;
    }
    tallyStrikes(this.tally, bag, unseen, this.holds, this.stretches);

    for (const [at, strike] of unseen) recent.log.set(at, strike);
    for (const at of recent.log.keys()) {
      if (recent.log.size <= REMEMBERED_STRIKES) break;
      recent.log.delete(at);
      recent.forgottenUpTo = Math.max(recent.forgottenUpTo, at);
    }
    return true;
  }
}
