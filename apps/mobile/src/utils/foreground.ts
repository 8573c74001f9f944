import { AppState, type AppStateStatus } from 'react-native';

/** Returns how to stop. */
export function onAppStateChange(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls back each time the app returns to the front. Returns how to stop. */
export function onForeground(listener: () => void): () => void {
  return onAppStateChange((state) => state === 'active' && listener());
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
