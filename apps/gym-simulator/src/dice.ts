import { createHash } from 'node:crypto';

import { xoroshiro128plus } from 'pure-rand';

export type Dice = {
  between: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  /** Bell-shaped, and never further than `spread` from `centre`. */
  around: (centre: number, spread: number) => number;
  shuffled: <T>(items: readonly T[]) => T[];
};

/** The same keys always give the same rolls, whatever was rolled elsewhere. */
export function diceFor(...keys: (string | number)[]): Dice {
  const generator = xoroshiro128plus(
    createHash('sha1').update(keys.join('/')).digest().readInt32BE(),
  );
  // The generator's first values follow its seed closely.
  for (let i = 0; i < 8; i += 1) generator.unsafeNext();
  const roll = (): number => (generator.unsafeNext() >>> 0) / 2 ** 32;

  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (probability) => roll() < probability,
    around: (centre, spread) => centre + (roll() - roll()) * spread,
    shuffled: (items) =>
      items
        .map((item) => ({ item, order: roll() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
