import type { ClassSession } from '@gym/core/contracts/classes';
import type { ClockView } from '@gym/core/contracts/clock';

import { useServerNow } from '../../data/useServerNow';
import { t } from '../../i18n';
import { dotted, formatClock } from '../../i18n/format';
import { colors } from '../../theme';
import { clockAt } from './runningClock';

const TICK_MS = 200;
const LONGEST_COUNTDOWN_MS = 99 * 60_000;

export type ClockFace = {
  label: string;
  time: string;
  color: string;
  /** Rounds finished, with the current one as a fraction. */
  roundsDone: number;
};

function faceOf(session: ClassSession, clock: ClockView, nowMs: number): ClockFace {
  const { phase, round, rounds, phaseMs, remainingMs } = clock;
  const time = formatClock(remainingMs);
  if (phase === 'ended') {
    return { label: t('liveClass.ended'), time, color: colors.quiet, roundsDone: round };
  }
  if (phase === 'waiting') {
    const untilStartMs = Date.parse(session.startsAt) - nowMs;
    const waiting = { color: colors.quiet, roundsDone: 0 };
    return untilStartMs > 0 && untilStartMs < LONGEST_COUNTDOWN_MS
      ? { ...waiting, label: t('liveClass.startsIn'), time: formatClock(untilStartMs) }
      : { ...waiting, label: t('liveClass.notStarted'), time };
  }

  const resting = phase === 'rest';
  const paused = clock.state === 'paused';
  const place = resting
    ? t('liveClass.rest', { round: round + 1, rounds })
    : t('liveClass.round', { round, rounds });
  return {
    label: dotted(paused && t('liveClass.paused'), place),
    time,
    color: paused ? colors.paused : resting ? colors.done : colors.text,
    roundsDone: resting ? round : round - remainingMs / phaseMs,
  };
}

/** Renders its caller several times a second, so call it in a small component. */
export function useClockFace(session: ClassSession, clock: ClockView): ClockFace {
  const nowMs = useServerNow(TICK_MS);
  return faceOf(session, clockAt(session, clock, nowMs), nowMs);
}
