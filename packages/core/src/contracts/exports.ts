import { z } from 'zod';

import { id, instant } from './common';
import { endpoint } from './endpoint';

export const EXPORT_LIFETIME_DAYS = 7;
export const EXPORT_FILE_NAME = 'my-gym-data.json';

export const exportJob = z.object({
  id,
  userId: id,
  status: z.enum(['queued', 'ready', 'failed']),
  /** Once ready. Whoever holds this link can download the file, so it needs no token. */
  fileUrl: z.string().nullable(),
  /** The same link without its origin, for a client that has its own address for the server. */
  filePath: z.string().nullable(),
  requestedAt: instant,
  expiresAt: instant,
});
export type ExportJob = z.infer<typeof exportJob>;

export const requestExport = endpoint({
  method: 'POST',
  path: '/me/export',
  summary: 'Start an export, or get the one that is under way. 429 `rate_limited`',
  access: 'member',
  status: 202,
  response: exportJob,
});

export const getLatestExport = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: "The member's newest export that has not expired, or null",
  access: 'member',
  response: exportJob.nullable(),
});
