import type { FeedClass } from '@gym/core/contracts/feed';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { aClass, aMember, type Phone } from '../../../__tests__/support/app';
import type { RemoteBackend } from '../../../__tests__/support/remoteBackend';

/** A class that starts in five minutes, with `m1` on the gym's list, `m2` not, and a coach. */
export async function classDay(backend: RemoteBackend, plan: Partial<FeedClass> = {}) {
  const gym = await backend.addGym();
  const startsAt = (await backend.now()) + 5 * 60_000;
  await gym.feed({
    members: [aMember('m1'), aMember('m2'), aMember('coach', { role: 'staff' })],
    bags: [6, 7, 8].map((number) => ({ number })),
    classes: [aClass('c1', startsAt, { title: 'Engine Room', ...plan })],
    attendance: [{ classId: 'c1', memberId: 'm1', ...(plan.type === 'bag' && { bag: 7 }) }],
  });
  const [member, coach, classId] = await Promise.all([
    gym.member('m1'),
    gym.member('coach'),
    gym.classId('c1'),
  ]);

  async function control(command: string) {
    const answer = await coach.post(`/classes/${classId}/control`, { command });
    expect(answer.status).toBe(200);
  }
  return { gym, member, coach, classId, control };
}

/** Pairs the scripted strap as a member would, and goes back to Home. */
export async function pairStrap(phone: Phone) {
  phone.navigate('Monitor');
  await userEvent.press(await screen.findByRole('button', { name: 'Pair Scripted strap' }));
  await screen.findByText('Your monitor');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
}

export function recording(phone: Phone, expected = true) {
  const { bluetooth } = phone.devices;
  return waitFor(() => {
    expect([bluetooth.followed, bluetooth.backgroundHolds.size]).toEqual([
      expected,
      Number(expected),
    ]);
  });
}

/** The bpm values that wait in the phone's storage. */
export async function storedBpm(): Promise<number[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('readings.'));
  const rows = await AsyncStorage.multiGet(keys);
  return rows.flatMap(([, row]) => JSON.parse(row ?? '[]').map(([, bpm]: number[]) => bpm));
}

export const expectStored = (bpm: number[]) =>
  waitFor(async () => expect(await storedBpm()).toEqual(bpm));
