import type { ClassSession } from '@gym/core/contracts/classes';
import { LONGEST_PAUSE_MS, plannedSec } from '@gym/core/rules/classClock';

/** A reading just after the end lets the last one inside the class hold up to it. */
const AFTER_END_MS = 3000;

/**
 * A phone without network cannot learn that staff started early or late, or paused. So it records
 * from the opening of check-in until it hears of the end, or the class can hardly still be running.
 * The server cuts the readings to the credited time.
 */
export function isRecordingTime(session: ClassSession, nowMs: number): boolean {
  if (!session.attending || session.cancelled) return false;
  if (nowMs < Date.parse(session.checkInOpensAt)) return false;
  const pastEndMs = nowMs - Date.parse(session.endsAt);
  if (session.state === 'ended') return pastEndMs < AFTER_END_MS;
  const lateStartMs = session.state === 'scheduled' ? plannedSec(session) * 1000 : 0;
  return pastEndMs < lateStartMs + LONGEST_PAUSE_MS;
}
