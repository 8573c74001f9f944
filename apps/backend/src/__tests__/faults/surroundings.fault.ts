import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';

import { CLOSE_CODES } from '@gym/core/contracts/stream';

import { httpClient } from '../support/client';
import { freePort, runCommand } from '../support/commands';
import { deploy, type Deployment } from '../support/deployment';
import { aMember } from '../support/records';
import { openBareSocket, openSocket } from '../support/socketClient';

const MEGABYTE = 1024 * 1024;
const GOING_AWAY = 1001;
const TOO_BIG = 1009;
const NOT_UTF8 = 1007;
const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

let site: Deployment;
let token: string;
beforeAll(async () => {
  site = await deploy();
  await site.feed({ members: [aMember('m1'), aMember('m2')] });
  token = await site.signIn('m1');
});
afterAll(() => site.remove());
afterEach(async () => expect((await httpClient(site.url, token).get('/me')).status).toBe(200));

it('refuses a second process on the same data folder', async () => {
  expect(await runCommand(['serve'], { env: site.env })).toEqual({
    code: 1,
    output: expect.stringContaining('Another process is using the data folder'),
  });
});

describe('bodies', () => {
  async function post(path: string, body: string | Buffer, type = 'application/json') {
    const bearer = path === '/feed' ? site.feedKey : token;
    const response = await fetch(site.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${bearer}`, 'content-type': type },
      body,
    });
    return { status: response.status, body: await response.json() };
  }
  const refusal = (status: number) => ({
    status,
    body: expect.objectContaining({ code: expect.any(String), requestId: expect.any(String) }),
  });

  it.each(['/feed', '/auth/verify', '/checkins'])(
    '%s refuses malformed and deeply nested JSON',
    async (path) => {
      for (const body of [
        '{"members": [',
        'null',
        '"text"',
        Buffer.from([0xff, 0xfe, 0]),
        nested(30_000),
      ]) {
        expect(await post(path, body)).toEqual(refusal(400));
      }
      expect(await post(path, '<xml/>', 'application/xml')).toEqual(refusal(415));
    },
  );

  it.each([
    ['/feed', 5 * MEGABYTE + 1],
    ['/auth/verify', MEGABYTE],
  ])('%s refuses %d bytes without waiting for them', async (path, bytes) => {
    const socket = net.connect(Number(new URL(site.url).port), '127.0.0.1');
    const headers = [
      `POST ${path} HTTP/1.1`,
      'Host: localhost',
      `Authorization: Bearer ${site.feedKey}`,
      'Content-Type: application/json',
      `Content-Length: ${bytes}`,
    ];
    socket.write(`${headers.join('\r\n')}\r\n\r\n{`);
    expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413/);
    socket.destroy();
  });

  it('/feed accepts no record that is nested a million deep', async () => {
    const { status, body } = await post(
      '/feed',
      `{"members": [{"id": "m3", "name": ${nested(1_000_000)}}]}`,
    );
    expect(status === 400 || (status === 200 && body.rejected.length === 1)).toBe(true);
  });
});

describe.each(['before', 'after'])('frames %s the auth frame', (when) => {
  const unreadable = when === 'after' ? CLOSE_CODES.badFrame : CLOSE_CODES.unauthorized;
  it.each([
    ['an oversized one', 'x'.repeat(2 * MEGABYTE), TOO_BIG],
    ['a malformed one', '{"type": ', unreadable],
    ['a deeply nested one', nested(1500), unreadable],
    ['one that is not text', Buffer.from([0xff, 0xfe]), NOT_UTF8],
  ])('%s closes the socket', async (_kind, frame, code) => {
    const { ws, closed } = await (when === 'after'
      ? openSocket(site.url, httpClient(site.url, token))
      : openBareSocket(site.url));
    ws.send(frame, { binary: false });
    expect(await closed).toBe(code);
  });
});

it('finishes a request in progress on SIGTERM, and tells sockets to reconnect', async () => {
  const { closed } = await openSocket(site.url, httpClient(site.url, token));
  const request = http.request(`${site.url}/feed`, {
    method: 'POST',
    // Like a proxy, it keeps its connection open afterwards.
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${site.feedKey}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const stopped = site.server().stop('SIGTERM');
  expect(await closed).toBe(GOING_AWAY);

  request.end(JSON.stringify({ members: [aMember('late')] }));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
  await site.revive();
  await site.signIn('late');
});

describe('the mail server', () => {
  const askForCode = () => site.anonymous.post('/auth/request-code', { email: 'm2@example.com' });
  const unavailable = { status: 503, body: { code: 'mail_unavailable' } };

  it('refusing is told to the member, who signs in once it is back', async () => {
    site.mail.refuse(true);
    expect(await askForCode()).toMatchObject(unavailable);
    site.mail.refuse(false);
    await site.signIn('m2');
  });

  it('being down, or answering nothing, is told to the member, and all else works', async () => {
    const port = await freePort();
    await site.kill();
    await site.revive({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    expect(await askForCode()).toMatchObject(unavailable);

    const silent = net.createServer((socket) => socket.on('error', () => undefined).unref());
    await once(silent.listen(port, '127.0.0.1'), 'listening');
    try {
      expect(await askForCode()).toMatchObject(unavailable);
    } finally {
      silent.close();
    }
  });
});
