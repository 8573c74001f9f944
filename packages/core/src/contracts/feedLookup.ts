import { z } from 'zod';

import { classType, instant } from './common';
import { endpoint } from './endpoint';
import { externalId, FEED_BODY_BYTES, feedMember } from './feed';

const LOOKUP_ITEMS = 5000;

export const getFeedGym = endpoint({
  method: 'GET',
  path: '/feed/gym',
  summary: 'The gym that this feed key belongs to',
  access: 'feed',
  response: z.object({ name: z.string(), timezone: z.string() }),
});

export const personQuery = feedMember.pick({ name: true, email: true, birthDate: true }).partial();
export type PersonQuery = z.infer<typeof personQuery>;

/** Every member whom the description fits, a deleted one included, and what matched. */
export const personMatch = z.object({
  ids: z.array(z.string()),
  by: z.enum(['email', 'birthDate']),
});
export type PersonMatch = z.infer<typeof personMatch>;

export const matchMembers = endpoint({
  method: 'POST',
  path: '/feed/match/members',
  summary: "The gym's ids for people known by email and name, or else by name and birth date",
  access: 'feed',
  body: z.object({ people: z.array(personQuery).max(LOOKUP_ITEMS) }),
  bodyBytes: FEED_BODY_BYTES,
  response: z.object({ items: z.array(personMatch) }),
});

export const classMatch = z.object({
  id: z.string(),
  startsAt: instant,
  type: classType,
  title: z.string().nullable(),
});
export type ClassMatch = z.infer<typeof classMatch>;

export const matchClasses = endpoint({
  method: 'POST',
  path: '/feed/match/classes',
  summary: 'The classes that start at any of these instants',
  access: 'feed',
  body: z.object({ starts: z.array(instant).max(LOOKUP_ITEMS) }),
  bodyBytes: FEED_BODY_BYTES,
  response: z.object({ items: z.array(classMatch) }),
});

const idLists = z.object({
  memberIds: z.array(externalId).max(LOOKUP_ITEMS),
  classIds: z.array(externalId).max(LOOKUP_ITEMS),
});
export type IdLists = z.infer<typeof idLists>;

export const findUnknownIds = endpoint({
  method: 'POST',
  path: '/feed/match/unknown',
  summary: "Those of the gym's ids that the server has never been sent",
  access: 'feed',
  body: idLists,
  bodyBytes: FEED_BODY_BYTES,
  response: idLists,
});
