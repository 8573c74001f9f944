import type { ClassSession } from '@gym/core/contracts/classes';
import type { ClockFrameData } from '@gym/core/contracts/live';
import { useEffect } from 'react';

import { refreshTopics } from '../../data/refreshing';
import type { ClassStream } from '../../live/classStream';
import { useStore } from '../../utils/store';

/** The socket's clock. While that is down, the fetched class's if it is newer. */
export function useClassClock(session: ClassSession, stream: ClassStream): ClockFrameData {
  const streamed = useStore(stream.clock);
  const isOpen = useStore(stream.status) === 'open';

  // The fetched class holds the real end and the workout, which the socket does not.
  const isBehind =
    streamed !== null &&
    (streamed.state !== session.state || streamed.cancelled !== session.cancelled);
  useEffect(() => {
    if (isBehind) void refreshTopics('classes');
  }, [isBehind, streamed?.state]);

  const fetchedAtMs = Date.parse(session.clock.serverTime);
  if (streamed && (isOpen || Date.parse(streamed.serverTime) >= fetchedAtMs)) return streamed;
  return { ...session.clock, cancelled: session.cancelled };
}
