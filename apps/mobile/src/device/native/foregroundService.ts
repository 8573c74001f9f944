import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

// Starts and stops are native calls that must not overtake each other.
let lastChange: Promise<unknown> = Promise.resolve();

function inTurn(change: () => Promise<void>): void {
  lastChange = lastChange.then(change).catch(() => undefined);
}

/** Android stops a locked app's Bluetooth without this. On iOS the background mode does the job. */
export function runForegroundService(notice: { title: string; text: string }): () => void {
  if (Platform.OS !== 'android') return () => undefined;

  // Android refuses to start one from the background, so it waits until the app is in front.
  const startIfInFront = (): void =>
    inTurn(async () => {
      if (AppState.currentState !== 'active' || BackgroundService.isRunning()) return;
      await BackgroundService.start(() => new Promise(() => undefined), {
        taskName: 'heartRate',
        taskTitle: notice.title,
        taskDesc: notice.text,
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        foregroundServiceType: ['connectedDevice'],
      });
    });

  const appState = AppState.addEventListener('change', startIfInFront);
  startIfInFront();
  return () => {
    appState.remove();
    inTurn(() => BackgroundService.stop());
  };
}
