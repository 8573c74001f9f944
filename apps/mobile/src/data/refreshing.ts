import { changedFrameData, topic, workoutFrameData, type Topic } from '@gym/core/contracts/stream';

import { onMemberFrame, onStreamConnected, openMemberStream } from '../live/memberStream';
import { onForeground } from '../utils/foreground';
import { queryClient } from './queryClient';

const WORKOUT_TOPICS: Topic[] = ['workouts', 'rewards', 'compete', 'classes', 'gym'];

const waiting = new Map<Topic, Promise<void>>();

// A request already under way may have been answered before the change, so it is left to finish and
// then made again. Changes that arrive meanwhile share that one refetch.
function refreshTopic(name: Topic): Promise<void> {
  const filter = { queryKey: [name] };
  const refresh =
    waiting.get(name) ??
    queryClient
      .refetchQueries({ ...filter, fetchStatus: 'fetching' }, { cancelRefetch: false })
      .then(() => {
        waiting.delete(name);
        return queryClient.invalidateQueries(filter);
      });
  waiting.set(name, refresh);
  return refresh;
}

/** Refetches what is on screen of these topics, and marks the rest of them stale. */
export async function refreshTopics(...names: Topic[]): Promise<void> {
  await Promise.all(names.map(refreshTopic));
}

export function refreshEverything(): Promise<void> {
  return refreshTopics(...topic.options);
}

/** Keeps every query current while a member is signed in. Returns how to stop. */
export function keepQueriesFresh(): () => void {
  const stops = [
    onMemberFrame('changed', changedFrameData, ({ topics }) => void refreshTopics(...topics)),
    onMemberFrame('workout', workoutFrameData, () => void refreshTopics(...WORKOUT_TOPICS)),
    // Covers what happened before the stream's first frame, which `since` cannot ask for.
    onStreamConnected(() => void refreshEverything()),
    onForeground(() => void refreshEverything()),
    openMemberStream(),
  ];
  return () => {
    for (const stop of stops) stop();
    waiting.clear();
  };
}
