import type { FeedBag } from '@gym/core/contracts/feed';

import { diceFor } from './dice';

export const BAGS = Array.from({ length: 16 }, (_, index) => index + 1);

/** The browser build's scripted reader always reads this bag's tag, so it is taken last. */
export const VISITORS_BAG = 7;
const SCRIPTED_TAG = { gymKey: 'brooklyn', tagId: '04A224B2C35E80' };

export function bagRecords(gymKey: string): FeedBag[] {
  return BAGS.map((number) => {
    if (gymKey === SCRIPTED_TAG.gymKey && number === VISITORS_BAG) {
      return { number, tagId: SCRIPTED_TAG.tagId };
    }
    const serial = Math.floor(diceFor(gymKey, 'tag', number).between(2 ** 36, 2 ** 40));
    return { number, tagId: `04${serial.toString(16).toUpperCase()}80` };
  });
}
