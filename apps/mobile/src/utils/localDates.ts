// Dates here are the gym's, as `2027-01-20`. They are worked on in UTC, so that the phone's own zone
// never shifts them.

const DAY_MS = 86_400_000;

/** The gym's date and wall-clock time at an instant. */
export function wallClock(atMs: number, utcOffsetMin: number): { date: string; time: string } {
  const shifted = new Date(atMs + utcOffsetMin * 60_000).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function shiftDate(date: string, days: number): string {
  return wallClock(Date.parse(date) + days * DAY_MS, 0).date;
}

/** Positive when `to` is later. */
export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** Monday is 0. */
export function weekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}
