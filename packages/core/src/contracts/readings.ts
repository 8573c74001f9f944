import { z } from 'zod';

import { idParams, instant } from './common';
import { endpoint } from './endpoint';

const DAY_SEC = 86_400;

/** `[second, bpm]`, counted from `from`. An impossible bpm is accepted and counts as no reading. */
export const heartRateBatch = z.object({
  from: instant,
  samples: z.array(z.tuple([z.number().min(-DAY_SEC).max(DAY_SEC), z.number()])).max(DAY_SEC),
});
export type HeartRateBatch = z.infer<typeof heartRateBatch>;

/** `[ms, force, score]`, counted from `from`. */
export const strikeBatch = z.object({
  from: instant,
  hits: z
    .array(
      z.tuple([
        z
          .number()
          .min(-DAY_SEC * 1000)
          .max(DAY_SEC * 1000),
        z.number().min(0).max(1_000_000),
        z.number().min(0).max(10_000),
      ]),
    )
    .max(DAY_SEC),
});
export type StrikeBatch = z.infer<typeof strikeBatch>;

export const sendHeartRate = endpoint({
  method: 'POST',
  path: '/classes/:id/heart-rate',
  summary: "The phone's readings for a class that the member attends, else 403 `not_attending`",
  access: 'member',
  params: idParams,
  body: heartRateBatch,
  bodyBytes: 1024 * 1024,
});
