import { getHealth } from '@gym/core/contracts/status';
import NetInfo from '@react-native-community/netinfo';

import { backoffMs } from '../utils/backoff';
import { isInBackground, onForeground } from '../utils/foreground';
import { call } from './call';
import { online } from './online';
import { serverAddress } from './serverAddress';

const LONGEST_PAUSE_MS = 5000;

/** Asks the backend now. The call itself sets `online`. */
export function checkConnection(): Promise<unknown> {
  return call(getHealth).catch(() => undefined);
}

/** Keeps `online` true to the facts until the returned function is called. */
export function watchConnection(): () => void {
  // NetInfo would otherwise probe a third party's address.
  NetInfo.configure({
    reachabilityUrl: serverAddress() + getHealth.path,
    reachabilityShouldRun: () => false,
  });

  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;
  const keepTrying = (failures: number): void => {
    clearTimeout(timer);
    if (!watching || online.get()) return;
    const attempt = async (): Promise<void> => {
      if (!isInBackground()) await checkConnection();
      keepTrying(failures + 1);
    };
    timer = setTimeout(() => void attempt(), backoffMs(failures, LONGEST_PAUSE_MS));
  };

  const stops = [
    online.subscribe(() => keepTrying(0)),
    onForeground(() => online.get() || void checkConnection()),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null && isConnected !== online.get()) void checkConnection();
    }),
  ];
  keepTrying(0);
  return () => {
    watching = false;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
