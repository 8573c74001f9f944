import { MINUTE_MS, toIso } from '@gym/core/rules/time';

/** The gym's date and wall-clock time at an instant, whatever the phone's own zone. */
export function wallClock(atMs: number, utcOffsetMin: number): { date: string; time: string } {
  const shifted = toIso(atMs + utcOffsetMin * MINUTE_MS);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}
