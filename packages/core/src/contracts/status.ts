import { z } from 'zod';

import { endpoint } from './endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'The process is up',
  access: 'open',
  response: z.object({ status: z.literal('up') }),
});

export const getReady = endpoint({
  method: 'GET',
  path: '/ready',
  summary: 'The server can serve; 503 `not_ready` otherwise',
  access: 'open',
  response: z.object({ status: z.literal('ready') }),
});

export const getAppConfig = endpoint({
  method: 'GET',
  path: '/app-config',
  summary: 'What the app needs to know before sign-in',
  access: 'open',
  response: z.object({ demo: z.boolean() }),
});
