import type { Page } from '@playwright/test';

import type { DemoDevices } from '../apps/mobile/src/device/browser/demoDevices';
import { aClass, aMember, expect, expectAccessible, test } from './support';

declare const demoDevices: DemoDevices;

test.use({ backendOptions: { env: { DEMO: 'true' } } });

// Each flow drives two browsers.
test.slow();

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const figure = (page: Page, name: string | RegExp) => page.getByRole('group', { name });
const setStrap = (page: Page, bpm: number) =>
  page.evaluate((value) => void (demoDevices.bpm = value), bpm);

test('staff run a circuit class while a member with a strap loses the network and still gets the right summary', async ({
  backend,
  gym,
  openPhone,
}) => {
  await gym.feed({
    members: [aMember('m1'), aMember('coach', { role: 'staff' })],
    classes: [aClass('c1', (await backend.now()) + 5 * MINUTE_MS, { title: 'Engine Room' })],
  });
  const [member, classId] = [await gym.member('m1'), await gym.classId('c1')];
  await member.post('/checkins', { classId });
  const phone = await openPhone({ member, path: `/app/classes/${classId}/live` });
  const staff = await openPhone({ member: await gym.member('coach'), path: '/app/run-class' });
  const { page } = phone;

  await test.step('the member pairs a strap while waiting', async () => {
    await press(page, /No monitor/);
    await setStrap(page, 170);
    await expectAccessible(page);
    await press(page, 'Pair Demo strap');
    await expect(shown(page, 'Connected · 170 bpm')).toBeVisible();
    await press(page, 'Back');
    await expect(shown(page, 'Starts in')).toBeVisible();
  });

  await test.step('staff start, and the figures grow', async () => {
    await press(staff.page, /Engine Room/);
    await press(staff.page, 'Start class');
    await expect(shown(page, 'Round 1 of 9')).toBeVisible();
    await expect(figure(page, 'Heart rate: 170 beats a minute, Zone 4')).toBeVisible();
    // Less than the minute for which a reading holds, so the skipped time is measured too.
    await backend.advance(45_000);
    await Promise.all([phone.returnToApp(), staff.returnToApp()]);
    await expect(page.getByRole('timer')).toHaveText(/^(3:[345]|4:[01])\d$/);
    await expect(figure(page, /^Cardio points: [23]/)).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('the member peaks without network, and staff pause', async () => {
    phone.network.cut();
    await expect(shown(page, 'Reconnecting…')).toBeVisible();
    for (const bpm of [185, 171]) {
      await setStrap(page, bpm);
      await expect(figure(page, `Heart rate: ${bpm} beats`)).toBeVisible();
      await page.waitForTimeout(2000);
    }
    await press(staff.page, 'Pause');
    await expect(staff.page.getByTestId('paused-glow')).toBeVisible();
    await expectAccessible(staff.page);
    await expect(shown(page, /Paused/)).toHaveCount(0);
  });

  await test.step('the member catches up', async () => {
    phone.network.restore();
    await expect(shown(page, 'Paused · Round 1 of 9')).toBeVisible();
    await expect(shown(page, 'Reconnecting…')).toHaveCount(0);
    await expect(page.getByRole('timer')).toHaveText(
      await staff.page.getByRole('timer').innerText(),
    );
  });

  await test.step('staff end the class, and the summary opens by itself', async () => {
    await press(staff.page, 'Resume');
    await press(staff.page, 'End class');
    await staff.page.getByRole('dialog').getByRole('button', { name: 'End class' }).click();
    await expect(shown(page, /peak 185/)).toBeVisible();

    const [{ id, durationSec }] = (await member.read('/workouts')).items;
    const cardioPts = Math.round((2 * durationSec) / 60);
    await expect
      .poll(() => member.read(`/workouts/${id}`))
      .toMatchObject({
        cardioPts,
        maxHr: 185,
        counting: { measuredSec: durationSec, unmonitoredSec: 0 },
      });
    await expect(figure(page, `Cardio points: ${cardioPts}`)).toBeVisible();
  });
});

test('Acceptance check 7: a bag class of 3 rounds ends with its rounds, power points, placement and a new best', async ({
  backend,
  gym,
  openPhone,
}) => {
  const startsAt = await backend.now();
  const plan = { type: 'bag', title: 'Heavy Hitters', rounds: 3, roundSec: 180 } as const;
  const at = (ms: number) => new Date(ms).toISOString();
  await gym.feed({
    members: [aMember('m1'), aMember('m2'), aMember('coach', { role: 'staff' })],
    bags: [6, 7, 8].map((number) => ({ number })),
    classes: [aClass('before', startsAt - DAY_MS, plan), aClass('c1', startsAt, plan)],
    attendance: [
      { classId: 'before', memberId: 'm1', bag: 7 },
      { classId: 'c1', memberId: 'm1', bag: 7 },
      { classId: 'c1', memberId: 'm2', bag: 8 },
    ],
    strikes: [
      { classId: 'before', bag: 7, from: at(startsAt - DAY_MS), hits: [[1000, 300, 1000]] },
    ],
  });
  const [coach, classId] = [await gym.member('coach'), await gym.classId('c1')];
  const phone = await openPhone({
    member: await gym.member('m1'),
    path: `/app/classes/${classId}/live`,
  });
  const room = await openPhone({
    member: coach,
    path: `/app/classes/${classId}/coach`,
    viewport: { width: 844, height: 390 },
  });
  const { page } = phone;
  const from = (await coach.post(`/classes/${classId}/control`, { command: 'start' })).body
    .serverTime;
  const strike = (bag: number, ...hits: [number, number, number][]) =>
    gym.feed({ strikes: [{ classId: 'c1', bag, from, hits }] });

  await backend.advance(400_000);
  await phone.returnToApp();
  await strike(7, [1000, 400, 700], [181_000, 500, 830], [361_000, 420, 500], [362_000, 440, 420]);
  await strike(8, [1000, 600, 4000]);
  await expect(shown(page, 'Round 3 of 3')).toBeVisible();
  await expect(figure(page, 'Impact score: 920, Avg force (N): 430, Impacts: 2')).toBeVisible();
  await expect(figure(page, 'Place: 2nd, of 2')).toBeVisible();
  await expect(figure(room.page, /^Bag 7, .*25 points, 2nd/)).toBeVisible();
  await expect(figure(room.page, 'Bag 6: free')).toBeVisible();
  await expectAccessible(page);
  await expectAccessible(room.page);

  await backend.advance(140_000);
  await expect(shown(page, '3 new personal bests')).toBeVisible();
  // (700 + 830 + 920) ÷ 100 is 24.5, which rounds up.
  await expect(shown(page, /25 power points, up from 10/)).toBeVisible();
  await expect(figure(page, 'Power points: 25')).toBeVisible();
  await expect(figure(page, 'Place: 2nd, of 2 in the room')).toBeVisible();
  await expect(page.getByRole('row').filter({ has: page.getByRole('cell') })).toHaveText([
    /700/,
    /830/,
    /920/,
  ]);
});
