import { z } from 'zod';

import { reservation } from './classes';
import { id, idParams } from './common';
import { endpoint } from './endpoint';

export const reservationRequest = z.object({
  classId: id,
  bagId: id.nullish(),
  /** Joins the waitlist if the class is full. */
  waitlist: z.boolean().optional(),
});
export type ReservationRequest = z.infer<typeof reservationRequest>;

export const postReservation = endpoint({
  method: 'POST',
  path: '/reservations',
  summary: 'Reserve a place, move it to another bag, or join the waitlist',
  access: 'activeMember',
  feature: 'reservations',
  body: reservationRequest,
  response: reservation,
});

export const deleteReservation = endpoint({
  method: 'DELETE',
  path: '/reservations/:id',
  summary: 'Give up a place or leave the waitlist',
  access: 'member',
  params: idParams,
});
