import { DAY_MS } from '@gym/core/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { aClass, backendForFile, openApp, type Phone } from '../../../__tests__/support/app';
import { RETRY_AFTER_SEC } from '../../../__tests__/support/network';
import { storedSignIn, type RemoteMember } from '../../../__tests__/support/remoteBackend';
import { serverNow } from '../../../api/serverTime';
import { beginSignIn, endSignIn } from '../../../auth/signIn';
import { recordReading, sendUnsentReadings } from '../../../data/unsentReadings';
import { classDay, expectStored, pairStrap, recording, storedBpm } from './classDay';

// Its clock is weeks from this machine's, so a reading stamped in phone time would never count.
const backend = backendForFile({ ticking: true });

async function recordingClass() {
  const day = await classDay(backend);
  await day.control('start');
  await backend.advance(10_000);
  const phone = await openApp(backend, { member: day.member });
  await pairStrap(phone);
  await recording(phone);
  return { ...day, phone, upload: `POST /classes/${day.classId}/heart-rate` };
}

type Day = Awaited<ReturnType<typeof recordingClass>>;

const beat = (phone: Phone, bpm: number, contact?: 'lost') =>
  act(async () => phone.devices.bluetooth.beat(bpm, contact));

async function endClass({ control }: Day) {
  await backend.advance(5000);
  await control('end');
}

const expectWorkout = (member: RemoteMember, figures: object) =>
  waitFor(async () => expect((await member.read('/workouts')).items).toMatchObject([figures]));

/** Leaves a reading of 150 on the phone that the server has not had. */
async function withUnsentReading() {
  const day = await recordingClass();
  day.phone.network.fail(day.upload, 503);
  await beat(day.phone, 150);
  await expectStored([150]);
  return day;
}

describe('recording a class', () => {
  it('goes on in the background, leaves out bad readings, and stops after the end', async () => {
    const day = await recordingClass();
    await day.phone.leaveApp();
    await beat(day.phone, 150);
    await beat(day.phone, 200, 'lost');
    await beat(day.phone, 255);
    await beat(day.phone, 0);
    await endClass(day);
    await day.phone.returnToApp();

    await expectWorkout(day.member, { avgHr: 150, maxHr: 150 });
    await recording(day.phone, false);
    await expectStored([]);
  });

  it('starts with the check-in and stops when it is undone', async () => {
    const { gym, classId } = await classDay(backend);
    const member = await gym.member('m2');
    const phone = await openApp(backend, { member });
    await pairStrap(phone);
    await recording(phone, false);

    await member.post('/checkins', { classId });
    await recording(phone);
    await member.delete(`/classes/${classId}/checkin`);
    await recording(phone, false);
  });

  it('carries on in an app that is killed and reopened offline, then revises the workout', async () => {
    const day = await recordingClass();
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).toContain('classes'),
    );
    day.phone.network.cut();
    await beat(day.phone, 140);
    await expectStored([140]);
    await day.phone.restart();
    await recording(day.phone);
    await waitFor(async () => {
      await beat(day.phone, 180);
      expect(await storedBpm()).toContain(180);
    });

    await endClass(day);
    await expectWorkout(day.member, { maxHr: null });
    day.phone.network.restore();
    await expectWorkout(day.member, { maxHr: 180 });
    await expectStored([]);
  });

  it('stops by itself on a phone that never hears of the end', async () => {
    const { phone } = await recordingClass();
    phone.network.fail('GET /classes/current', 500);
    await backend.advance(80 * 60_000);
    await phone.returnToApp();
    await recording(phone, false);
  });

  it('keeps the background service through Bluetooth going off, and records again after', async () => {
    const { phone, upload } = await recordingClass();
    const { bluetooth } = phone.devices;
    phone.network.fail(upload, 503);
    act(() => bluetooth.setState('off'));
    expect([bluetooth.followed, bluetooth.backgroundHolds.size]).toEqual([false, 1]);
    act(() => bluetooth.setState('ready'));
    await beat(phone, 133);
    await expectStored([133]);
  });
});

describe('unsent readings', () => {
  it.each([500, 400, 404, 'dropReply'] as const)(
    'stay after the fault %s, and go once it clears',
    async (fault) => {
      const { phone, upload } = await withUnsentReading();
      phone.network.fail(upload, fault);
      await sendUnsentReadings();
      await expectStored([150]);
      phone.network.restore();
      expect(await sendUnsentReadings()).toBe(0);
      await expectStored([]);
    },
  );

  it('go in batches, not one by one', async () => {
    const { phone, upload, classId } = await recordingClass();
    const now = Math.floor(serverNow() / 1000);
    for (let ago = 0; ago < 4000; ago += 1) await recordReading(classId, [now - ago, 150]);
    expect(await sendUnsentReadings()).toBe(0);
    expect(phone.network.requests.filter((request) => request === upload).length).toBeLessThan(20);
  });

  it('wait for as long as a 429 asks', async () => {
    const { phone, upload } = await withUnsentReading();
    phone.network.fail(upload, 429);
    await sendUnsentReadings();
    phone.network.restore();
    expect(await sendUnsentReadings()).toBe(1);

    await backend.advance((RETRY_AFTER_SEC + 60) * 1000);
    await phone.returnToApp();
    await expectStored([]);
  });

  it('outlast a mistaken removal and a restart, and count once staff put it right', async () => {
    const day = await withUnsentReading();
    const attendee = `/classes/${day.classId}/attendees/${day.member.id}`;
    await endClass(day);
    await day.coach.delete(attendee);
    day.phone.network.restore();
    await sendUnsentReadings();
    await backend.advance(6 * DAY_MS);
    await day.phone.restart();
    await screen.findByText('Take your first class to see your stats.');
    await sendUnsentReadings();
    await expectStored([150]);

    await day.coach.put(attendee, {});
    await day.phone.returnToApp();
    await expectWorkout(day.member, { maxHr: 150 });
    await expectStored([]);
  });

  it('are not sent again and again while refused, and hold up no others', async () => {
    const { phone, gym, classId } = await recordingClass();
    await gym.feed({ classes: [aClass('other', await backend.now())] });
    const otherId = await gym.classId('other');
    const now = Math.floor(serverNow() / 1000);
    for (let ago = 0; ago < 200; ago += 1) await recordReading(otherId, [now - ago, 120]);
    expect(await sendUnsentReadings()).toBeGreaterThan(0);
    const tries = () => phone.network.requests.filter((name) => name.includes(otherId)).length;
    const triesSoFar = tries();

    await recordReading(classId, [now, 161]);
    await waitFor(async () => expect(await storedBpm()).not.toContain(161), { timeout: 40_000 });
    expect(tries()).toBe(triesSoFar);
    expect(await storedBpm()).toHaveLength(200);
  });

  it('are not lost to one that a wrong clock stamped', async () => {
    const day = await withUnsentReading();
    await recordReading(day.classId, [Math.floor((serverNow() + 5 * DAY_MS) / 1000), 99]);
    day.phone.network.restore();
    expect(await sendUnsentReadings()).toBe(0);
    await endClass(day);
    await expectWorkout(day.member, { maxHr: 150 });
  });

  it('are given up once they have been refused for a month', async () => {
    const { phone, gym } = await withUnsentReading();
    await gym.feed({ attendance: [{ classId: 'c1', memberId: 'm1', removed: true }] });
    await backend.advance(31 * DAY_MS);
    phone.network.restore();
    await phone.returnToApp();
    await waitFor(async () => {
      await sendUnsentReadings();
      expect(await storedBpm()).toEqual([]);
    });
  });

  it('are still sent when the phone is too full to store them', async () => {
    const day = await recordingClass();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await recordReading(day.classId, [Math.floor(serverNow() / 1000), 161]);
    await sendUnsentReadings();
    await endClass(day);
    await expectWorkout(day.member, { maxHr: 161 });
    expect(day.phone.devices.crashes.reported).toHaveLength(1);
  });

  it('outlast a damaged row beside them', async () => {
    const day = await withUnsentReading();
    await day.phone.quit();
    await AsyncStorage.setItem(`readings.${day.member.id}.${day.classId}.1`, '[[1,');
    day.phone.network.restore();
    await day.phone.launch();
    await endClass(day);
    await expectWorkout(day.member, { maxHr: 150 });
    await expectStored([]);
  });

  describe('after a refused refresh', () => {
    async function signInAgain({ phone }: Day, member: RemoteMember) {
      act(() => endSignIn('refused'));
      await screen.findByRole('button', { name: 'Send code' });
      await expectStored([150]);
      phone.network.restore();
      const credentials = await storedSignIn(member);
      await act(() => beginSignIn(credentials));
      await expectStored([]);
    }

    it('are sent when their owner signs in again', async () => {
      const day = await withUnsentReading();
      await signInAgain(day, day.member);
      await endClass(day);
      await expectWorkout(day.member, { maxHr: 150 });
    });

    it('are dropped, not sent, when a classmate signs in', async () => {
      const day = await withUnsentReading();
      await day.gym.feed({ attendance: [{ classId: 'c1', memberId: 'm2' }] });
      const classmate = await day.gym.member('m2');
      await signInAgain(day, classmate);
      await recording(day.phone, false);
      await endClass(day);
      await expectWorkout(classmate, { maxHr: null });
    });
  });
});
