import { AppState } from 'react-native';

import { noteServerTime, restoreServerTime, serverNow } from '../serverTime';

const SERVER = '2027-01-20T17:00:00Z';
const HOUR_MS = 3_600_000;
let wallMs = 0;
let steadyMs = 0;

const sinceServerMs = () => serverNow() - Date.parse(SERVER);
function moveTo(state: 'active' | 'background') {
  AppState.currentState = state;
  serverNow();
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => wallMs);
  jest.spyOn(performance, 'now').mockImplementation(() => steadyMs);
  wallMs = Date.parse('2019-06-01');
  moveTo('active');
  noteServerTime(SERVER, 0);
});

test("it runs on from the server's time, however wrong the phone's clock is", () => {
  wallMs += 5000;
  steadyMs += 5000;
  expect(sinceServerMs()).toBe(5000);
});

test.each([HOUR_MS, -HOUR_MS])("setting the phone's clock by %i ms changes nothing", (jumpMs) => {
  wallMs += 2000 + jumpMs;
  steadyMs += 2000;
  expect(sinceServerMs()).toBe(2000);
});

test('time asleep in a pocket still counts', () => {
  moveTo('background');
  wallMs += HOUR_MS;
  moveTo('active');
  expect(sinceServerMs()).toBe(HOUR_MS);
});

test('a slow answer does not disturb a good estimate, and a contradicting one corrects it', () => {
  wallMs += 4000;
  steadyMs += 4000;
  noteServerTime(SERVER, 5000);
  expect(sinceServerMs()).toBe(4000);
  noteServerTime(SERVER, 100);
  expect(sinceServerMs()).toBe(50);
});

test('the offset survives a restart', async () => {
  await restoreServerTime();
  expect(sinceServerMs()).toBe(0);
});
