import { z } from 'zod';

import { id } from './common';
import { endpoint } from './endpoint';
import { workout } from './workouts';

export const listHealthChanges = endpoint({
  method: 'GET',
  path: '/me/health-changes',
  summary: "What the phone's health store lacks, and what it should no longer hold",
  access: 'member',
  response: z.object({
    /** The newest 50 whose present revision is not saved. Ask again once they are. */
    unsaved: z.array(
      workout.pick({
        id: true,
        revision: true,
        type: true,
        title: true,
        creditedFrom: true,
        creditedTo: true,
        calories: true,
      }),
    ),
    /** Every id under which the member once had a workout, and now has none. */
    withdrawnIds: z.array(id),
  }),
});
