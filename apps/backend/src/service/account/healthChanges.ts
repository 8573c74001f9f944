import type { ResponseOf } from '@gym/core/contracts/endpoint';
import type { listHealthChanges } from '@gym/core/contracts/health';

import { findWithdrawnWorkoutIds } from '../../repository/account/healthChanges';
import { findUnsavedToHealth } from '../../repository/history';
import type { Viewer } from '../access';
import type { Context } from '../context';
import { describeWorkout } from '../workouts/history';

const UNSAVED_PER_ANSWER = 50;

export async function healthChangesOf(
  ctx: Context,
  { member }: Viewer,
): Promise<ResponseOf<typeof listHealthChanges>> {
  const unsaved = await findUnsavedToHealth(ctx.db, member.id, UNSAVED_PER_ANSWER);
  return {
    unsaved: unsaved.map((listed) => describeWorkout(listed, false)),
    withdrawnIds: await findWithdrawnWorkoutIds(ctx.db, member.id),
  };
}
