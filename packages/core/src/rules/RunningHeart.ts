import type { Body, HeartTally } from './heartFigures';
import { emptyTally, tallyHeart } from './heartFigures';
import type { HeartSources, HeldSeconds } from './heartTrace';
import { addReadings, heldSeconds, HOLD_SEC, latestReading } from './heartTrace';
import type { Span } from './spans';
import { outerSpan } from './spans';
import { wholeSecond } from './time';

/** The tally of the seconds before `upTo`. No reading at or after `safeFrom` can change it. */
type Mark = { upTo: number; safeFrom: number; tally: HeartTally };

const EVERY_BPM = Array.from({ length: 256 }, (_, bpm) => Uint8Array.of(bpm));
const START: Mark = { upTo: -Infinity, safeFrom: -Infinity, tally: emptyTally() };

/**
 * One member's heart tally as their class goes on: always what the summary's rules give for the readings
 * so far, but at a cost that does not grow with the class. All times are epoch seconds.
 */
export class RunningHeart {
  private settled = START;
  /** Two older marks about a minute apart, so that a slightly late reading goes back only that far. */
  private fallbacks: [Mark, Mark] = [START, START];
  private readonly credit: Span[] = [];

  /** `credit` is in order, and includes time still to come. */
  constructor(
    readonly sources: HeartSources,
    credit: readonly Span[],
    readonly body: Body,
  ) {
    // Rounds that touch are joined, which usually leaves one span to look through each second.
    for (const { from, to } of credit) {
      const last = this.credit.at(-1);
      if (last?.to === from) last.to = to;
      else this.credit.push({ from, to });
    }
  }

  add(
    source: keyof HeartSources,
    fromMs: number,
    samples: readonly (readonly [number, number])[],
  ): void {
    addReadings((this.sources[source] ??= new Map()), fromMs, samples);
    let earliest = Infinity;
    for (const sample of samples) earliest = Math.min(earliest, sample[0]);
    this.goBackTo(wholeSecond(fromMs) + Math.floor(earliest));
  }

  /** Of the credited seconds before `now`. */
  tallyAt(now: number): HeartTally {
    if (now < this.settled.upTo) this.goBackTo(-Infinity);
    // What lies before a reading is settled. So is what lies too far back for any new reading to hold.
    const reading = latestReading(this.sources, now - HOLD_SEC, now);
    const upTo = reading?.second ?? now - HOLD_SEC;
    if (upTo > this.settled.upTo) {
      const tally = this.extend(this.settled, upTo);
      this.settled = { upTo, safeFrom: reading ? upTo : now, tally };
      const newer = this.fallbacks[1];
      if (upTo - newer.upTo >= HOLD_SEC) this.fallbacks = [newer, this.settled];
    }
    return this.extend(this.settled, now);
  }

  private goBackTo(second: number): void {
    if (second >= this.settled.safeFrom) return;
    const kept = this.fallbacks.filter((mark) => second >= mark.safeFrom);
    this.settled = kept.at(-1) ?? START;
    this.fallbacks = [kept[0] ?? START, this.settled];
  }

  private extend(mark: Mark, upTo: number): HeartTally {
    const spans: Span[] = [];
    for (const span of this.credit) {
      const from = Math.max(span.from, mark.upTo);
      const to = Math.min(span.to, upTo);
      if (to > from) spans.push({ from, to });
    }
    const window = outerSpan(spans);
    if (!window) return mark.tally;
    return tallyHeart(this.heldThrough(window), spans, this.body, mark.tally);
  }

  private heldThrough(window: Span): HeldSeconds {
    // The usual step is one second with a reading of its own, which needs no look at its neighbours.
    const own =
      window.to - window.from === 1 && latestReading(this.sources, window.from, window.from);
    if (!own) return heldSeconds(this.sources, window);
    return { from: own.second, bpm: EVERY_BPM[own.bpm] as Uint8Array };
  }
}
