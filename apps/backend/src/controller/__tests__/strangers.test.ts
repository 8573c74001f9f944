import { backendForFile } from '../../__tests__/support/testBackend';

const SITE = 'https://site.example';
const backend = backendForFile({ env: { CORS_ORIGINS: SITE } });

it.each([
  [SITE, SITE],
  ['https://elsewhere.example', null],
])('answers the preflight of %s with the origin %s', async (origin, allowed) => {
  const { headers } = await fetch(`${backend.url}/me`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });
  expect(headers.get('access-control-allow-origin')).toBe(allowed);
});

it('believes no forwarded address unless a proxy is trusted', async () => {
  const askAs = (n: number) =>
    backend.app.inject({
      method: 'POST',
      url: '/auth/request-code',
      headers: { 'x-forwarded-for': `192.0.2.${n}` },
      body: { email: `nobody${n}@example.com` },
    });
  for (let n = 0; n < 60; n += 1) await askAs(n);
  expect((await askAs(61)).statusCode).toBe(429);
});
