import { gymTime } from './gymTime';
import { DAY_MS, MINUTE_MS } from './time';

/** When a gym's wall clock shows this: never in a skipped hour, and twice in a repeated one. */
export function instantsAt(date: string, time: string, timezone: string): number[] {
  const wall = Date.parse(`${date}T${time}Z`);
  const offsetAt = (at: number): number => gymTime(at, timezone).utcOffsetMin * MINUTE_MS;
  const offsets = new Set([offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)]);
  return [...offsets].map((offset) => wall - offset).filter((at) => at + offsetAt(at) === wall);
}
