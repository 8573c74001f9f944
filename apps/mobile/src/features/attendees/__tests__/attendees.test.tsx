import { screen, userEvent } from '@testing-library/react-native';

import { backendForFile, openApp } from '../../../__tests__/support/app';
import { press } from '../../../__tests__/support/signIn';
import { classGym, engineRoom, minutes } from '../../checkIn/__tests__/classGym';

const backend = backendForFile();

async function afterTheClass(minute: number) {
  const setting = await classGym(backend, [engineRoom()], { at: minutes(minute) });
  await setting.gym.feed({ attendance: [{ classId: 'engine', memberId: 'bob' }] });
  const phone = await openApp(backend, { member: setting.coach });
  phone.navigate('Attendees', { classId: setting.classId });
  await screen.findByText('Bob Lindqvist');
  return setting;
}

test('staff add a member from the roster and remove another, and the list says who did', async () => {
  const { annsView } = await afterTheClass(60);
  await userEvent.type(screen.getByLabelText('Add a member'), 'oka');
  await press('Add Ann Okafor');
  await screen.findByText(/Added by Dana Reyes, 7:00 pm/);
  expect((await annsView()).workoutId).not.toBeNull();

  await press('Remove Bob Lindqvist');
  await press('Remove from class');
  await screen.findByText(/Removed by Dana Reyes/);
});

test("staff correct the class's real times, with a bad one explained in place", async () => {
  const { bob } = await afterTheClass(90);
  await press(/6:00 pm to 6:45 pm/);
  const retype = async (text: string) => {
    await userEvent.clear(screen.getByLabelText('Ended'));
    await userEvent.type(screen.getByLabelText('Ended'), text);
    await press('Save times');
  };
  await retype('soon');
  await screen.findByText('Enter a time like 6:05 pm.');
  await retype('6:55');
  await screen.findByText('6:00 pm to 6:55 pm');
  expect((await bob.read('/workouts?range=all')).items[0].activeMin).toBe(55);
});

test('after 7 days the list can only be read', async () => {
  await afterTheClass(8 * 24 * 60);
  await screen.findByText(/until 7 days after the class/);
  expect(screen.queryByRole('button', { name: /Remove|pm to/ })).toBeNull();
});
