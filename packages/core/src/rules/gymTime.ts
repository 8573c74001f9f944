import { tzOffset } from '@date-fns/tz';

import { MINUTE_MS, toIso } from './time';

export type GymTime = { localDate: string; localTime: string; utcOffsetMin: number };

/** What the gym's calendar and wall clock show at an instant. */
export function gymTime(at: number, timezone: string): GymTime {
  const utcOffsetMin = Math.round(tzOffset(timezone, new Date(at)));
  const wall = toIso(at + utcOffsetMin * MINUTE_MS);
  return { localDate: wall.slice(0, 10), localTime: wall.slice(11, 16), utcOffsetMin };
}

export function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
