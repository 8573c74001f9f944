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

function setMark(mark: Mark, upTo: number, safeFrom: number, tally: HeartTally): Mark {
  const { zoneSec } = mark.tally;
  tally.zoneSec.forEach((seconds, zone) => (zoneSec[zone] = seconds));
  Object.assign(mark.tally, tally).zoneSec = zoneSec;
  mark.upTo = upTo;
  mark.safeFrom = safeFrom;
  return mark;
}

function copyOf({ upTo, safeFrom, tally }: Mark): Mark {
  return setMark({ upTo, safeFrom, tally: emptyTally() }, upTo, safeFrom, tally);
}

/**
 * One member's heart tally as their class goes on: always what the summary's rules give for the readings
 * so far, but at a cost that does not grow with the class. All times are epoch seconds.
 */
export class RunningHeart {
  /** Changed in place: thousands of objects that each live a second make long collections. */
  private readonly settled: Mark = copyOf(START);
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

  /** Of the credited seconds before `now`. It holds until the next call. */
  tallyAt(now: number): HeartTally {
    if (now < this.settled.upTo) this.goBackTo(-Infinity);
    // What lies before a reading is settled. So is what lies too far back for any new reading to hold.
    const reading = latestReading(this.sources, now - HOLD_SEC, now);
    const upTo = reading?.second ?? now - HOLD_SEC;
    if (upTo > this.settled.upTo) {
      setMark(this.settled, upTo, reading ? upTo : now, this.extend(this.settled, upTo));
      const newer = this.fallbacks[1];
      if (upTo - newer.upTo >= HOLD_SEC) this.fallbacks = [newer, copyOf(this.settled)];
    }
    return this.extend(this.settled, now);
  }

  private goBackTo(second: number): void {
    if (second >= this.settled.safeFrom) return;
    const kept = this.fallbacks.filter((mark) => second >= mark.safeFrom);
    const mark = kept.at(-1) ?? START;
    setMark(this.settled, mark.upTo, mark.safeFrom, mark.tally);
    this.fallbacks = [kept[0] ?? START, mark];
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
