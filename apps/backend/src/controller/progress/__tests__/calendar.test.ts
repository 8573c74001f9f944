import { addDays, monthOf } from '@gym/core/rules/calendar';
import { HOUR_MS, MINUTE_MS, toIso } from '@gym/core/rules/time';

import { attended } from '../../../__tests__/support/attended';
import { aMember } from '../../../__tests__/support/records';
import { backendForFile } from '../../../__tests__/support/testBackend';

const backend = backendForFile();

// Each is the midnight that opens a day at the gym. A day of 23 or 25 hours is tried at both ends.
const MIDNIGHTS = [
  ['America/Los_Angeles', 'New Year', '2027-01-01T00:00-08:00'],
  ['America/Los_Angeles', 'a month end', '2027-02-01T00:00-08:00'],
  ['America/Los_Angeles', 'the start of the short day', '2027-03-14T00:00-08:00'],
  ['America/Los_Angeles', 'the end of the short day', '2027-03-15T00:00-07:00'],
  ['America/Los_Angeles', 'the start of the long day', '2027-11-07T00:00-07:00'],
  ['America/Los_Angeles', 'the end of the long day', '2027-11-08T00:00-08:00'],
  ['America/Los_Angeles', 'the start of a leap day', '2028-02-29T00:00-08:00'],
  ['America/Los_Angeles', 'the end of a leap day', '2028-03-01T00:00-08:00'],
  ['Australia/Sydney', 'New Year', '2027-01-01T00:00+11:00'],
  ['Australia/Sydney', 'a month end', '2027-02-01T00:00+11:00'],
  ['Australia/Sydney', 'the start of the long day', '2027-04-04T00:00+11:00'],
  ['Australia/Sydney', 'the end of the long day', '2027-04-05T00:00+10:00'],
  ['Australia/Sydney', 'the start of the short day', '2027-10-03T00:00+10:00'],
  ['Australia/Sydney', 'the end of the short day', '2027-10-04T00:00+11:00'],
  ['Australia/Sydney', 'the start of a leap day', '2028-02-29T00:00+11:00'],
  ['Australia/Sydney', 'the end of a leap day', '2028-03-01T00:00+11:00'],
  ['Asia/Kathmandu', 'New Year', '2027-01-01T00:00+05:45'],
  ['Asia/Kathmandu', 'a month end', '2027-02-01T00:00+05:45'],
  ['Asia/Kathmandu', 'the start of a leap day', '2028-02-29T00:00+05:45'],
  ['Asia/Kathmandu', 'the end of a leap day', '2028-03-01T00:00+05:45'],
];

test.each(MIDNIGHTS)('a gym in %s turns the day at %s', async (timezone, _, opening) => {
  const midnight = Date.parse(opening);
  const day = opening.slice(0, 10);
  const eve = addDays(day, -1);
  await backend.setTime(midnight - MINUTE_MS);
  const gym = await backend.addGym({ timezone });
  await gym.feed({ members: [aMember('m1')] });
  const member = await gym.member('m1');
  expect((await member.read('/goal')).month).toBe(monthOf(eve));
  expect((await member.read('/trends?range=7d')).buckets.at(-1).first).toBe(eve);

  // The first class runs past midnight, and still belongs to the day it was scheduled on.
  await backend.setTime(midnight + HOUR_MS);
  await gym.feed(
    attended(
      { startsAt: toIso(midnight - 10 * MINUTE_MS), rounds: 4, type: 'bag' },
      { startsAt: toIso(midnight + 10 * MINUTE_MS), rounds: 6 },
    ),
  );

  const minutesIn = (parts: any[], date: string) =>
    parts.find(({ first, last }) => first <= date && date <= last).activeMin;
  for (const [range, count] of [
    ['7d', 7],
    ['30d', 30],
  ] as const) {
    const { buckets } = await member.read(`/trends?range=${range}`);
    expect(buckets).toHaveLength(count);
    expect(buckets.slice(-2)).toMatchObject([
      { first: eve, activeMin: 20 },
      { first: day, activeMin: 30 },
    ]);
  }
  expect(minutesIn((await member.read('/week')).days, day)).toBe(30);
  expect(minutesIn((await member.read(`/week?date=${eve}`)).days, eve)).toBe(20);

  const monthTurned = monthOf(day) !== monthOf(eve);
  const year = await member.read('/trends?range=1y');
  expect(minutesIn(year.buckets, eve)).toBe(monthTurned ? 20 : 50);
  expect(await member.read('/goal')).toMatchObject({
    month: monthOf(day),
    activeMin: monthTurned ? 30 : 50,
    earlierMonths: monthTurned ? [{ month: monthOf(eve), activeMin: 20 }] : [],
  });
});
