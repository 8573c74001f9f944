import { createStore, useStore } from '../utils/store';

/** Whether the backend answered the last call. The phone's own idea of its network is only a hint. */
export const online = createStore(true);

const calls = { started: 0, heard: 0 };

/** Gives what a call reports its outcome to. A slow call says nothing once a later one has reported. */
export function reachReporter(): (reached: boolean) => void {
  const call = (calls.started += 1);
  return (reached) => {
    if (call < calls.heard) return;
    calls.heard = call;
    online.set(reached);
  };
}

export function useOnline(): boolean {
  return useStore(online);
}
