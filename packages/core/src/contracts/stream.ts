import { z } from 'zod';

import { id, instant } from './common';

/** The query of `/live`. Without `classId` the socket carries the member's own stream. */
export const socketQuery = z.object({
  classId: id.toLowerCase().optional(),
  since: z.coerce.number().pipe(z.int().min(0)).optional(),
});
export type SocketQuery = z.infer<typeof socketQuery>;

/** A socket's first frame. */
export const authFrame = z.object({ type: z.literal('auth'), token: z.string().max(2048) });

/** Every numbered frame from the server. `seq` only goes up, and `since=<seq>` replays the rest. */
export const serverFrame = z.object({ seq: z.int(), type: z.string(), data: z.unknown() });
export type ServerFrame = z.infer<typeof serverFrame>;

/** Sent as a WebSocket close code. Any other code means: reconnect with backoff. */
export const CLOSE_CODES = {
  badFrame: 4400,
  /** Refresh the token, then reconnect. */
  unauthorized: 4401,
  forbidden: 4403,
  notFound: 4404,
  tooSlow: 4408,
  tooManyFrames: 4429,
} as const;

/**
 * A phone cannot see WebSocket pings, so it sends `{type: "ping"}` this often and gets an unnumbered
 * `{type: "pong", data: {serverTime}}`. Clients that never ask get numbered frames only.
 */
export const HEARTBEAT_MS = 10_000;
export const pingFrame = z.object({ type: z.literal('ping') });
export const pongFrame = z.object({
  type: z.literal('pong'),
  data: z.object({ serverTime: instant }),
});

/** What a `changed` frame on the member's stream can name. The app refetches what it shows of it. */
export const topic = z.enum(['me', 'gym', 'classes', 'workouts', 'compete', 'rewards', 'chat']);
export type Topic = z.infer<typeof topic>;

/**
 * The member's stream carries `workout` (one was added, revised or removed), `changed`, `chat` and
 * `notice` frames. The last two are defined beside their features.
 */
export const workoutFrameData = z.object({
  workoutId: z.string(),
  classId: z.string(),
  change: z.enum(['added', 'revised', 'removed']),
});
export type WorkoutFrameData = z.infer<typeof workoutFrameData>;

export const changedFrameData = z.object({ topics: z.array(topic) });
export type ChangedFrameData = z.infer<typeof changedFrameData>;
