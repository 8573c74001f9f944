import type { ClassSession } from '@gym/core/contracts/classes';
import type { ClockView } from '@gym/core/contracts/clock';
import { viewClock } from '@gym/core/rules/classClock';

/** The server's last word on the clock, run forward by its own rules: rounds turn without signal too. */
export function clockAt(session: ClassSession, clock: ClockView, nowMs: number): ClockView {
  const { state, phase, round, remainingMs } = clock;
  if (state !== 'live' || (phase !== 'round' && phase !== 'rest')) return clock;
  const plan = { ...session, startsAt: Date.parse(session.startsAt) };
  const since = Date.parse(clock.serverTime);
  return viewClock(plan, { state, phase, round, since, remainingMs, done: [] }, nowMs);
}
