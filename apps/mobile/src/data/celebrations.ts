import { postCelebration } from '@gym/core/contracts/workouts';
import { useEffect, useState } from 'react';

import { call } from '../api/call';
import { useOnline } from '../api/online';

/** True where this is the account's first sight of the goal that this workout reached, on any phone. */
export function useCelebration(workoutId: string): boolean {
  const online = useOnline();
  const [wonFor, setWonFor] = useState<string | null>(null);
  const [askedFor, setAskedFor] = useState<string | null>(null);
  useEffect(() => {
    if (!online || askedFor === workoutId) return;
    setAskedFor(workoutId);
    call(postCelebration, { params: { id: workoutId } }).then(
      ({ celebrate }) => celebrate && setWonFor(workoutId),
      // The celebration is then left for the next time that the summary is opened.
      () => undefined,
    );
  }, [online, askedFor, workoutId]);
  return wonFor === workoutId;
}
