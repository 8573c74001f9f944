import type { FeedMember } from '@gym/core/contracts/feed';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aBagWorkout, aMember, backendForFile, openApp } from '../../__tests__/support/app';
import { press } from '../../__tests__/support/signIn';
import { currentTokens } from '../../auth/signIn';

const backend = backendForFile();

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);

async function openProfile(record: Partial<FeedMember> = {}, feed = {}) {
  const gym = await backend.addGym();
  await gym.feed({ members: [aMember('m1', { email: null, ...record })], ...feed });
  const member = await gym.member('m1');
  await member.patch('/me', { nickname: 'Iron Sam' });
  const phone = await openApp(backend, { member });
  await press('Profile');
  await screen.findByText('Calories are estimates. This app is not a medical device.');
  return { gym, member, phone };
}

test('keeps a refused nickname in the field with the reason, and saves a good one', async () => {
  const { gym, member } = await openProfile();
  await gym.feed({ members: [aMember('m2', { email: null })] });
  await (await gym.member('m2')).patch('/me', { nickname: 'Champ' });
  await press(/^Nickname/);
  for (const [typed, reason] of [
    ['ab', 'A nickname has 3 to 20 characters.'],
    ['CHAMP', 'Someone at your gym has that nickname.'],
  ] as const) {
    type('Nickname', typed);
    await press('Save');
    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.getByDisplayValue(typed)).toBeVisible();
  }
  type('Nickname', 'Steel Sam');
  await press('Save');
  expect(await screen.findByText('Other members see Steel Sam')).toBeVisible();
  expect((await member.read('/me')).nickname).toBe('Steel Sam');
});

test('saves the real-name switch at once, and turns it back when that fails', async () => {
  const { member, phone } = await openProfile();
  const flip = (on: boolean) =>
    fireEvent(screen.getByLabelText('Show real name on gym screens'), 'valueChange', on);
  flip(true);
  await waitFor(async () => expect((await member.read('/me')).showRealName).toBe(true));
  phone.network.fail('PATCH /me', 500);
  flip(false);
  await screen.findByText('The server had a fault.');
  expect(await screen.findByText('Other members see Person m1')).toBeVisible();
});

test('moves the zones with a birth year, and takes a weight with a decimal comma', async () => {
  const { member } = await openProfile({ birthDate: null });
  expect(screen.getByText(/^We assume you are 35/)).toBeVisible();
  await press(/^Birth year/);
  type('Birth year', '1997');
  await press('Save');
  expect(await screen.findByLabelText('Zone 2 starts at 138 beats a minute')).toBeVisible();

  await press(/^Weight/);
  type('Weight in kg', '7');
  await press('Save');
  expect(await screen.findByText('Enter a weight from 30 to 300 kg.')).toBeVisible();
  type('Weight in kg', '71,5');
  await press('Save');
  await button(/71\.5 kg/);
  await press(/^Sex/);
  await press('Female', 'radio');
  await waitFor(() => expect(screen.queryByText('Not set')).toBeNull());
  expect(await member.read('/me')).toMatchObject({ weightKg: 71.5, sex: 'female' });
});

test('offers staff tools and rewards only while the gym says so', async () => {
  const { gym } = await openProfile();
  expect(screen.queryByRole('button', { name: /^(Run a class|Rewards|Birth year)/ })).toBeNull();
  await gym.feed({
    settings: { features: { rewards: true } },
    members: [aMember('m1', { email: null, role: 'staff' })],
  });
  await button(/^Run a class/);
  await button('Your points and what they buy');
});

test('lists bests and badges, and opens the class behind a best', async () => {
  await openProfile({}, aBagWorkout('m1', 'c1', '2027-01-18T23:00:00Z'));
  await press(/^Bests and badges/);
  expect(await screen.findByText('First class')).toBeVisible();
  await waitFor(() => expect(screen.getAllByText('18 Jan')).toHaveLength(6));
  await press('18 power points');
  expect(await screen.findByText('Heavy Hitters')).toBeVisible();
});

test('exports, shares the file once it is ready, and keeps its link off the phone', async () => {
  const { phone } = await openProfile();
  await press(/^Export my data/);
  await waitFor(() => expect(phone.network.requests).toContain('POST /me/export'));
  await screen.findByText('Preparing your export');
  await waitFor(async () => {
    await backend.advance(0);
    screen.getByText('Made 20 Jan · kept until 27 Jan');
  });
  phone.devices.sharing.failing = true;
  await press(/^Download my data/);
  await screen.findByText("The file couldn't be downloaded. Try again.");
  phone.devices.sharing.failing = false;
  await press(/^Download my data/);
  await waitFor(() => expect(phone.devices.sharing.shared).toHaveLength(1));
  expect(phone.devices.sharing.shared[0]?.url).toContain(`${phone.network.url}/exports/`);

  await phone.leaveApp();
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(kept)).not.toContain('/exports/');
});

test('opens diagnostics on the seventh tap, and shares nothing secret or personal', async () => {
  const { member, phone } = await openProfile({ email: 'sam@example.com' });
  for (let taps = 0; taps < 6; taps += 1) await press(/^Version/);
  expect(screen.queryByText('Diagnostics')).toBeNull();
  await press(/^Version/);
  await screen.findByText(/^Answered in/);
  await press('Share report');
  await waitFor(() => expect(phone.devices.sharing.shared).toHaveLength(1));
  const report = phone.devices.sharing.shared[0]?.text;
  expect(report).toContain(member.id);
  const { accessToken, refreshToken } = currentTokens()!;
  for (const secret of [accessToken, refreshToken, 'sam@example.com', 'Person m1', 'Iron Sam']) {
    expect(report).not.toContain(secret);
  }
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await press(/^Delete account/);
    await screen.findByText('Delete your account?');
    type('Your nickname', 'Iron');
    expect(await button('Delete my account')).toBeDisabled();
    type('Your nickname', 'iron sam ');
    await press('Delete my account');
  }

  test('needs the nickname, then signs out and wipes the phone', async () => {
    const { member, phone } = await openProfile();
    await confirmDeletion();
    expect(await screen.findByText('Your account was deleted.')).toBeVisible();
    expect((await member.get('/me')).status).toBe(401);
    expect(phone.devices.secrets.stored.size).toBe(0);
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => !key.startsWith('app.'))).toEqual([]);
  });

  test('says so even when the reply is lost', async () => {
    const { phone } = await openProfile();
    phone.network.fail('DELETE /me', 'dropReply');
    await confirmDeletion();
    expect(await screen.findByText('Your account was deleted.')).toBeVisible();
  });

  test('leaves the member signed in, and says why, when the server fails', async () => {
    const { member, phone } = await openProfile();
    phone.network.fail('DELETE /me', 500);
    await confirmDeletion();
    expect(await screen.findByText('The server had a fault.')).toBeVisible();
    expect((await member.get('/me')).status).toBe(200);
  });
});
