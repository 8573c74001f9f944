import type { ClassClock, ClassPlan, Stretch } from './classClock';
import { advanceClock, closeStretch, plannedEnd, startedClock } from './classClock';
import type { Span } from './spans';
import { clipSpans, outerSpan } from './spans';

/** Everything that decides when a class ran. `correction` is staff's word on its real start and end. */
export type ClassTiming = ClassPlan & { clock: ClassClock | null; correction: Span | null };

function ranUntil(plan: ClassPlan, clock: ClassClock, now: number): Stretch[] {
  return closeStretch(advanceClock(plan, clock, now), now).done;
}

function plannedFrom(plan: ClassPlan, start: number, now: number): Stretch[] {
  return ranUntil(plan, startedClock(plan, start), now);
}

function corrected(timing: ClassTiming, correction: Span): Stretch[] {
  const recorded = clipSpans(timing.clock?.done ?? [], correction);
  const stretches =
    recorded.length > 0 ? recorded : plannedFrom(timing, correction.from, correction.to);
  // Pauses inside the corrected times stay; the first and last stretch grow to meet its ends.
  return stretches.map((stretch, index) => ({
    ...stretch,
    from: index === 0 ? correction.from : stretch.from,
    to: index === stretches.length - 1 ? correction.to : stretch.to,
  }));
}

/** The class's rounds and rests up to `now`, in order. A class nobody started runs on its plan. */
export function runningTime(timing: ClassTiming, now: number): Stretch[] {
  if (timing.correction) return corrected(timing, timing.correction);
  if (timing.clock) return ranUntil(timing, timing.clock, now);
  return plannedFrom(timing, timing.startsAt, now);
}

/** From the class's start to its end: the real ones where known, else the expected ones. */
export function expectedSpan(timing: ClassTiming, now: number): Span {
  const { clock, correction } = timing;
  if (correction) return correction;
  if (!clock) return { from: timing.startsAt, to: plannedEnd(timing) };
  const current = advanceClock(timing, clock, now);
  const resumed: ClassClock =
    current.state === 'paused' ? { ...current, state: 'live', since: now } : current;
  return (
    outerSpan(advanceClock(timing, resumed, Infinity).done) ?? {
      from: clock.since,
      to: clock.since,
    }
  );
}
