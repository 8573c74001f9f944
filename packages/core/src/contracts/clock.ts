import { z } from 'zod';

import { idParams, instant } from './common';
import { endpoint } from './endpoint';

export const classState = z.enum(['scheduled', 'live', 'paused', 'ended']);
export type ClassState = z.infer<typeof classState>;

export const controlCommand = z.enum(['start', 'pause', 'resume', 'skip', 'prev', 'end']);
export type ControlCommand = z.infer<typeof controlCommand>;

/** A class's clock as of `serverTime`. Screens count down from it and never use the device's date. */
export const clockView = z.object({
  state: classState,
  phase: z.enum(['waiting', 'round', 'rest', 'ended']),
  /** 0 before the start. In a rest, the round just finished. */
  round: z.int(),
  rounds: z.int(),
  /** The full length of this round or rest. */
  phaseMs: z.int(),
  /** What is left of it. It runs down only while `state` is `live`. */
  remainingMs: z.int(),
  serverTime: instant,
});
export type ClockView = z.infer<typeof clockView>;

/** `round` is the one the sender saw; a stale one is refused, so two Skips skip once. */
export const control = z.object({ command: controlCommand, round: z.int().min(0).optional() });
export type Control = z.infer<typeof control>;

export const controlClass = endpoint({
  method: 'POST',
  path: '/classes/:id/control',
  summary: "Run the class's clock. A refused command is 409",
  access: 'staff',
  allowsWatch: true,
  params: idParams,
  body: control,
  response: clockView,
});

export const classTimes = z.object({ startedAt: instant, endedAt: instant });
export type ClassTimes = z.infer<typeof classTimes>;

export const correctClassTimes = endpoint({
  method: 'PUT',
  path: '/classes/:id/times',
  summary: "Correct an ended class's real start and end, for 7 days. Its workouts are revised",
  access: 'staff',
  params: idParams,
  body: classTimes,
  response: classTimes,
});
