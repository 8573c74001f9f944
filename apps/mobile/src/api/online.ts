import { createStore, useStore } from '../utils/store';

/** Whether the backend answered the last call. The phone's own idea of its network is only a hint. */
export const online = createStore(true);

export function useOnline(): boolean {
  return useStore(online);
}
