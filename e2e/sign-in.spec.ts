import { aBagWorkout, aMember, expect, expectAccessible, signInByEmail, test } from './support';

const LAST_NIGHT = '2027-01-19T23:00:00Z';
const NO_CLASSES = 'Take your first class to see your stats.';

test('Acceptance check 1: an unknown email is told to ask the front desk, and gets no code', async ({
  backend,
  gym,
  openPhone,
}) => {
  await gym.feed({ members: [aMember('sam')] });
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill('stranger@example.com');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText(
    'No gym account uses this email; ask your front desk.',
  );
  expect(await backend.mail.mailTo('stranger@example.com')).toEqual([]);
  await expectAccessible(page);
});

test('Acceptance check 2: a new member signs in with the mailed code and sees the empty Home', async ({
  backend,
  gym,
  openPhone,
}) => {
  await gym.feed({ members: [aMember('sam', { birthDate: null })] });
  const { page } = await openPhone();
  await page.getByRole('textbox', { name: 'Email' }).fill('Sam@Example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
  await page.keyboard.type(await backend.mail.latestCode('sam@example.com'));
  await page.getByRole('checkbox', { name: 'I am 13 or older' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText(NO_CLASSES)).toBeVisible();
  await expectAccessible(page);
});

test('a first sign-in finds past classes, and signing out leaves none for the next person', async ({
  backend,
  gym,
  openPhone,
}) => {
  await gym.feed({
    members: [aMember('sam'), aMember('kit')],
    ...aBagWorkout('sam', 'c1', LAST_NIGHT),
  });
  const { page, network } = await openPhone();
  await signInByEmail(page, backend, 'sam@example.com');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByRole('button', { name: 'Heavy Hitters' })).toBeVisible();

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

  network.cut();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toMatch(/Heavy Hitters|sam@example|Token/);

  network.restore();
  await signInByEmail(page, backend, 'kit@example.com');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText(NO_CLASSES)).toBeVisible();
});
