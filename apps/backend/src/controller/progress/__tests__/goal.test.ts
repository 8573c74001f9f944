import { attended } from '../../../__tests__/support/attended';
import { aMember } from '../../../__tests__/support/records';
import { backendForFile, TEST_NOW } from '../../../__tests__/support/testBackend';

const backend = backendForFile();
beforeEach(() => backend.setTime(TEST_NOW));

async function newcomer() {
  const gym = await backend.addGym();
  await gym.feed({ members: [aMember('m1')] });
  return { gym, member: await gym.member('m1') };
}

const lasting = (startsAt: string, minutes: number) => ({
  startsAt,
  rounds: 1,
  roundSec: minutes * 60,
});

test('a newcomer has the standard goal and an empty week', async () => {
  const { member } = await newcomer();
  expect(await member.read('/goal')).toMatchObject({
    month: '2027-01',
    goalMin: 360,
    activeMin: 0,
    estimatedMin: 0,
    met: false,
    streakMonths: 0,
  });
  const { days } = await member.read('/week');
  expect(days.map((day: any) => day.powerPts + day.cardioPts)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('the month splits into measured and estimated minutes, day by day', async () => {
  const { gym, member } = await newcomer();
  await gym.feed(
    attended(
      { startsAt: '2027-01-04T18:00-05:00', bpm: 170, monitoredSec: 600 },
      { startsAt: '2027-01-06T07:00-05:00', type: 'nobag', bpm: 138 },
      { startsAt: '2027-01-06T18:00-05:00', type: 'bag', bpm: 137 },
    ),
  );
  expect(await member.read('/goal')).toMatchObject({
    activeMin: 90,
    estimatedMin: 35,
    classes: 3,
    usualActiveMin: 30,
    days: [
      { date: '2027-01-04', activeMin: 45, types: ['circuit'] },
      { date: '2027-01-06', activeMin: 45, types: ['bag', 'nobag'] },
    ],
  });
});

test("January at 400 of 360 stays met when February's goal becomes 600", async () => {
  const { gym, member } = await newcomer();
  await gym.feed(
    attended(lasting('2027-01-04T09:00-05:00', 200), lasting('2027-01-05T09:00-05:00', 200)),
  );
  await backend.setTime('2027-02-02T17:00Z');
  await member.patch('/me', { monthlyGoalMin: 600 });

  const january = { month: '2027-01', goalMin: 360, activeMin: 400, met: true };
  expect(await member.read('/goal?month=2027-01')).toMatchObject(january);
  expect(await member.read('/goal')).toMatchObject({
    goalMin: 600,
    met: false,
    streakMonths: 1,
    earlierMonths: [january],
    suggestion: { goalMin: 420, averageMin: 400, months: 1 },
  });
});

test('a late correction moves the total, the crossing class and its achievement together', async () => {
  const { gym, member } = await newcomer();
  const [first, second, third] = ['04', '06', '08'].map((day) => ({
    startsAt: `2027-01-${day}T18:00-05:00`,
  }));
  await member.patch('/me', { monthlyGoalMin: 90 });
  await gym.feed(attended(first!, second!, third!));
  const standing = async () => {
    const { activeMin, met, streakMonths } = await member.read('/goal');
    const crossings = [];
    for (const { id } of (await member.read('/workouts?month=2027-01')).items) {
      const { goal, achievements, localDate } = await member.read(`/workouts/${id}`);
      expect(achievements.some(({ code }: any) => code === 'goal_met')).toBe(goal.reachedHere);
      if (goal.reachedHere) crossings.push(localDate);
    }
    return { activeMin, met, streakMonths, crossings };
  };
  const met = { met: true, streakMonths: 1 };
  expect(await standing()).toEqual({ ...met, activeMin: 135, crossings: ['2027-01-06'] });

  await gym.feed(attended({ ...first!, bpm: 100 }));
  expect(await standing()).toEqual({ ...met, activeMin: 90, crossings: ['2027-01-08'] });

  await gym.feed({ attendance: [{ classId: second!.startsAt, memberId: 'm1', removed: true }] });
  expect(await standing()).toEqual({ met: false, streakMonths: 0, activeMin: 45, crossings: [] });
});

test.each([
  '/goal?month=2027-13',
  '/week?date=2027-02-30',
  '/balance?range=90d',
  '/compare?range=',
])('%s is refused as a bad request', async (path) => {
  const { member } = await newcomer();
  expect(await member.get(path)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test.each(['1000-01', '2999-12'])('the far month %s is simply empty', async (month) => {
  const { member } = await newcomer();
  expect(await member.read(`/goal?month=${month}`)).toMatchObject({ month, activeMin: 0 });
});

test('a goal is celebrated once for the account, and again only when a higher one is reached', async () => {
  const { gym, member } = await newcomer();
  const days = ['04', '05', '06'].map((day) => lasting(`2027-01-${day}T18:00-05:00`, 30));
  await gym.feed(attended(...days));
  const [third, second, first] = (await member.read('/workouts')).items;
  const celebrates = async ({ id }: { id: string }) =>
    (await member.post(`/workouts/${id}/celebration`)).body.celebrate;

  await member.patch('/me', { monthlyGoalMin: 60 });
  expect(await celebrates(first)).toBe(false);
  const phones = await Promise.all([second, second, second].map(celebrates));
  expect(phones.filter(Boolean)).toHaveLength(1);

  await member.patch('/me', { monthlyGoalMin: 30 });
  expect(await celebrates(first)).toBe(false);
  await member.patch('/me', { monthlyGoalMin: 90 });
  expect(await celebrates(third)).toBe(true);
});
