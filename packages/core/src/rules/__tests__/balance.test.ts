import fc from 'fast-check';

import { balanceOf, sharesOf, wholePercents } from '../balance';
import { sumOf } from '../tallies';
import { aTally } from './aTally';

describe('whole percentages', () => {
  test.each([
    [
      [1, 1, 1],
      [34, 33, 33],
    ],
    [
      [225, 45, 135],
      [56, 11, 33],
    ],
    [
      [1, 0, 999],
      [0, 0, 100],
    ],
    [
      [0, 0, 0],
      [0, 0, 0],
    ],
  ])('of %j are %j', (weights, percents) => {
    expect(wholePercents(weights)).toEqual(percents);
  });

  test('total exactly 100, each less than one from its true share', () => {
    const anyWeights = fc.tuple(fc.integer({ min: 1, max: 1e6 }), fc.nat(1e6), fc.nat(50));
    fc.assert(
      fc.property(anyWeights, (weights) => {
        const percents = wholePercents(weights);
        const total = sumOf(weights, (weight) => weight);
        expect(sumOf(percents, (percent) => percent)).toBe(100);
        weights.forEach((weight, index) =>
          expect(Math.abs(percents[index]! - (100 * weight) / total)).toBeLessThan(1),
        );
      }),
      { seed: 4 },
    );
  });
});

describe('the balance', () => {
  test('goes by minutes attended, so a strap does not tilt it', () => {
    const strapped = aTally('2027-01-04', { type: 'bag', activeMin: 10, estimatedMin: 0 });
    expect(sharesOf([strapped, aTally('2027-01-05')]).map((share) => share.percent)).toEqual([
      50, 50, 0,
    ]);
  });

  test('still totals 100 when every class lasted under half a minute', () => {
    const shares = sharesOf([aTally('2027-01-04', { minutes: 0 })]);
    expect(shares.map((share) => share.percent)).toEqual([0, 100, 0]);
  });

  test('shows 30 days week by week, beside the 30 before', () => {
    const tallies = [aTally('2026-12-21', { type: 'bag' }), aTally('2026-12-22')];
    const { types, previous, mix } = balanceOf('30d', '2027-01-20', tallies);
    expect(types.map((share) => share.classes)).toEqual([0, 1, 0]);
    expect(previous?.map((share) => share.classes)).toEqual([1, 0, 0]);
    expect(mix.map((part) => part.first)).toEqual([
      '2026-12-22',
      '2026-12-28',
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
    ]);
  });
});
