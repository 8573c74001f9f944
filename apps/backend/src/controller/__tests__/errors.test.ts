import { aMember } from '../../__tests__/support/records';
import { backendForFile } from '../../__tests__/support/testBackend';

const backend = backendForFile();

function postRaw(body: string, headers: Record<string, string> = {}) {
  return fetch(`${backend.url}/auth/request-code`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

test.each([
  ['broken JSON', '{"email":', {}, 400, 'invalid_request'],
  ['no body', '', {}, 400, 'invalid_request'],
  ['a poisoned prototype', '{"__proto__":{"a":1}}', {}, 400, 'invalid_request'],
  [
    'a form',
    'email=a@b.c',
    { 'content-type': 'application/x-www-form-urlencoded' },
    415,
    'unsupported_media_type',
  ],
  ['too large a body', JSON.stringify({ email: 'a'.repeat(70_000) }), {}, 413, 'body_too_large'],
])('%s gets the error envelope', async (_name, body, headers, status, code) => {
  const response = await postRaw(body, headers);
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code,
    message: expect.any(String),
    requestId: response.headers.get('x-request-id'),
  });
});

test.each([
  ['/nowhere', 404],
  ['/%zz', 400],
])('the path %s gets the error envelope', async (path, status) => {
  expect(await backend.anonymous.get(path)).toMatchObject({
    status,
    body: { code: expect.any(String), requestId: expect.any(String) },
  });
});

test("a caller's request id is used in the answer and the log, unless it is malformed", async () => {
  expect(
    (await postRaw('{}', { 'x-request-id': 'phone-request-1' })).headers.get('x-request-id'),
  ).toBe('phone-request-1');
  expect(backend.logLines.join()).toContain('phone-request-1');
  expect((await postRaw('{}', { 'x-request-id': '<b>' })).headers.get('x-request-id')).toMatch(
    /^[\da-f-]{36}$/,
  );
});

test('answers carry security headers, and no other origin may read them', async () => {
  const { headers } = await fetch(`${backend.url}/health`, {
    headers: { origin: 'https://elsewhere.example' },
  });
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('the server says that it is up and ready', async () => {
  expect(await backend.anonymous.read('/health')).toEqual({ status: 'up' });
  expect(await backend.anonymous.read('/ready')).toEqual({ status: 'ready' });
});

test("a database failure is a logged 500 that holds none of the member's data", async () => {
  const gym = await backend.addGym();
  await backend.ctx.database.executeSql(
    "alter table members add constraint refuses check (real_name not like 'Secret%')",
  );
  const { status, body } = await gym.server.post('/feed', {
    members: [aMember('hidden-id', { name: 'Secret Person' })],
  });
  expect([status, body.code]).toEqual([500, 'internal_error']);

  const failure = backend.logLines.find((line) => line.includes('request failed'));
  expect(JSON.parse(failure!)).toMatchObject({
    reqId: body.requestId,
    route: '/feed',
    err: { cause: { code: '23514' } },
  });
  expect(JSON.stringify([body, backend.logLines])).not.toMatch(/Secret|hidden-id|1996-05-01/);
});
