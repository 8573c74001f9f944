import { z } from 'zod';

import { classState, clockView } from './clock';
import { classType, id, idParams, instant, localDate, localTime } from './common';
import { endpoint } from './endpoint';

export const reservationStatus = z.enum([
  'reserved',
  'waitlisted',
  'checkedIn',
  'cancelled',
  'noShow',
]);
export type ReservationStatus = z.infer<typeof reservationStatus>;

export const reservation = z.object({
  id,
  userId: id,
  classId: id,
  bagId: id.nullable(),
  bagNumber: z.int().nullable(),
  status: reservationStatus,
  position: z.int().nullable(),
  createdAt: instant,
});
export type Reservation = z.infer<typeof reservation>;

export const classSession = z.object({
  id,
  externalId: z.string(),
  gymId: id,
  type: classType,
  title: z.string().nullable(),
  startsAt: instant,
  localDate,
  localTime,
  /** The real end once it is known, else the expected one. */
  endsAt: instant,
  localEndTime: localTime,
  checkInOpensAt: instant,
  rounds: z.int(),
  roundSec: z.int(),
  restSec: z.int(),
  capacity: z.int(),
  freePlaces: z.int(),
  instructorId: id.nullable(),
  instructorNickname: z.string().nullable(),
  cancelled: z.boolean(),
  state: classState,
  currentRound: z.int(),
  clock: clockView,
  /** The asking member's own place in this class. */
  reservation: reservation.nullable(),
  /** True from check-in, or the gym's word, until the member leaves. */
  attending: z.boolean(),
  workoutId: id.nullable(),
});
export type ClassSession = z.infer<typeof classSession>;

export const classDetail = classSession.extend({
  bags: z.array(z.object({ id, number: z.int(), taken: z.boolean() })),
});
export type ClassDetail = z.infer<typeof classDetail>;

export const listClasses = endpoint({
  method: 'GET',
  path: '/classes',
  summary: 'Every class between two instants',
  access: 'member',
  query: z.object({ from: instant.optional(), to: instant.optional() }),
  response: z.object({ items: z.array(classSession) }),
});

export const getClass = endpoint({
  method: 'GET',
  path: '/classes/:id',
  summary: 'One class, with its bags',
  access: 'member',
  params: idParams,
  response: classDetail,
});
