import type { ClassState, ClockView, Control } from '../contracts/clock';
import type { Span } from './spans';
import { MINUTE_MS, SECOND_MS, toIso } from './time';

export const CHECK_IN_LEAD_MS = 30 * MINUTE_MS;
export const LONGEST_PAUSE_MS = 30 * MINUTE_MS;

export type ClassPlan = { startsAt: number; rounds: number; roundSec: number; restSec: number };

/** A stretch of running time. A rest carries the number of the round before it. */
export type Stretch = Span & { phase: 'round' | 'rest'; round: number };

/** The clock of a class that staff started. One that nobody started has none. */
export type ClassClock = {
  state: Exclude<ClassState, 'scheduled'>;
  phase: Stretch['phase'];
  round: number;
  /** When the open stretch, the pause or the end began. */
  since: number;
  /** What was left of the phase at `since`. */
  remainingMs: number;
  done: Stretch[];
};

export type ControlRefusal =
  | 'class_ended'
  | 'too_early'
  | 'not_started'
  | 'already_started'
  | 'already_paused'
  | 'not_paused'
  | 'stale_round'
  | 'last_round'
  | 'first_round';

export function plannedSec(plan: Omit<ClassPlan, 'startsAt'>): number {
  return plan.rounds * plan.roundSec + (plan.rounds - 1) * plan.restSec;
}

export function plannedEnd(plan: ClassPlan): number {
  return plan.startsAt + plannedSec(plan) * SECOND_MS;
}

function phaseMs(plan: ClassPlan, phase: Stretch['phase']): number {
  return (phase === 'round' ? plan.roundSec : plan.restSec) * SECOND_MS;
}

export function startedClock(plan: ClassPlan, at: number): ClassClock {
  return {
    state: 'live',
    phase: 'round',
    round: 1,
    since: at,
    remainingMs: phaseMs(plan, 'round'),
    done: [],
  };
}

/** Moves the open stretch into `done`, leaving the clock as it stands at `at`. */
export function closeStretch(clock: ClassClock, at: number): ClassClock {
  if (clock.state !== 'live' || at <= clock.since) return clock;
  const { phase, round, since } = clock;
  return {
    ...clock,
    since: at,
    remainingMs: clock.remainingMs - (at - since),
    done: [...clock.done, { phase, round, from: since, to: at }],
  };
}

function enter(
  plan: ClassPlan,
  clock: ClassClock,
  phase: Stretch['phase'],
  round: number,
): ClassClock {
  return { ...clock, phase, round, remainingMs: phaseMs(plan, phase) };
}

function finish(clock: ClassClock, at: number): ClassClock {
  return { ...clock, state: 'ended', since: at, remainingMs: 0 };
}

/** When the class next changes by itself; null once it has ended. */
export function nextChangeAt(plan: ClassPlan, clock: ClassClock | null): number | null {
  if (!clock) return plannedEnd(plan);
  if (clock.state === 'ended') return null;
  return clock.since + (clock.state === 'paused' ? LONGEST_PAUSE_MS : clock.remainingMs);
}

/** Applies every automatic change up to `now`, each at its own instant, so a late timer loses nothing. */
export function advanceClock(plan: ClassPlan, clock: ClassClock, now: number): ClassClock {
  let current = clock;
  for (;;) {
    const at = nextChangeAt(plan, current);
    if (at === null || at > now) return current;
    const closed = closeStretch(current, at);
    if (current.state === 'paused' || current.round >= plan.rounds) return finish(closed, at);
    const rests = current.phase === 'round' && plan.restSec > 0;
    current = rests
      ? enter(plan, closed, 'rest', closed.round)
      : enter(plan, closed, 'round', closed.round + 1);
  }
}

export function stateAt(plan: ClassPlan, clock: ClassClock | null, now: number): ClassState {
  if (clock) return advanceClock(plan, clock, now).state;
  return now >= plannedEnd(plan) ? 'ended' : 'scheduled';
}

/** The clock after a staff command, or why the command is refused. */
export function applyControl(
  plan: ClassPlan,
  stored: ClassClock | null,
  { command, round }: Control,
  now: number,
): ClassClock | ControlRefusal {
  if (stateAt(plan, stored, now) === 'ended') return 'class_ended';
  if (!stored) {
    if (command !== 'start') return 'not_started';
    return now < plan.startsAt - CHECK_IN_LEAD_MS ? 'too_early' : startedClock(plan, now);
  }
  if (command === 'start') return 'already_started';

  const clock = closeStretch(advanceClock(plan, stored, now), now);
  if (round !== undefined && round !== clock.round) return 'stale_round';
  switch (command) {
    case 'pause':
      return clock.state === 'paused' ? 'already_paused' : { ...clock, state: 'paused' };
    case 'resume':
      return clock.state === 'paused'
        ? { ...clock, state: 'live', since: Math.max(now, clock.since) }
        : 'not_paused';
    case 'skip':
      return clock.round >= plan.rounds
        ? 'last_round'
        : enter(plan, clock, 'round', clock.round + 1);
    case 'prev':
      return clock.round <= 1 ? 'first_round' : enter(plan, clock, 'round', clock.round - 1);
    case 'end':
      return finish(clock, now);
  }
}

export function viewClock(plan: ClassPlan, stored: ClassClock | null, now: number): ClockView {
  const { rounds } = plan;
  const serverTime = toIso(now);
  const clock = stored && advanceClock(plan, stored, now);
  const state = stateAt(plan, clock, now);
  if (state === 'ended') {
    const round = clock?.round ?? rounds;
    return { rounds, serverTime, state, phase: 'ended', round, phaseMs: 0, remainingMs: 0 };
  }
  if (!clock) {
    const ms = phaseMs(plan, 'round');
    return { rounds, serverTime, state, phase: 'waiting', round: 0, phaseMs: ms, remainingMs: ms };
  }
  const { phase, round, remainingMs } = closeStretch(clock, now);
  return { rounds, serverTime, state, phase, round, phaseMs: phaseMs(plan, phase), remainingMs };
}
