import {
  classGym,
  engineRoom,
  heavyHitters,
  minutes,
  shadowFlow,
} from '../apps/mobile/src/features/checkIn/__tests__/classGym';
import { expect, expectAccessible, test } from './support';

test.use({ backendOptions: { env: { DEMO: 'true' } } });

const NOON = { at: minutes(-360) };

test('Acceptance check 3: a reserved bag is greyed out for other members', async ({
  backend,
  openPhone,
}) => {
  const { ann, bob, classId, annsView } = await classGym(backend, [heavyHitters()], NOON);
  const other = await openPhone({ member: bob, path: `/app/classes/${classId}/bags` });
  await expect(other.page.getByRole('radio', { name: 'Bag 7' })).toBeEnabled();

  const { page } = await openPhone({ member: ann });
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByText('12 free bags')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Reserve Heavy Hitters' }).click();
  await page.getByRole('radio', { name: 'Bag 7' }).click();
  await page.getByRole('button', { name: 'Reserve bag 7' }).click();

  await expect(page.getByText('Bag 7 is yours.')).toBeVisible();
  expect((await annsView()).reservation).toMatchObject({ status: 'reserved', bagNumber: 7 });
  await expect(other.page.getByRole('radio', { name: 'Bag 7, taken' })).toBeDisabled();
  await expectAccessible(other.page);
});

test('Acceptance check 4: the first on the waitlist is promoted and told', async ({
  backend,
  openPhone,
}) => {
  const { ann, bob, classId, annsView } = await classGym(
    backend,
    [heavyHitters({ capacity: 1 })],
    NOON,
  );
  await bob.post('/reservations', { classId });
  const { page } = await openPhone({ member: ann, path: '/app/schedule' });
  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await expect(page.getByRole('button', { name: 'Waitlist #1' })).toBeVisible();
  expect((await annsView()).reservation).toMatchObject({ status: 'waitlisted', position: 1 });

  const other = await openPhone({ member: bob, path: `/app/classes/${classId}/bags` });
  await other.page.getByRole('button', { name: 'Cancel reservation' }).click();
  await other.page.getByRole('dialog').getByRole('button', { name: 'Cancel reservation' }).click();

  await expect(page.getByRole('alert')).toContainText("You're in: Heavy Hitters");
  await expect(page.getByRole('button', { name: 'Check in by 5:45 pm' })).toBeVisible();
  await expect.poll(() => backend.mail.mailTo('ann@example.com')).toHaveLength(1);
});

test("Acceptance check 5: a tap on the reserved bag's tag checks in", async ({
  backend,
  openPhone,
}) => {
  const { ann, classId, bagId, annsView } = await classGym(backend, [heavyHitters()]);
  await ann.post('/reservations', { classId, bagId: await bagId(7) });
  const { page } = await openPhone({ member: ann });
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('button', { name: 'Hold phone to bag tag' }).click();
  await expect(page.getByText("You're checked in to Heavy Hitters, on bag 7.")).toBeVisible();
  expect((await annsView()).reservation.status).toBe('checkedIn');
  await expectAccessible(page);
});

test('Acceptance check 6: a no-bag class without a monitor counts in full', async ({
  backend,
  openPhone,
}) => {
  const { ann } = await classGym(backend, [shadowFlow(), engineRoom()], { reservations: false });
  const { page } = await openPhone({ member: ann });
  await page.getByRole('button', { name: '1 other class is open' }).click();
  await page.getByRole('radio', { name: 'Shadow Flow' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Check in to Shadow Flow' }).click();
  await page.getByRole('button', { name: 'Open class' }).click();
  await expect(page.getByRole('button', { name: 'Leave class' })).toBeVisible();

  await backend.setTime(minutes(-5));
  await expect(page.getByText('No-bag · Wed 20 Jan, 5:10 pm · 45 min')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Active min\D+45\b/ })).toBeVisible();
});

test('staff add a member whose phone died', async ({ backend, openPhone }) => {
  const { coach, classId, annsView } = await classGym(backend, [engineRoom()], { at: minutes(60) });
  const { page } = await openPhone({ member: coach, path: `/app/classes/${classId}/attendees` });
  await page.getByRole('textbox', { name: 'Add a member' }).fill('ann');
  await page.getByRole('button', { name: 'Add Ann Okafor' }).click();
  await expect(page.getByText('Added by Dana Reyes')).toBeVisible();
  expect((await annsView()).workoutId).not.toBeNull();
  await expectAccessible(page);
});
