import { CLOSE_CODES, HEARTBEAT_MS } from '@gym/core/contracts/stream';

import { online } from '../../api/online';
import { renewAccess } from '../../api/refresh';
import { setServerAddress } from '../../api/serverAddress';
import { serverNow } from '../../api/serverTime';
import { resumeSignIn } from '../../auth/signIn';
import { LiveSocket } from '../LiveSocket';
import { installTransport, type TransportEvents } from '../transport';

jest.mock('../../api/connection');
jest.mock('../../api/refresh', () => ({ renewAccess: jest.fn(async () => undefined) }));

const SERVER_TIME = '2027-01-20T17:00:00Z';

let links: (TransportEvents & { url: string; sent: any[] })[];
let seqs: number[];
let statuses: string[];
let socket: LiveSocket;

const link = () => links.at(-1)!;
const serverSends = (frame: object) => link().onMessage(JSON.stringify(frame));
const pong = () => serverSends({ type: 'pong', data: { serverTime: SERVER_TIME } });

beforeEach(() => {
  jest.useFakeTimers();
  [links, seqs, statuses] = [[], [], []];
  setServerAddress('https://gym.example');
  online.set(true);
  resumeSignIn({ userId: 'u1', accessToken: 'access', refreshToken: 'refresh' });
  installTransport((url, events) => {
    const sent: any[] = [];
    links.push({ ...events, url, sent });
    return { send: (text) => sent.push(JSON.parse(text)), close: () => undefined };
  });
  socket = new LiveSocket({
    classId: 'c1',
    onFrame: ({ seq }) => seqs.push(seq),
    onStatus: (status) => statuses.push(status),
  });
  link().onOpen();
  pong();
});
afterEach(() => socket.close());

test("the token goes in the first frame, never the address, and the pong sets the server's time", () => {
  expect(link().url).toBe('wss://gym.example/live?classId=c1');
  expect(link().sent[0]).toEqual({ type: 'auth', token: 'access' });
  expect(serverNow()).toBe(Date.parse(SERVER_TIME));
});

test('after a drop it asks for what it missed, and ignores the old connection', () => {
  serverSends({ seq: 7, type: 'stat', data: {} });
  const old = link();
  old.onClose(1006);
  jest.advanceTimersByTime(500);
  expect(link().url).toBe('wss://gym.example/live?classId=c1&since=7');
  old.onMessage(JSON.stringify({ seq: 99, type: 'stat', data: {} }));
  serverSends({ seq: 8, type: 'stat', data: {} });
  expect(seqs).toEqual([7, 8]);
  expect(statuses).toEqual(['open', 'reconnecting', 'open']);
});

test('each failure waits longer than the last, up to a limit', () => {
  const waits = Array.from({ length: 8 }, () => {
    const startMs = Date.now();
    link().onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  });
  expect(waits[4]).toBeGreaterThan(waits[0]! * 4);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);
});

test('a connection that goes silent is given up', () => {
  jest.advanceTimersByTime(HEARTBEAT_MS);
  pong();
  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect(statuses).toEqual(['open']);
  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect(statuses).toEqual(['open', 'reconnecting']);
});

test('it rests while offline and connects as soon as the network is back', () => {
  online.set(false);
  jest.advanceTimersByTime(60_000);
  expect(links).toHaveLength(1);
  online.set(true);
  expect(links).toHaveLength(2);
});

test('a refused token is renewed, and a forbidden class is not tried again', () => {
  link().onClose(CLOSE_CODES.unauthorized);
  expect(renewAccess).toHaveBeenCalledWith('access');
  jest.advanceTimersByTime(500);
  link().onClose(CLOSE_CODES.forbidden);
  jest.advanceTimersByTime(60_000);
  expect(links).toHaveLength(2);
  expect(statuses.at(-1)).toBe('forbidden');
});

test('a frame that is not JSON is skipped', () => {
  link().onMessage('{oops');
  serverSends({ seq: 1, type: 'stat', data: {} });
  expect(seqs).toEqual([1]);
});
