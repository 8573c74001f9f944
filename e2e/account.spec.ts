import { readFile } from 'node:fs/promises';

import { aBagWorkout, aMember, expect, expectAccessible, test } from './support';

const WITH_A_CLASS = {
  settings: { features: { compete: true } },
  members: [aMember('m1'), aMember('m2')],
  ...aBagWorkout('m1', 'c1', '2027-01-18T23:00:00Z'),
};

test('Acceptance check 12: deleting the account signs out and leaves an anonymous row', async ({
  gym,
  openPhone,
}) => {
  await gym.feed(WITH_A_CLASS);
  const member = await gym.member('m1');
  await member.patch('/me', { nickname: 'Iron Sam' });
  const rival = await openPhone({ member: await gym.member('m2') });
  await rival.page.getByRole('tab', { name: 'Compete' }).click();
  await expect(rival.page.getByText('Iron Sam')).toBeVisible();

  const { page } = await openPhone({ member });
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Your nickname' }).fill('Iron Sam');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(rival.page.getByText('Anonymous')).toBeVisible();
  await expect(rival.page.getByText('Iron Sam')).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

test('A member on a small phone changes their nickname and downloads their data', async ({
  gym,
  openPhone,
}) => {
  await gym.feed(WITH_A_CLASS);
  const { page } = await openPhone({
    member: await gym.member('m1'),
    path: '/app/profile',
    viewport: { width: 320, height: 568 },
  });
  const nickname = 'W'.repeat(20);
  await page.getByRole('button', { name: /^Nickname/ }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText(`Other members see ${nickname}`)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Save workouts' })).toBeDisabled();

  await page.getByRole('button', { name: 'Export my data' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('my-gym-data.json');
  const file = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(file.user.nickname).toBe(nickname);
  expect(file.heartRate[0].samples).toHaveLength(540);
  await expectAccessible(page);
});
