import type { LiveAttendee } from '@gym/core/contracts/live';

import { space } from '../../theme';

export type Spot =
  | { key: string; bag: number | null; attendee: LiveAttendee }
  | { key: string; bag: number; attendee: null };

/** Every bag in order, then those without one by name. A tile never moves because of a score. */
export function spotsOf(bagNumbers: number[], attendees: LiveAttendee[]): Spot[] {
  const present = attendees.filter(({ left }) => !left);
  const taken = new Set(present.map(({ bag }) => bag));
  const spots: Spot[] = [
    ...present.map((attendee) => ({ key: attendee.userId, bag: attendee.bag ?? null, attendee })),
    ...bagNumbers
      .filter((bag) => !taken.has(bag))
      .map((bag) => ({ key: `bag-${bag}`, bag, attendee: null })),
  ];
  const nameOf = ({ attendee, key }: Spot): string =>
    `${attendee?.displayName.toLowerCase()}${key}`;
  return spots.sort((a, b) => {
    if (a.bag !== b.bag) return (a.bag ?? Infinity) - (b.bag ?? Infinity);
    return nameOf(a) < nameOf(b) ? -1 : 1;
  });
}

export type Size = { width: number; height: number };

export const TILE_GAP = space.sm;
export const SMALLEST_TILE: Size = { width: 108, height: 72 };
const LARGEST_SCALE = 4;

/** The largest tiles that show the whole room at once, or else the smallest, which then scroll. */
export function tileSize(count: number, area: Size, fontScale = 1): Size & { scale: number } {
  const share = (length: number, parts: number): number =>
    Math.floor((length - TILE_GAP * (parts - 1)) / parts);
  const least = {
    width: SMALLEST_TILE.width * fontScale,
    height: SMALLEST_TILE.height * fontScale,
  };
  const mostColumns = Math.max(1, Math.floor((area.width + TILE_GAP) / (least.width + TILE_GAP)));

  let best = { width: share(area.width, mostColumns), height: least.height, scale: 1 };
  for (let columns = mostColumns; columns >= 1; columns -= 1) {
    const width = share(area.width, columns);
    const height = Math.min(share(area.height, Math.ceil(count / columns)), width);
    const scale = Math.min(width / least.width, height / least.height, LARGEST_SCALE);
    if (scale > best.scale)
      best = { width, height: Math.min(height, Math.round(1.3 * scale * least.height)), scale };
  }
  return best;
}
