import { MINUTE_MS } from '@gym/core/rules/time';

import type { Answer } from '../../__tests__/support/client';
import { POSTGRES_URL } from '../../__tests__/support/databases';
import { aMember } from '../../__tests__/support/records';
import { backendForFile } from '../../__tests__/support/testBackend';

const backend = backendForFile();

it('stops one member on one route after about 600 writes, on every instance, for a minute', async () => {
  const gym = await backend.addGym();
  await gym.feed({ members: [aMember('ann'), aMember('bob')] });
  const otherUrl = POSTGRES_URL ? await backend.addInstance() : backend.url;
  const [ann, annElsewhere] = [await gym.member('ann'), await gym.member('ann', otherUrl)];

  const answers: Answer[] = [];
  for (let turn = 0; turn < 330; turn += 1) {
    answers.push(await ann.patch('/me', {}), await annElsewhere.patch('/me', {}));
  }
  const statuses = answers.map(({ status }) => status);
  expect(new Set(statuses.slice(0, 600))).toEqual(new Set([200]));
  expect(new Set(statuses.slice(640))).toEqual(new Set([429]));
  expect(answers.at(-1)?.headers.get('retry-after')).toBe('60');

  expect((await ann.get('/me')).status).toBe(200);
  expect((await ann.post('/me/export')).status).toBe(202);
  expect((await (await gym.member('bob')).patch('/me', {})).status).toBe(200);
  await backend.advance(MINUTE_MS);
  expect((await ann.patch('/me', {})).status).toBe(200);
}, 120_000);
